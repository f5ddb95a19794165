import { getCellText } from '../../../encoding/cells';
import type { Table } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import { runStatements, type SqlExecutor } from '../SqlExecutor';
import type { Filter } from './Filter';
import { buildCountSelect } from './tableStatements';

export interface CountRequest {
  table: Table;
  filter: Filter;
}

/** Returns the exact row count of each request, in one round trip. */
export async function countRows(
  executor: SqlExecutor,
  dialect: SqlDialect,
  requests: CountRequest[],
): Promise<number[]> {
  const statements = requests.map(({ table, filter }) => buildCountSelect(dialect, table, filter));
  const results = await runStatements(executor, statements);
  return results.map(({ rows }) => Number(getCellText(rows[0]?.[0] ?? '0')));
}
