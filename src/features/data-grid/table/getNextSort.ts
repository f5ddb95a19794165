import type { SortSpec } from '../../../engines/sql/page/Filter';

/** A header cycles through ascending, descending and unsorted. */
export function getNextSort(sort: SortSpec | null, columnName: string): SortSpec | null {
  if (sort?.columnName !== columnName) return { columnName, direction: 'asc' };
  return sort.direction === 'asc' ? { columnName, direction: 'desc' } : null;
}
