import { AppError } from '../../../errors/AppError';
import type { TableName } from '../catalog/Catalog';

/** An empty `statements` means that the table was dropped after the catalog was loaded. */
export function formatDdlScript(table: TableName, statements: string[]): string {
  if (statements.length === 0) {
    throw new AppError('tableNotFound', `table ${table.name} has no definition`, { tableName: table.name });
  }
  // A stored statement can end in a line comment, which would swallow the semicolon.
  return statements.map((sql) => (/--.*$/.test(sql) ? `${sql}\n;` : `${sql};`)).join('\n\n');
}
