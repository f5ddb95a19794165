import type { Column } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';

/** Returns `column` with `hasTimeZone` set wherever the import can store a timestamp that has a UTC offset. */
export function getImportColumn(dialect: SqlDialect, column: Column): Column {
  return dialect.import.convertsUtcOffset?.(column) ? { ...column, hasTimeZone: true } : column;
}
