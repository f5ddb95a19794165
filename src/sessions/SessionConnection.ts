import { createStore } from 'zustand/vanilla';
import {
  type ConnectionInfo,
  type DatabaseDriver,
  DriverError,
  type QueryOutcome,
  type TransactionStatus,
} from '../../modules/database-driver/src';
import { getTransactionStatus } from '../engines/redis/command/getTransactionStatus';
import { AppError } from '../errors/AppError';
import type { ReadableStore } from '../storage/ReadableStore';
import { runWithAbortListener, waitUnlessAborted } from './abortSignals';
import type { CommandExecutor } from './CommandExecutor';
import { type AccessPolicy, createGuardedExecutor } from './createGuardedExecutor';
import { type Connector, ManagedConnection } from './ManagedConnection';
import { TaskQueue } from './TaskQueue';

export interface TransactionState {
  status: TransactionStatus;
  /** The connection ended inside a transaction. The server rolled it back, unless a request in flight committed it. */
  isLost: boolean;
}

/** One driver connection. Once that is lost, every request rejects, also after a reconnect. */
export interface ExclusiveConnection extends CommandExecutor {
  /** Changes with each reconnect, which resets the server's session settings. */
  connectionId: number;
}

interface SessionConnectionOptions {
  driver: DatabaseDriver;
  policy: AccessPolicy;
  connector: Connector;
  /** False rolls back a transaction that a task leaves open. */
  keepsTransactions: boolean;
  getDatabase(): string;
  /** Resolves once the session has finished connecting or checking its connections. */
  waitForSession(): Promise<void>;
  /** Throws while the session is offline or closed. */
  assertOnline(): void;
  onLost(error: unknown): void;
}

/** A queue of requests for one server connection. It never sends a request twice. */
export class SessionConnection implements Omit<CommandExecutor, 'explain'> {
  private readonly transactionStore = createStore<TransactionState>(() => ({ status: 'idle', isLost: false }));
  readonly transaction: ReadableStore<TransactionState> = this.transactionStore;
  private readonly queue = new TaskQueue();
  private readonly options: SessionConnectionOptions;
  private readonly managedConnection: ManagedConnection;
  private guardedConnection: ExclusiveConnection | null = null;

  constructor(options: SessionConnectionOptions) {
    this.options = options;
    this.managedConnection = new ManagedConnection(options.driver, options.connector, (error) => {
      const { status, isLost } = this.transaction.getState();
      this.transactionStore.setState({
        status: 'idle',
        isLost: options.keepsTransactions && (isLost || status !== 'idle'),
      });
      options.onLost(error);
    });
  }

  get isBusy(): boolean {
    return this.queue.isBusy;
  }

  readonly query: CommandExecutor['query'] = (statements, options) =>
    this.runExclusive((connection) => connection.query(statements, options), options?.signal);

  readonly runRedisCommands: CommandExecutor['runRedisCommands'] = (commands, options) =>
    this.runExclusive((connection) => connection.runRedisCommands(commands, options), options?.signal);

  readonly runMongodbCommand: CommandExecutor['runMongodbCommand'] = (command, options) =>
    this.runExclusive((connection) => connection.runMongodbCommand(command, options), options?.signal);

  /**
   * Runs `task` with no other request in between. Aborting `signal` removes a queued task, or cancels the request
   * that it is running. The task's later requests are still sent, so that it can clean up.
   */
  runExclusive<Result>(
    task: (connection: ExclusiveConnection) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const database = this.options.getDatabase();
    return this.queue.add(async (taskSignal) => {
      const connection = await this.acquireConnection(database, taskSignal);
      const cancelRequest = (): void => this.options.driver.cancel(connection.connectionId);
      try {
        return await runWithAbortListener(taskSignal, cancelRequest, () => task(connection));
      } finally {
        if (!this.options.keepsTransactions) await this.rollBackOpenTransaction(connection);
      }
    }, signal);
  }

  /** Stops the running request on the server and removes the queued ones. */
  cancel(): void {
    this.queue.cancelAll();
  }

  acknowledgeLostTransaction(): void {
    this.transactionStore.setState({ isLost: false });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  open(): Promise<ConnectionInfo> {
    return this.managedConnection.open();
  }

  /** A ping would wait behind a running request, so a busy connection is left to the driver's watchdog. */
  async check(): Promise<void> {
    if (!this.isBusy) await this.managedConnection.check();
  }

  drop(error: unknown): void {
    this.managedConnection.drop(error);
  }

  close(): Promise<void> {
    this.transactionStore.setState({ status: 'idle' });
    return this.managedConnection.close();
  }

  private async acquireConnection(database: string, signal: AbortSignal): Promise<ExclusiveConnection> {
    await waitUnlessAborted(this.options.waitForSession(), signal);
    if (this.options.getDatabase() !== database) {
      throw new DriverError({ code: 'cancelled', message: `the session left the request's database ${database}` });
    }
    if (this.transaction.getState().isLost) {
      // The request was written for the lost transaction, and would now be committed on its own.
      this.acknowledgeLostTransaction();
      throw new AppError('transactionLost', 'the connection ended inside a transaction, so the request was not sent');
    }
    if (this.managedConnection.connectionId === null) this.options.assertOnline();
    const { connectionId } = await waitUnlessAborted(this.open(), signal);
    if (this.guardedConnection?.connectionId !== connectionId) {
      const executor = createGuardedExecutor(this.createDriverExecutor(connectionId), this.options.policy);
      this.guardedConnection = { ...executor, connectionId };
    }
    return this.guardedConnection;
  }

  private createDriverExecutor(connectionId: number): CommandExecutor {
    const { driver } = this.options;
    const isCurrent = (): boolean => this.managedConnection.connectionId === connectionId;
    const sendRequest = async <Result>(request: () => Promise<Result>): Promise<Result> => {
      if (!isCurrent()) throw new DriverError({ code: 'notConnected', message: `connection ${connectionId} ended` });
      return this.managedConnection.watchRequest(connectionId, request());
    };
    const recordStatus = (status: TransactionStatus): void => {
      if (isCurrent()) this.transactionStore.setState({ status });
      else if (this.options.keepsTransactions) this.transactionStore.setState({ isLost: status !== 'idle' });
    };
    const sendSqlRequest = async (request: () => Promise<QueryOutcome>): Promise<QueryOutcome> => {
      const outcome = await sendRequest(request);
      recordStatus(outcome.transactionStatus);
      return outcome;
    };
    return {
      query: (statements, options) => sendSqlRequest(() => driver.query(connectionId, statements, options)),
      explain: (statements, options) => sendSqlRequest(() => driver.explain(connectionId, statements, options)),
      runRedisCommands: async (commands, options) => {
        const { status } = this.transaction.getState();
        const replies = await sendRequest(() => driver.runRedisCommands(connectionId, commands, options));
        recordStatus(getTransactionStatus(status, commands, replies));
        return replies;
      },
      runMongodbCommand: (command, options) =>
        sendRequest(() => driver.runMongodbCommand(connectionId, command, options)),
    };
  }

  private async rollBackOpenTransaction(connection: ExclusiveConnection): Promise<void> {
    if (this.transaction.getState().status === 'idle') return;
    await Promise.allSettled([connection.query([{ sql: 'ROLLBACK' }])]);
    if (this.transaction.getState().status !== 'idle') {
      this.drop(new DriverError({ code: 'connectionLost', message: 'ROLLBACK left the transaction open' }));
    }
  }
}
