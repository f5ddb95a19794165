import { createTestDatabase, type TestDatabase } from '../../../servers/createTestDatabase';
import type { SqlEngine } from '../../../servers/engines';
import { openTestConnection, type TestConnection } from './openTestConnection';

/** Selects 10 ** `exponent` rows on every SQL engine. */
export function buildRowsQuery(exponent: number, expression = "'0123456789'"): string {
  const digits = Array.from({ length: 10 }, (_, digit) => `SELECT ${digit} AS digit`).join(' UNION ALL ');
  const tables = Array.from({ length: exponent }, (_, index) => `(${digits}) d${index}`).join(', ');
  // Without the hint, MySQL writes a hash join to disk before it sends the first row.
  return `SELECT /*+ NO_BNL() */ ${expression} AS value FROM ${tables}`;
}

export function buildInsert(name: string): string {
  return `INSERT INTO items VALUES ('${name}')`;
}

/** Connects to a new database with the empty table `items`, whose only column `name` is its primary key. */
export async function openItemsDatabase<Engine extends SqlEngine>(
  engine: Engine,
): Promise<TestConnection & { database: TestDatabase<Engine>; getCommittedNames(): Promise<(string | null)[]> }> {
  const database = await createTestDatabase(engine);
  await database.runSql('CREATE TABLE items (name VARCHAR(20) PRIMARY KEY)');
  return {
    ...(await openTestConnection(database)),
    database,
    getCommittedNames: async () => (await database.runSql('SELECT name FROM items ORDER BY name')).flat(),
  };
}
