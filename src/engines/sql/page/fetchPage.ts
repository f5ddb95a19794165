import type { Cell } from '../../../../modules/database-driver/src';
import { AppError } from '../../../errors/AppError';
import type { Table } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import { runStatement, type SqlExecutor } from '../SqlExecutor';
import { getPageOrder, getRowOrder, type RowOrder } from './getRowOrder';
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

async function fetchPageInOrder(
  executor: SqlExecutor,
  dialect: SqlDialect,
  table: Table,
  request: PageRequest,
  order: RowOrder,
): Promise<Page> {
  const statement = buildPageSelect(dialect, table, request, order);
  const startTime = Date.now();
  const result = await runStatement(executor, statement, { byteLimit: PAGE_BYTE_LIMIT });
  const durationMs = Date.now() - startTime;
  const { offset } = request.cursor;
  const rows = result.rows.slice(0, request.pageSize);
  if (!result.isTruncated && result.rows.length === rows.length) return { rows, offset, nextCursor: null, durationMs };

  const lastRow = rows.at(-1);
  if (!lastRow)
    throw new AppError('rowTooLarge', `row at offset ${offset} of ${table.name} exceeds ${PAGE_BYTE_LIMIT} bytes`);
  const lastKey = order.seekColumns?.map((column) => lastRow[table.columns.indexOf(column)] ?? null);
  const previousKey = lastKey && !lastKey.includes(null) ? lastKey : null;
  return { rows, offset, nextCursor: { offset: offset + rows.length, previousKey }, durationMs };
}

export async function fetchPage(
  executor: SqlExecutor,
  dialect: SqlDialect,
  table: Table,
  request: PageRequest,
): Promise<Page> {
  const { filter, sort, cursor } = request;
  if (table.kind === 'view' && sort === null && cursor.offset === 0) {
    // A view that fits on one page can keep the order that it defines, because no row can move between pages.
    const page = await fetchPageInOrder(executor, dialect, table, request, getRowOrder(dialect.values, table, null));
    if (page.nextCursor === null) return page;
  }
  return fetchPageInOrder(executor, dialect, table, request, getPageOrder(dialect, table, filter, sort));
}
