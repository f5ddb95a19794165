import { runStatement, type SqlExecutor } from '../../../src/engines/sql/SqlExecutor';
import { getRowTexts } from '../getRowTexts';

/** Runs one statement and returns its rows as text, or throws its error. */
export async function queryRows(executor: SqlExecutor, sql: string): Promise<(string | null)[][]> {
  const { rows } = await runStatement(executor, { sql });
  return getRowTexts(rows);
}
