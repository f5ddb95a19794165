import type { TableName } from './catalog/Catalog';
import type { SqlDialect } from './SqlDialect';

export function quoteTableName(dialect: Pick<SqlDialect, 'quoteIdentifier'>, table: TableName): string {
  return `${dialect.quoteIdentifier(table.schemaName)}.${dialect.quoteIdentifier(table.name)}`;
}
