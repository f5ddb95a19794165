import type { QueryOutcome } from '../../../../modules/database-driver/src';
import type { SqlExecutor } from '../../../engines/sql/SqlExecutor';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import { queryWithHiddenStatements } from '../../../sessions/queryWithHiddenStatements';
import { RESULT_BYTE_LIMIT, RESULT_ROW_LIMIT } from '../run/Run';

export interface StatementRequest {
  statement: ClassifiedStatement;
  isWrite: boolean;
  /** The server stops at the row limit, which would leave the write `SELECT archive(id) FROM jobs` partly done. */
  hasRowLimit: boolean;
  signal: AbortSignal;
}

/** Sends one statement with limits that can shorten its result, but never its changes. */
export function queryWithLimits(
  executor: SqlExecutor,
  { statement, isWrite, hasRowLimit }: StatementRequest,
): Promise<QueryOutcome> {
  const { sql, copyData, kind } = statement;
  // Past the byte limit, the MySQL driver kills a SELECT that ends its batch, which would undo its writes.
  const afterSql = isWrite && kind === 'read' ? ['SELECT 1'] : [];
  const hiddenStatements = { setupSql: [], getBeforeSql: () => [], afterSql };
  return queryWithHiddenStatements(executor, [{ sql, copyData }], hiddenStatements, {
    rowLimit: hasRowLimit ? RESULT_ROW_LIMIT : undefined,
    byteLimit: RESULT_BYTE_LIMIT,
  });
}
