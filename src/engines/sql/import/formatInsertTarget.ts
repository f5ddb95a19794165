import { quoteTableName } from '../quoteTableName';
import type { ImportTarget } from './ImportDialect';

/** Returns the table's name followed by its column list. */
export function formatInsertTarget({ dialect, table, columns }: ImportTarget): string {
  return `${quoteTableName(dialect, table)} (${columns.map(({ name }) => dialect.quoteIdentifier(name)).join(', ')})`;
}
