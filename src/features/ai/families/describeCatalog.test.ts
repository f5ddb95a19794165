import { createSqliteCatalog } from '../../../../test/setup/schema/createSqliteCatalog';
import { sqliteDialect } from '../../../engines/sqlite/sqliteDialect';
import { formatSchemaLines } from '../schema/formatSchemaLines';
import { describeCatalog } from './describeCatalog';

test('schema text has names, types and keys, and no row, default or check', async () => {
  const catalog = await createSqliteCatalog(
    `CREATE TABLE users (id INTEGER PRIMARY KEY, token TEXT DEFAULT 'secret' CHECK (token <> 'db.example.com'))`,
    'CREATE TABLE "user notes" ("order" INTEGER, user_id INTEGER REFERENCES users (id))',
    `INSERT INTO users VALUES (1, 'stored value')`,
  );

  expect(formatSchemaLines(describeCatalog(catalog, sqliteDialect), '', 1000)).toEqual([
    '"user notes"("order" INTEGER, user_id INTEGER -> users.id)',
    'users(id INTEGER PK, token TEXT)',
  ]);
});
