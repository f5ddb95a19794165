import type { QueryOptions, QueryOutcome, Statement, TransactionStatus } from '../../../../modules/database-driver/src';
import type { SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { queryWithHiddenStatements } from '../../../sessions/queryWithHiddenStatements';

/** A transaction or savepoint that the app puts around a statement. */
export interface Scope {
  beforeSql: string[];
  afterSql: string[];
  /** The status that `afterSql` restores. */
  outerStatus: TransactionStatus;
}

/** Opens the scope, runs `statements` and closes the scope in one round trip, also after a statement error. */
export async function queryInScope(
  executor: SqlExecutor,
  statements: Statement[],
  { beforeSql, afterSql, outerStatus }: Scope,
  options?: QueryOptions,
): Promise<QueryOutcome> {
  const hiddenStatements = { setupSql: [], getBeforeSql: () => beforeSql, afterSql };
  const batchOptions = { ...options, shouldContinueOnError: true };
  const outcome = await queryWithHiddenStatements(executor, statements, hiddenStatements, batchOptions);
  if (outcome.transactionStatus === outerStatus) return outcome;
  // Cancelling skips the rest of the batch.
  const { transactionStatus } = await executor.query(afterSql.map((sql) => ({ sql })));
  return { ...outcome, transactionStatus };
}
