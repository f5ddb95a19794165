import type { Column, Table } from '../catalog/Catalog';
import { getColumn } from '../catalog/catalogLookup';
import type { ValueDialect } from '../values/ValueDialect';
import type { SortSpec } from './Filter';

export interface RowOrder {
  /** The ORDER BY expressions, which share one direction. */
  expressions: string[];
  isDescending: boolean;
  /** The columns of a keyset cursor, or null when pages are found by offset. */
  seekColumns: Column[] | null;
}

function listTieBreakers(values: ValueDialect, table: Table, sort: SortSpec | null): string[] {
  if (table.rowIdExpressions.length > 0) return table.rowIdExpressions;
  // Unsorted, a view keeps the order that it defines.
  return sort ? table.columns.map(values.formatComparable) : [];
}

/** Extends `sort` to a total order, so that rows with equal sort values keep one order across pages. */
export function getRowOrder(values: ValueDialect, table: Table, sort: SortSpec | null): RowOrder {
  const isDescending = sort?.direction === 'desc';
  const columnNames = new Set(sort ? [sort.columnName, ...table.primaryKey] : table.primaryKey);
  const columns = Array.from(columnNames, (columnName) => getColumn(table, columnName));
  const expressions = columns.map(values.formatComparable);
  if (table.primaryKey.length === 0) {
    const allExpressions = new Set([...expressions, ...listTieBreakers(values, table, sort)]);
    return { expressions: [...allExpressions], isDescending, seekColumns: null };
  }

  // SQLite allows NULL in a key. In descending order such rows come last, where no comparison reaches them.
  const canSeek =
    columns.length === table.primaryKey.length &&
    columns.every((column) => values.canSeek(column) && !(isDescending && column.isNullable));
  return { expressions, isDescending, seekColumns: canSeek ? columns : null };
}
