import fc from 'fast-check';
import { encodeBase64, encodeHex } from '../../../src/encoding/bytes';
import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES } from '../../servers/engines';
import { createFilter, TestTable } from '../../setup/data-grid/TestTable';
import { openTestSession } from '../../setup/sessions/openTestSession';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 20 };

const MYSQL_TYPES = {
  text: 'VARCHAR(190) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin',
  binary: 'BLOB',
  canStoreNul: true,
};
const COLUMN_TYPES = {
  postgresql: { text: 'text', binary: 'bytea', canStoreNul: false },
  mysql: MYSQL_TYPES,
  mariadb: MYSQL_TYPES,
  sqlite: { text: 'TEXT', binary: 'BLOB', canStoreNul: true },
};

const sqlFragment = fc.constantFrom(
  ...`' " \` \\ \\' ; -- /* */ # $1 $$ $& ? ?1 % _ ! , ( ) [ ] . NULL 0x 1e3 é 名`.split(' '),
  ' ',
  '\n',
);
const text = fc.string({
  unit: fc.oneof(
    sqlFragment,
    fc.constantFrom('\0', '\r', '\t', '\u001a', '\ufeff', '😀'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
  maxLength: 12,
});
// MySQL names have at most 64 characters, all in the Basic Multilingual Plane, and do not end in whitespace.
const namePrefix = fc.string({ unit: sqlFragment, maxLength: 8 });
const rowValues = fc.record({ key: text, body: text, bytes: fc.uint8Array() });

test.each(SQL_ENGINES)('%s returns arbitrary text, bytes and names as they were written', async (engine) => {
  const database = await createTestDatabase(engine);
  const testSession = await openTestSession(database);
  const { quoteIdentifier } = getSqlDialect(engine);
  const types = COLUMN_TYPES[engine];
  const storableValues = rowValues.filter(({ key, body }) => types.canStoreNul || !(key + body).includes('\0'));

  const property = fc.asyncProperty(namePrefix, storableValues, storableValues, async (prefix, inserted, updated) => {
    const names = { table: `${prefix}t`, key: `${prefix}k`, body: `${prefix}v`, bytes: `${prefix}b` };
    const tableName = quoteIdentifier(names.table);
    await database.runSql(
      `DROP TABLE IF EXISTS ${tableName}`,
      `CREATE TABLE ${tableName} (${quoteIdentifier(names.key)} ${types.text} PRIMARY KEY,
        ${quoteIdentifier(names.body)} ${types.text}, ${quoteIdentifier(names.bytes)} ${types.binary})`,
    );
    const table = await TestTable.open(testSession, names.table);

    async function expectOnlyRow({ key, body, bytes }: typeof inserted): Promise<void> {
      const expectedRows = [[key, body, { bytes: encodeBase64(bytes) }]];
      expect((await table.readPage({ filter: createFilter(names.body, '=', body) })).rows).toEqual(expectedRows);
      expect((await table.readPage({ filter: createFilter(names.body, 'CONTAINS', body) })).rows).toEqual(expectedRows);
      expect((await table.readPage({ filter: createFilter(names.bytes, '=', encodeHex(bytes)) })).rows).toEqual(
        expectedRows,
      );
      expect((await table.readPage({ filter: createFilter(names.key, '!=', key) })).rows).toEqual([]);
    }

    table.addRow({ [names.key]: inserted.key, [names.body]: inserted.body, [names.bytes]: encodeHex(inserted.bytes) });
    await table.commitEdits();
    await expectOnlyRow(inserted);

    await table.editCell(0, names.key, updated.key);
    await table.editCell(0, names.body, updated.body);
    await table.editCell(0, names.bytes, encodeHex(updated.bytes));
    await table.commitEdits();
    await expectOnlyRow(updated);

    await table.deleteRow(0);
    await table.commitEdits();
    expect(await database.runSql(`SELECT count(*) FROM ${tableName}`)).toEqual([['0']]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
