import { createStore, type StoreApi } from 'zustand/vanilla';
import { type DatabaseDriver, DriverError, type Encryption } from '../../modules/database-driver/src';
import { AppError } from '../errors/AppError';
import type { DatabaseProfile } from '../storage/Profile';
import type { ReadableStore } from '../storage/ReadableStore';
import type { DatabaseConnector } from './createDatabaseConnector';
import { type AccessPolicy, assertStatementsAllowed } from './createGuardedExecutor';
import { isNetworkError } from './isNetworkError';
import { SessionConnection } from './SessionConnection';

export type SessionStatus = 'connecting' | 'connected' | 'reconnecting' | 'offline';

export interface SessionState {
  status: SessionStatus;
  /** Why the session is offline, otherwise null. */
  error: unknown;
  /** Null until the first connection succeeds, like `encryption`. */
  serverVersion: string | null;
  /** Describes the database connection itself. A tunnel around it does not count. */
  encryption: Encryption | null;
  /** Empty for the server's default database and for SQLite. */
  database: string;
}

interface DatabaseSessionOptions {
  id: string;
  profile: DatabaseProfile;
  isReadOnly: boolean;
  driver: DatabaseDriver;
  connector: DatabaseConnector;
  onClose(): void;
}

/** An open database profile. Its separate connections keep a long query or a transaction from blocking browsing. */
export class DatabaseSession {
  readonly id: string;
  readonly profile: DatabaseProfile;
  readonly isReadOnly: boolean;
  readonly state: ReadableStore<SessionState>;
  readonly browse: SessionConnection;
  readonly editor: SessionConnection;
  /** Opens on first use. It reaches the server while the other two wait for a lock. */
  readonly monitor: SessionConnection;
  private readonly connections: SessionConnection[];
  private readonly store: StoreApi<SessionState>;
  private readonly options: DatabaseSessionOptions;
  private readonly policy: AccessPolicy;
  /** The database that the next connection opens. It differs from the state's only during a switch. */
  private targetDatabase: string;
  private attempt: Promise<void> | null = null;
  private isClosed = false;

  constructor(options: DatabaseSessionOptions) {
    const { id, profile, isReadOnly } = options;
    this.id = id;
    this.profile = profile;
    this.isReadOnly = isReadOnly;
    this.options = options;
    this.policy = { engine: profile.engine, isReadOnly };
    this.targetDatabase = profile.engine === 'sqlite' ? '' : profile.database;
    this.store = createStore<SessionState>(() => ({
      status: 'connecting',
      error: null,
      serverVersion: null,
      encryption: null,
      database: this.targetDatabase,
    }));
    this.state = this.store;
    this.browse = this.createConnection({ keepsTransactions: false });
    this.editor = this.createConnection({ keepsTransactions: true });
    this.monitor = this.createConnection({ keepsTransactions: false });
    this.connections = [this.browse, this.editor, this.monitor];
  }

  /** Throws `readOnlyProfile` unless every statement may be sent. */
  assertStatementsAllowed(statements: readonly { sql: string }[]): void {
    assertStatementsAllowed(this.policy, statements);
  }

  /** Keeps the connections that still answer and opens the others. A failure goes to `state`; it never rejects. */
  async reconnect(): Promise<void> {
    if (this.isClosed) return;
    this.attempt ??= this.connect().finally(() => {
      this.attempt = null;
    });
    if (this.state.getState().status === 'offline') this.setConnecting();
    await this.attempt;
  }

  /** Like `reconnect`, but does not repeat a login that was refused or cancelled. */
  async resume(): Promise<void> {
    // An attempt that began on the previous network may be about to fail.
    if (this.attempt) await this.attempt;
    const { status, error } = this.state.getState();
    if (status !== 'offline' || isNetworkError(error)) await this.reconnect();
  }

  /** Fails the running requests and goes offline. */
  disconnect(error: unknown): void {
    for (const connection of this.connections) connection.drop(error);
  }

  /** Rejects, and stays on the current database, when `database` cannot be opened. */
  async switchDatabase(database: string): Promise<void> {
    while (this.attempt || this.browse.isBusy) await Promise.all([this.attempt, this.browse.waitUntilIdle()]);
    const previousDatabase = this.targetDatabase;
    if (database === previousDatabase) return;
    if (this.editor.isBusy || this.editor.transaction.getState().status !== 'idle') {
      throw new AppError('editorBusy', 'the editor connection has a running request or an open transaction');
    }
    if (!this.options.connector.isBoundToDatabase) {
      this.targetDatabase = database;
      this.store.setState({ database });
      return;
    }

    await this.reopen(database);
    const { status, error } = this.state.getState();
    if (status === 'offline') {
      await this.reopen(previousDatabase);
      throw error;
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.options.onClose();
    await Promise.all([this.closeConnections(), this.options.connector.releaseTunnel?.()]);
  }

  private async closeConnections(): Promise<void> {
    await Promise.all(this.connections.map((connection) => connection.close()));
  }

  private async connect(): Promise<void> {
    try {
      await Promise.all([
        this.options.connector.checkTunnel?.(),
        ...this.connections.map((connection) => connection.check()),
      ]);
      if (this.isClosed) return;
      const { serverVersion, encryption } = await this.browse.open();
      // If this fails, the editor's first request opens the connection again and reports the error.
      if (!this.isClosed) void Promise.allSettled([this.editor.open()]);
      this.store.setState({
        status: 'connected',
        error: null,
        serverVersion,
        encryption,
        database: this.targetDatabase,
      });
    } catch (error) {
      if (!this.isClosed) this.store.setState({ status: 'offline', error });
    }
  }

  private async reopen(database: string): Promise<void> {
    this.targetDatabase = database;
    const steps = [this.closeConnections(), this.reconnect()];
    this.setConnecting();
    await Promise.all(steps);
  }

  private setConnecting(): void {
    const hasConnected = this.state.getState().serverVersion !== null;
    this.store.setState({ status: hasConnected ? 'reconnecting' : 'connecting', error: null });
  }

  private assertOnline(): void {
    const { status, error, serverVersion } = this.state.getState();
    if (status === 'offline' && serverVersion === null) throw error;
    if (status === 'offline' || this.isClosed) {
      throw new DriverError({ code: 'notConnected', message: `session ${this.id} is offline or closed` });
    }
  }

  private createConnection({ keepsTransactions }: { keepsTransactions: boolean }): SessionConnection {
    return new SessionConnection({
      driver: this.options.driver,
      policy: this.policy,
      keepsTransactions,
      connector: (attempt) => this.options.connector.connect(this.targetDatabase, attempt),
      getDatabase: () => this.state.getState().database,
      waitForSession: () => this.attempt ?? Promise.resolve(),
      assertOnline: () => this.assertOnline(),
      onLost: (error) => (this.attempt ? this.setConnecting() : this.store.setState({ status: 'offline', error })),
    });
  }
}
