import type { Page } from '../../../engines/sql/page/fetchPage';
import type { RowTotal } from '../Pager';

/** Returns the best known total, or null when there is none that agrees with the page. */
export function getRowTotal(
  page: Page<unknown, unknown>,
  countedRowCount: number | undefined,
  estimate: RowTotal | null,
): RowTotal | null {
  const lastRowNumber = page.offset + page.rows.length;
  if (page.nextCursor === null) return { rowCount: lastRowNumber, isExact: true };
  const total = countedRowCount === undefined ? estimate : { rowCount: countedRowCount, isExact: true };
  return total && total.rowCount > lastRowNumber ? total : null;
}
