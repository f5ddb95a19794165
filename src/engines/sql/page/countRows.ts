import { getCellText } from '../../../encoding/cells';
import type { Table } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import { runStatement, type SqlExecutor } from '../SqlExecutor';
import type { Filter } from './Filter';
import { buildCountSelect } from './tableStatements';

export async function countRows(
  executor: SqlExecutor,
  dialect: SqlDialect,
  table: Table,
  filter: Filter,
): Promise<number> {
  const { rows } = await runStatement(executor, buildCountSelect(dialect, table, filter));
  return Number(getCellText(rows[0]?.[0] ?? '0'));
}
