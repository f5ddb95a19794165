import type { Cell } from '../../../../modules/database-driver/src';
import { AppError } from '../../../errors/AppError';
import type { Table } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import { runStatement, type SqlExecutor } from '../SqlExecutor';
import { getRowOrder } from './getRowOrder';
import { buildPageSelect, type PageCursor, type PageRequest } from './tableStatements';

/** Values are never cut. A page that reaches this size ends early, and the next page continues after it. */
export const PAGE_BYTE_LIMIT = 32 * 1024 * 1024;

export interface Page<Row = Cell[], Cursor = PageCursor> {
  /** The cells of a table's row are in the order of its columns. */
  rows: Row[];
  offset: number;
  /** Null on the last page. */
  nextCursor: Cursor | null;
  durationMs: number;
}

export async function fetchPage(
  executor: SqlExecutor,
  dialect: SqlDialect,
  table: Table,
  request: PageRequest,
): Promise<Page> {
  const startTime = Date.now();
  const result = await runStatement(executor, buildPageSelect(dialect, table, request), { byteLimit: PAGE_BYTE_LIMIT });
  const durationMs = Date.now() - startTime;
  const { offset } = request.cursor;
  const rows = result.rows.slice(0, request.pageSize);
  if (!result.isTruncated && result.rows.length === rows.length) return { rows, offset, nextCursor: null, durationMs };

  const lastRow = rows.at(-1);
  if (!lastRow)
    throw new AppError('rowTooLarge', `row at offset ${offset} of ${table.name} exceeds ${PAGE_BYTE_LIMIT} bytes`);
  const { seekColumns } = getRowOrder(dialect.values, table, request.sort);
  const lastKey = seekColumns?.map((column) => lastRow[table.columns.indexOf(column)] ?? null);
  const previousKey = lastKey && !lastKey.includes(null) ? lastKey : null;
  return { rows, offset, nextCursor: { offset: offset + rows.length, previousKey }, durationMs };
}
