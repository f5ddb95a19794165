import type { MongodbExecutor } from '../mongodb/MongodbExecutor';
import type { RedisExecutor } from '../redis/RedisExecutor';
import type { SqlExecutor } from '../sql/SqlExecutor';

export const MAX_OPERATION_TEXT_LENGTH = 4000;

export type ActivityExecutor = SqlExecutor & MongodbExecutor & RedisExecutor;

/** `cancel` stops a statement. `terminate` closes its connection. */
export type StopAction = 'cancel' | 'terminate';

/** Stops nothing and resolves false once the connection has moved on from the operation that was loaded. */
export type StopOperation = (executor: ActivityExecutor) => Promise<boolean>;

export interface Operation {
  /** The number that the engine's own tools show. Only MongoDB's differs between the operations of one connection. */
  id: string;
  /** `waiting` waits for a lock. `listening` is a blocking read that waits for new data. */
  state: 'running' | 'waiting' | 'listening' | 'idleInTransaction' | 'idle' | 'unknown' | 'finished';
  /** The running statement, or the last one of an idle connection. */
  text: string | null;
  /** The time that the statement has run, or that the connection has been idle. */
  durationMs: number | null;
  transactionDurationMs?: number | null;
  /** Epoch milliseconds. */
  finishedAt?: number;
  username?: string | null;
  database?: string | null;
  client?: string | null;
  application?: string | null;
  /** The engine's own words for what the operation does or waits for. */
  serverState?: string | null;
  blockerIds: string[];
  actions: Partial<Record<StopAction, StopOperation>>;
  /** It has no actions yet, because its start time does not tell it apart from its connection's next operation. */
  isTooRecent?: boolean;
}

/** A part of the screen that the account may not see, with the engine's name for the privilege that shows it. */
export interface MissingPrivilege {
  part: 'statistics' | 'operations' | 'otherUsers' | 'blockers' | 'slowLog';
  privilege: string;
}

export interface Usage {
  used: number;
  limit: number | null;
}

export interface Activity {
  uptimeMs: number | null;
  connections: Usage | null;
  /** In bytes. */
  memory: Usage | null;
  /** Leaves out the connection that loaded them. */
  operations: Operation[];
  missingPrivileges: MissingPrivilege[];
}

export interface ActivitySource {
  loadActivity(executor: ActivityExecutor): Promise<Activity>;
  /** Costs the server too much to repeat with each refresh. Resolves bytes, or null without a current database. */
  loadDatabaseSize?(executor: ActivityExecutor): Promise<number | null>;
}
