import type { QueryOutcome } from '../../modules/database-driver/src';
import type { SqlExecutor } from '../engines/sql/SqlExecutor';
import { hasErrorCode } from '../errors/hasErrorCode';

export interface CommitResult {
  /** `unknown` means that the connection ended after COMMIT was sent and before the server answered. */
  outcome: 'committed' | 'rolledBack' | 'unknown';
  /** The failure behind the outcome, or null. */
  error: unknown;
}

/** Throws when COMMIT fails and leaves the transaction open, as it does on a locked SQLite file. */
export async function commitTransaction(executor: SqlExecutor): Promise<CommitResult> {
  let reply: QueryOutcome;
  try {
    reply = await executor.query([{ sql: 'COMMIT' }]);
  } catch (error) {
    if (hasErrorCode(error, 'readOnlyProfile', 'cancelled')) throw error;
    const wasSent = !hasErrorCode(error, 'notConnected', 'transactionLost');
    return { outcome: wasSent ? 'unknown' : 'rolledBack', error };
  }

  const error = reply.errors[0] ?? null;
  if (error && reply.transactionStatus !== 'idle') throw error;
  // PostgreSQL answers COMMIT in a failed transaction with the tag ROLLBACK and no error.
  const isRolledBack = error !== null || reply.results[0]?.commandTag === 'ROLLBACK';
  return { outcome: isRolledBack ? 'rolledBack' : 'committed', error };
}
