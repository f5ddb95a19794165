import { AppError } from '../../../errors/AppError';
import type { Catalog, Column, ForeignKey, Table, TableName, TypeCategory } from './Catalog';

export function isSameTable(first: TableName, second: TableName): boolean {
  return first.name === second.name && first.schemaName === second.schemaName;
}

export function findTable(catalog: Catalog, name: string): Table | undefined {
  return catalog.tables.find((table) => table.name === name);
}

export function getColumn(table: Table, columnName: string): Column {
  const column = table.columns.find(({ name }) => name === columnName);
  if (!column) {
    throw new AppError('columnNotFound', `table ${table.name} has no column ${columnName}`, {
      tableName: table.name,
      columnName,
    });
  }
  return column;
}

export function listOutgoingForeignKeys(catalog: Catalog, table: TableName): ForeignKey[] {
  return catalog.foreignKeys.filter((foreignKey) => isSameTable(foreignKey.table, table));
}

export function listIncomingForeignKeys(catalog: Catalog, table: TableName): ForeignKey[] {
  return catalog.foreignKeys.filter((foreignKey) => isSameTable(foreignKey.referencedTable, table));
}

export function isWritableColumn(column: Column): boolean {
  return !column.isGenerated && column.identity !== 'always';
}

/** True when an INSERT must give the column a value. */
export function isRequiredColumn(column: Column): boolean {
  return !column.isNullable && column.defaultExpression === null && column.identity === null && !column.isGenerated;
}

export function isNumericCategory(category: TypeCategory): boolean {
  return category === 'integer' || category === 'decimal' || category === 'float';
}
