import type { Catalog } from '../../../src/engines/sql/catalog/Catalog';
import { sqliteDialect } from '../../../src/engines/sqlite/sqliteDialect';
import { createSqliteDatabase } from '../createSqliteDatabase';
import { openTestSession } from '../sessions/openTestSession';

/** Returns the catalog of a new SQLite database after `statements` have run. */
export async function createSqliteCatalog(...statements: string[]): Promise<Catalog> {
  const database = await createSqliteDatabase();
  await database.runSql('BEGIN', ...statements, 'COMMIT');
  const { session } = await openTestSession(database);
  return sqliteDialect.loadCatalog(session.browse, null);
}
