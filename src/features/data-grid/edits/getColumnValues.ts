import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { ColumnValue } from '../../../engines/sql/edit/RowEdit';
import type { GridRow } from '../grid/GridRow';

export function getColumnValues(table: Table, cells: GridRow['cells'], columnNames: string[]): ColumnValue[] {
  return columnNames.map((columnName) => ({
    columnName,
    value: cells[table.columns.findIndex((column) => column.name === columnName)] ?? null,
  }));
}
