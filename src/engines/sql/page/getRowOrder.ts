import type { Column, Table } from '../catalog/Catalog';
import { getColumn } from '../catalog/catalogLookup';
import type { SqlDialect } from '../SqlDialect';
import type { ValueDialect } from '../values/ValueDialect';
import type { Filter, SortSpec } from './Filter';

export interface RowOrder {
  /** The ORDER BY expressions, which share one direction. */
  expressions: string[];
  isDescending: boolean;
  /** The columns of a keyset cursor, or null when pages are found by offset. */
  seekColumns: Column[] | null;
  /** Follows the table name, and fixes the order in place of `expressions`. */
  tableHint?: string;
}

function listTieBreakers(values: ValueDialect, table: Table, sort: SortSpec | null): string[] {
  if (table.rowIdExpressions.length > 0) return table.rowIdExpressions;
  return sort ? table.columns.map(values.formatComparable) : [];
}

/**
 * Extends `sort` to a total order, so that rows with equal sort values keep one order across pages. Without a sort, a
 * key or a row id it has no expressions, and a view keeps the order that it defines.
 */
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

/** Like `getRowOrder`, but never leaves the order to the engine, which can choose another one for each OFFSET. */
export function getPageOrder(dialect: SqlDialect, table: Table, filter: Filter, sort: SortSpec | null): RowOrder {
  const order = getRowOrder(dialect.values, table, sort);
  if (order.expressions.length > 0) return order;

  // The hint avoids sorting the whole table, but would keep a filter from using an index.
  const tableHint = dialect.pageHints?.storageOrder;
  if (tableHint && table.kind === 'table' && filter.conditions.length === 0) return { ...order, tableHint };
  return { ...order, expressions: table.columns.map(dialect.values.formatComparable) };
}
