import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import type { SqlEngine } from '../../servers/engines';
import { openTestSession, type TestSession } from '../sessions/openTestSession';
import { TestTable } from './TestTable';

interface TestTableFixture<Engine extends SqlEngine> extends TestSession {
  database: TestDatabase<Engine>;
  table: TestTable;
}

/** Runs `statements` in a new database, and opens the table `tableName` in a new session. */
export async function createTestTable<Engine extends SqlEngine>(
  engine: Engine,
  tableName: string,
  statements: string[],
): Promise<TestTableFixture<Engine>> {
  const database = await createTestDatabase(engine);
  await database.runSql(...statements);
  const testSession = await openTestSession(database);
  return { ...testSession, database, table: await TestTable.open(testSession, tableName) };
}
