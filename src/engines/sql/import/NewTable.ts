import type { Statement } from '../../../../modules/database-driver/src';
import type { TableName } from '../catalog/Catalog';
import { quoteTableName } from '../quoteTableName';
import type { SqlDialect } from '../SqlDialect';

export const NEW_COLUMN_CATEGORIES = [
  'text',
  'integer',
  'decimal',
  'float',
  'boolean',
  'date',
  'time',
  'timestamp',
] as const;
export type NewColumnCategory = (typeof NEW_COLUMN_CATEGORIES)[number];

export interface NewColumnType {
  category: NewColumnCategory;
  /** The digits that a decimal needs after its point. */
  scale: number;
  /** Whether a timestamp has to accept a UTC offset. */
  hasTimeZone: boolean;
}

export interface NewTable extends TableName {
  columns: { name: string; type: NewColumnType }[];
}

export function buildCreateTable(dialect: SqlDialect, table: NewTable): Statement {
  const definitions = table.columns.map(
    ({ name, type }) => `${dialect.quoteIdentifier(name)} ${dialect.import.formatColumnType(type)}`,
  );
  return {
    sql: `CREATE TABLE ${quoteTableName(dialect, table)} (${definitions.join(', ')})${dialect.import.tableOptions}`,
  };
}
