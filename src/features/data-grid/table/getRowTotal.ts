import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { Page } from '../../../engines/sql/page/fetchPage';
import type { Filter } from '../../../engines/sql/page/Filter';
import type { RowTotal } from '../Pager';

/** Returns the best known total, or null when there is none that agrees with the page. */
export function getRowTotal(
  table: Table,
  filter: Filter,
  page: Page,
  countedRowCount: number | undefined,
): RowTotal | null {
  const lastRowNumber = page.offset + page.rows.length;
  if (page.nextCursor === null) return { rowCount: lastRowNumber, isExact: true };
  const rowCount = countedRowCount ?? (filter.conditions.length === 0 ? table.estimatedRowCount : null);
  if (rowCount === null || rowCount <= lastRowNumber) return null;
  return { rowCount, isExact: countedRowCount !== undefined || table.isRowCountExact };
}
