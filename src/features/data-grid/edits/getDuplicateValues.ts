import type { Table } from '../../../engines/sql/catalog/Catalog';
import { isWritableColumn } from '../../../engines/sql/catalog/catalogLookup';
import type { ColumnValue } from '../../../engines/sql/edit/RowEdit';
import type { GridRow } from '../grid/GridRow';

/** Copies a row except for the values that the database generates, which include a key column with a default. */
export function getDuplicateValues(table: Table, cells: GridRow['cells']): ColumnValue[] {
  return table.columns.flatMap((column, index) => {
    const value = cells[index];
    const hasGeneratedKey =
      column.identity !== null || (table.primaryKey.includes(column.name) && column.defaultExpression !== null);
    return value === undefined || hasGeneratedKey || !isWritableColumn(column)
      ? []
      : { columnName: column.name, value };
  });
}
