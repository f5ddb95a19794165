import { type ConnectionInfo, type DatabaseDriver, DriverError } from '../../modules/database-driver/src';
import { hasErrorCode } from '../errors/hasErrorCode';

const PING_TIMEOUT_MS = 5000;

export interface OpenConnection extends ConnectionInfo {
  /** How long the handshake took, without the time spent in prompts. */
  latencyMs: number;
  close(): Promise<void>;
}

export interface ConnectAttempt {
  signal: AbortSignal;
  onConnectionLost?(error: unknown): void;
}

export type Connector = (attempt: ConnectAttempt) => Promise<OpenConnection>;

/** Holds at most one driver connection, notices its loss, and opens the next one on request. */
export class ManagedConnection {
  private connection: OpenConnection | null = null;
  private attempt: { controller: AbortController; result: Promise<OpenConnection> } | null = null;
  private readonly driver: DatabaseDriver;
  private readonly connector: Connector;
  private readonly onLost: ((error: unknown) => void) | undefined;

  constructor(driver: DatabaseDriver, connector: Connector, onLost?: (error: unknown) => void) {
    this.driver = driver;
    this.connector = connector;
    this.onLost = onLost;
  }

  get connectionId(): number | null {
    return this.connection?.connectionId ?? null;
  }

  /** Resolves the live connection, or opens one. Concurrent calls share one attempt. */
  open(): Promise<OpenConnection> {
    if (!this.attempt) {
      const controller = new AbortController();
      this.attempt = { controller, result: this.connect(controller.signal) };
    }
    return this.attempt.result;
  }

  /** Drops the connection unless the server answers a ping in time. */
  async check(): Promise<void> {
    const { connectionId } = this;
    if (connectionId === null) return;
    let eventCount = this.driver.receivedEventCount;
    const timer = setInterval(() => {
      // On a slow link the answer waits behind the rows that are still arriving.
      if (this.driver.receivedEventCount > eventCount) {
        eventCount = this.driver.receivedEventCount;
        return;
      }
      const message = `the server did not answer a ping within ${PING_TIMEOUT_MS} ms`;
      if (this.connectionId === connectionId) this.drop(new DriverError({ code: 'connectionLost', message }));
    }, PING_TIMEOUT_MS);
    // A refusal, such as a Redis ACL's, also shows that the server answers.
    await Promise.allSettled([this.watchRequest(connectionId, this.driver.ping(connectionId))]);
    clearInterval(timer);
  }

  /** Drops the connection when `request` fails with its loss, so the status is true before the caller sees the error. */
  async watchRequest<Result>(connectionId: number, request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (this.connectionId === connectionId && hasErrorCode(error, 'connectionLost', 'notConnected')) this.drop(error);
      throw error;
    }
  }

  /** Closes a live connection and reports it as lost. */
  drop(error: unknown): void {
    if (!this.connection) return;
    void this.close();
    this.onLost?.(error);
  }

  async close(): Promise<void> {
    const { attempt, connection } = this;
    this.attempt = null;
    this.connection = null;
    attempt?.controller.abort();
    await Promise.allSettled([attempt?.result, connection?.close()]);
  }

  private async connect(signal: AbortSignal): Promise<OpenConnection> {
    const lossErrors: unknown[] = [];
    const onConnectionLost = (error: unknown): void => {
      lossErrors.push(error);
      if (!signal.aborted) this.drop(error);
    };
    try {
      const connection = await this.connector({ signal, onConnectionLost });
      if (signal.aborted || lossErrors.length > 0) {
        await connection.close();
        throw lossErrors[0] ?? new DriverError({ code: 'cancelled', message: 'closed while connecting' });
      }
      this.connection = connection;
      return connection;
    } catch (error) {
      if (!signal.aborted) void this.close();
      throw error;
    }
  }
}
