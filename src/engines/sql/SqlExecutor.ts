import type { QueryOptions, QueryOutcome, Statement, StatementResult } from '../../../modules/database-driver/src';

/** Runs a batch in one round trip. It rejects only when the connection fails; statement errors are in the response. */
export interface SqlExecutor {
  query(statements: Statement[], options?: QueryOptions): Promise<QueryOutcome>;
}

/** Returns the results of a batch, or throws its first statement error. */
export async function runStatements(
  executor: SqlExecutor,
  statements: Statement[],
  options?: QueryOptions,
): Promise<StatementResult[]> {
  const { results, errors } = await executor.query(statements, options);
  if (errors[0]) throw errors[0];
  return results;
}

export async function runStatement(
  executor: SqlExecutor,
  statement: Statement,
  options?: QueryOptions,
): Promise<StatementResult> {
  const [result] = await runStatements(executor, [statement], options);
  if (!result) throw new Error(`statement returned no result: ${statement.sql}`);
  return result;
}
