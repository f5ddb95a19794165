import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Cell } from '../../../../modules/database-driver/src';
import { createTemporaryDirectory } from '../../../setup/createTemporaryDirectory';
import { createBytesCell, openTestConnection } from './openTestConnection';
import { buildInsert, openItemsDatabase } from './sqlFixtures';

const STORED_VALUES: [string, Cell][] = [
  ['-9223372036854775808', { integer: '-9223372036854775808' }],
  ['9007199254740993', { integer: '9007199254740993' }],
  ['1.0', { real: '1.0' }],
  ['0.1 + 0.2', { real: '0.30000000000000004' }],
  ['1e21', { real: '1e21' }],
  ['-9e999', { real: '-Inf' }],
  ["'7'", '7'],
  ["''", ''],
  ["'a' || char(0) || 'b'", 'a\0b'],
  ["x'00ff'", createBytesCell('00ff')],
  ["x''", createBytesCell('')],
  ['NULL', null],
];

function createTarget(): { engine: 'sqlite'; path: string } {
  return { engine: 'sqlite', path: join(createTemporaryDirectory(), 'test.db') };
}

describe('values', () => {
  test.each(STORED_VALUES)('%s arrives exact', async (expression, expectedCell) => {
    const { queryRows } = await openItemsDatabase('sqlite');

    expect(await queryRows(`SELECT ${expression}`)).toEqual([[expectedCell]]);
  });

  test.each(STORED_VALUES)('%s binds with its storage class', async (expression, cell) => {
    const { queryRows } = await openItemsDatabase('sqlite');

    const rows = await queryRows({ sql: `SELECT quote(?) = quote(${expression})`, parameters: [cell] });

    expect(rows).toEqual([[{ integer: '1' }]]);
  });

  test('a cell has its stored type', async () => {
    const { queryRows } = await openItemsDatabase('sqlite');
    await queryRows('CREATE TABLE readings (amount INTEGER)', "INSERT INTO readings VALUES (7), (2.75), ('n/a')");

    expect(await queryRows('SELECT amount FROM readings')).toEqual([[{ integer: '7' }], [{ real: '2.75' }], ['n/a']]);
  });

  test('a column has its declared type', async () => {
    const { query, queryRows } = await openItemsDatabase('sqlite');
    await queryRows('CREATE TABLE readings (amount INTEGER)', "INSERT INTO readings VALUES ('n/a')");

    const { results } = await query(['SELECT amount FROM readings']);

    expect(results).toMatchObject([{ columns: [{ typeName: 'INTEGER' }] }]);
  });

  test('text that is not valid UTF-8 arrives as bytes', async () => {
    const { queryRows } = await openItemsDatabase('sqlite');

    expect(await queryRows("SELECT CAST(x'4bf66c6e' AS TEXT)")).toEqual([[createBytesCell('4bf66c6e')]]);
  });

  test.each([{ integer: '9223372036854775808' }, { real: 'NaN' }])('refuses the parameter %j', async (parameter) => {
    const { queryRows } = await openItemsDatabase('sqlite');

    await expect(queryRows({ sql: 'SELECT ?', parameters: [parameter] })).rejects.toThrow('parameter must be');
  });
});

describe('files', () => {
  test('a missing file is not created', async () => {
    const target = createTarget();

    await expect(openTestConnection(target)).rejects.toMatchObject({ code: 'fileNotFound' });
    expect(existsSync(target.path)).toBe(false);
  });

  describe('a file that is not a database', () => {
    const CSV_TEXT = 'id,name\n1,a\n';
    let target: ReturnType<typeof createTarget>;

    beforeEach(() => {
      target = createTarget();
      writeFileSync(target.path, CSV_TEXT);
    });

    test('is refused', async () => {
      await expect(openTestConnection(target)).rejects.toMatchObject({ code: 'notADatabase' });
    });

    test('is left unchanged', async () => {
      await Promise.allSettled([openTestConnection(target)]);

      expect(readFileSync(target.path, 'utf8')).toBe(CSV_TEXT);
    });
  });

  test('a read-only connection cannot write', async () => {
    const { database } = await openItemsDatabase('sqlite');
    const { queryRows } = await openTestConnection(database, { isReadOnly: true });

    await expect(queryRows('PRAGMA query_only = off', buildInsert('a'))).rejects.toThrow('readonly database');
  });

  test.each(['ATTACH ? AS other', 'VACUUM INTO ?'])('a read-only connection refuses %s', async (sql) => {
    const { database } = await openItemsDatabase('sqlite');
    const { queryRows } = await openTestConnection(database, { isReadOnly: true });

    await expect(queryRows({ sql, parameters: [createTarget().path] })).rejects.toThrow('too many attached databases');
  });
});

describe('statements', () => {
  test('foreign keys are enforced', async () => {
    const { queryRows } = await openItemsDatabase('sqlite');
    await queryRows('CREATE TABLE notes (name REFERENCES items)');

    await expect(queryRows("INSERT INTO notes VALUES ('a')")).rejects.toThrow('FOREIGN KEY constraint failed');
  });

  test("a write waits for another connection's lock", async () => {
    const { query, database } = await openItemsDatabase('sqlite');
    await database.runSql('BEGIN IMMEDIATE');

    const outcome = query([buildInsert('a')]);
    await setTimeout(100);
    await database.runSql('COMMIT');

    expect(await outcome).toMatchObject({ results: [{ affectedRowCount: 1 }] });
  });

  test('ON CONFLICT ROLLBACK ends the transaction', async () => {
    const { query } = await openItemsDatabase('sqlite');

    const { transactionStatus } = await query(['BEGIN', "INSERT OR ROLLBACK INTO items VALUES ('a'), ('a')"]);

    expect(transactionStatus).toBe('idle');
  });

  test('a column that another connection added appears at once', async () => {
    const { query, database } = await openItemsDatabase('sqlite');
    await database.runSql(buildInsert('a'), "ALTER TABLE items ADD color DEFAULT 'red'");

    const { results } = await query(['SELECT * FROM items']);

    expect(results).toMatchObject([{ columns: [{ name: 'name' }, { name: 'color' }], rows: [['a', 'red']] }]);
  });
});
