import type { QueryOutcome } from '../../../../modules/database-driver/src';
import type { SqlExecutor } from '../../../engines/sql/SqlExecutor';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import { queryWithHiddenStatements } from '../../../sessions/queryWithHiddenStatements';
import { RESULT_BYTE_LIMIT, RESULT_ROW_LIMIT } from '../run/Run';

/** On MySQL a change of the row limit is a statement, which would reset the count of the write before it. */
const ROW_COUNT_PATTERN = /\bROW_COUNT\s*\(/i;

export interface StatementRequest {
  statement: ClassifiedStatement;
  isWrite: boolean;
  signal: AbortSignal;
}

/** Sends one statement with limits that can shorten its result, but never its changes. */
export function queryWithLimits(
  executor: SqlExecutor,
  { statement, isWrite }: StatementRequest,
): Promise<QueryOutcome> {
  const { sql, copyData, kind } = statement;
  // The server stops at the row limit, which would leave `SELECT archive(id) FROM jobs` partly done.
  const rowLimit = isWrite || ROW_COUNT_PATTERN.test(sql) ? undefined : RESULT_ROW_LIMIT;
  // Past the byte limit, the MySQL driver kills a SELECT that ends its batch, which would undo its writes.
  const afterSql = isWrite && kind === 'read' ? ['SELECT 1'] : [];
  const hiddenStatements = { setupSql: [], getBeforeSql: () => [], afterSql };
  return queryWithHiddenStatements(executor, [{ sql, copyData }], hiddenStatements, {
    rowLimit,
    byteLimit: RESULT_BYTE_LIMIT,
  });
}
