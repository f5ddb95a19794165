import type { Catalog, ForeignKey, Table, TableName } from '../../../engines/sql/catalog/Catalog';
import { listIncomingForeignKeys, listOutgoingForeignKeys } from '../../../engines/sql/catalog/catalogLookup';
import type { ColumnValue } from '../../../engines/sql/edit/RowEdit';
import type { Filter } from '../../../engines/sql/page/Filter';
import { getColumnValues } from '../edits/getColumnValues';
import { createCellCondition } from '../filter/createCellCondition';
import type { GridRow } from '../grid/GridRow';

/** The rows at the other end of a foreign key. */
export interface RowLink {
  table: TableName;
  filter: Filter;
}

/** A key that contains NULL refers to nothing. */
function createLink(table: TableName, columnNames: string[], values: ColumnValue[]): RowLink | null {
  if (values.some(({ value }) => value === null)) return null;
  const conditions = columnNames.map((columnName, index) =>
    createCellCondition(columnName, values[index]?.value ?? null),
  );
  return { table, filter: { conditions, combinator: 'AND' } };
}

/** Of several foreign keys that include the column, the one with the fewest columns describes it best. */
export function findColumnForeignKey(catalog: Catalog, table: Table, columnName: string): ForeignKey | undefined {
  return listOutgoingForeignKeys(catalog, table)
    .filter(({ columnNames }) => columnNames.includes(columnName))
    .sort((first, second) => first.columnNames.length - second.columnNames.length)[0];
}

export function findReferencedRow(
  catalog: Catalog,
  table: Table,
  cells: GridRow['cells'],
  columnName: string,
): RowLink | null {
  const foreignKey = findColumnForeignKey(catalog, table, columnName);
  if (!foreignKey) return null;
  const values = getColumnValues(table, cells, foreignKey.columnNames);
  return createLink(foreignKey.referencedTable, foreignKey.referencedColumnNames, values);
}

export function listReferencingRows(catalog: Catalog, table: Table, cells: GridRow['cells']): RowLink[] {
  return listIncomingForeignKeys(catalog, table).flatMap((foreignKey) => {
    const values = getColumnValues(table, cells, foreignKey.referencedColumnNames);
    return createLink(foreignKey.table, foreignKey.columnNames, values) ?? [];
  });
}
