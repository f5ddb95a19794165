import {
  type QueryOptions,
  type QueryOutcome,
  type RowChunk,
  type Statement,
  StatementError,
} from '../../modules/database-driver/src';
import type { SqlExecutor } from '../engines/sql/SqlExecutor';

export interface HiddenStatements {
  /** Precedes the batch. */
  setupSql: string[];
  /** Returns what precedes the statement `sql`. */
  getBeforeSql(sql: string): string[];
  /** Follows each statement. */
  afterSql: string[];
}

interface BatchEntry {
  statement: Statement;
  statementIndex: number;
  isHidden: boolean;
}

/**
 * Sends `statements` and the hidden ones as one batch, and reports it as if only `statements` had been sent.
 * The error of a hidden statement is reported for the statement that it belongs to.
 */
export async function queryWithHiddenStatements(
  executor: SqlExecutor,
  statements: Statement[],
  { setupSql, getBeforeSql, afterSql }: HiddenStatements,
  options: QueryOptions = {},
): Promise<QueryOutcome> {
  const createEntries = (sqlList: string[], statementIndex: number): BatchEntry[] =>
    sqlList.map((sql) => ({ statement: { sql }, statementIndex, isHidden: true }));
  const entries = [
    ...createEntries(setupSql, 0),
    ...statements.flatMap((statement, statementIndex) => [
      ...createEntries(getBeforeSql(statement.sql), statementIndex),
      { statement, statementIndex, isHidden: false },
      ...createEntries(afterSql, statementIndex),
    ]),
  ];
  if (entries.length === statements.length) return executor.query(statements, options);

  const isVisible = (batchIndex: number): boolean => entries[batchIndex]?.isHidden === false;
  const getStatementIndex = (batchIndex: number): number => entries[batchIndex]?.statementIndex ?? 0;

  async function forwardRows(chunk: RowChunk): Promise<void> {
    if (!isVisible(chunk.statementIndex)) return;
    const statementIndex = getStatementIndex(chunk.statementIndex);
    const hiddenResultCount = chunk.statementIndex - statementIndex;
    await options.onRows?.({ ...chunk, statementIndex, resultIndex: chunk.resultIndex - hiddenResultCount });
  }

  const batch = entries.map((entry) => entry.statement);
  const outcome = await executor.query(batch, { ...options, onRows: options.onRows && forwardRows });
  return {
    ...outcome,
    results: outcome.results
      .filter((result) => isVisible(result.statementIndex))
      .map((result) => ({ ...result, statementIndex: getStatementIndex(result.statementIndex) })),
    errors: outcome.errors.map(
      (error) =>
        new StatementError({
          ...error,
          message: error.message,
          statementIndex: getStatementIndex(error.statementIndex),
        }),
    ),
  };
}
