import { getCellText } from '../../../src/encoding/cells';
import { runStatement, type SqlExecutor } from '../../../src/engines/sql/SqlExecutor';

/** Runs one statement and returns its rows as text, or throws its error. */
export async function queryRows(executor: SqlExecutor, sql: string): Promise<(string | null)[][]> {
  const { rows } = await runStatement(executor, { sql });
  return rows.map((row) => row.map((cell) => (cell === null ? null : getCellText(cell))));
}
