import { isWritableColumn } from '../../../src/engines/sql/catalog/catalogLookup';
import { SQL_ENGINES } from '../../servers/engines';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import type { TestTable } from '../../setup/data-grid/TestTable';

describe.each(SQL_ENGINES)('%s', (engine) => {
  const MEMOS = [
    'CREATE TABLE memos(id INT PRIMARY KEY, body VARCHAR(20))',
    "INSERT INTO memos VALUES (1,NULL),(2,'x'),(3,'y'),(4,'z')",
  ];

  test('a key whose order differs from the column order addresses one row', async () => {
    const { table, database } = await createTestTable(engine, 'stock', [
      'CREATE TABLE stock(item_id INT, site_id INT, quantity INT, PRIMARY KEY(site_id, item_id))',
      'INSERT INTO stock VALUES (1,1,10),(1,2,20),(2,1,30),(2,2,40)',
    ]);

    await table.editCell(2, 'quantity', '21');
    await table.commitEdits();

    const rows = await database.runSql('SELECT quantity FROM stock ORDER BY item_id, site_id');
    expect(rows.flat()).toEqual(['10', '21', '30', '40']);
  });

  test('an edit that follows an edit of the key reaches the same row', async () => {
    const { table, database } = await createTestTable(engine, 'regions', [
      'CREATE TABLE regions(code VARCHAR(8) PRIMARY KEY, title VARCHAR(20))',
      "INSERT INTO regions VALUES ('n1','North')",
    ]);

    await table.editCell(0, 'code', 'n2');
    await table.editCell(0, 'title', 'Northeast');
    await table.commitEdits();

    expect(await database.runSql('SELECT * FROM regions')).toEqual([['n2', 'Northeast']]);
  });

  test('NULL, the empty string and the text NULL are stored as three values', async () => {
    const { table, database } = await createTestTable(engine, 'memos', MEMOS);

    for (const [rowIndex, text] of [null, '', 'NULL', null].entries()) await table.editCell(rowIndex, 'body', text);
    const { writtenEdits } = await table.commitEdits();

    expect(writtenEdits).toHaveLength(3);
    expect(await database.runSql('SELECT body FROM memos ORDER BY id')).toEqual([[null], [''], ['NULL'], [null]]);
  });

  test('a new row can take the key of a row that the same commit deletes', async () => {
    const { table, database } = await createTestTable(engine, 'memos', MEMOS);

    await table.editCell(1, 'body', 'edited');
    await table.deleteRow(1);
    table.addRow({ id: '2', body: 'new' });
    await table.commitEdits();

    expect(await database.runSql('SELECT body FROM memos WHERE id = 2')).toEqual([['new']]);
    expect(table.queue.listEdits()).toEqual([]);
  });

  describe('a value that the column would round or cut', () => {
    let table: TestTable;

    beforeAll(async () => {
      ({ table } = await createTestTable(engine, 'items', [
        'CREATE TABLE items(id INT PRIMARY KEY, price DECIMAL(6,2), code VARCHAR(3), weight DOUBLE PRECISION, due DATE)',
      ]));
    });

    test.each([
      ['id', '1.5', 'notInteger'],
      ['price', '1.005', 'tooManyFractionDigits'],
      ['code', 'abc ', 'tooLong'],
      ['weight', '9007199254740993', 'floatNotExact'],
      ['due', '2024-01-05 10:00', 'notDate'],
    ])('%s refuses %j as %s', (columnName, text, expectedCode) => {
      expect(() => table.addRow({ [columnName]: text })).toThrow(expectedCode);
    });
  });
});

describe('postgresql', () => {
  const ORDER_LINES = [
    `CREATE TABLE order_lines(id int GENERATED ALWAYS AS IDENTITY PRIMARY KEY, quantity int NOT NULL DEFAULT 2,
      doubled int GENERATED ALWAYS AS (quantity * 2) STORED, token uuid NOT NULL DEFAULT gen_random_uuid())`,
  ];

  test('untouched fields of a new row take their defaults', async () => {
    const { table } = await createTestTable('postgresql', 'order_lines', ORDER_LINES);

    table.addRow({});
    table.addRow({ quantity: '5' });
    await table.commitEdits();

    const rows = await table.readTexts();
    expect(rows.map((row) => row.slice(0, 3).join())).toEqual(['1,2,4', '2,5,10']);
    expect(rows[0]?.[3]).not.toBe(rows[1]?.[3]);
  });

  test('identity and generated columns are not editable', async () => {
    const { table } = await createTestTable('postgresql', 'order_lines', ORDER_LINES);

    expect(table.definition.columns.filter(isWritableColumn).map(({ name }) => name)).toEqual(['quantity', 'token']);
  });

  test('a duplicate has the complete values of every type and a new key', async () => {
    const { table } = await createTestTable('postgresql', 'typed_rows', [
      "CREATE TYPE mood AS ENUM ('calm'); CREATE TYPE pair AS (a int, b text)",
      'CREATE TABLE typed_rows(id serial PRIMARY KEY, a text, b bytea, c json, d point, e mood, f pair, g int[], h float4)',
      `INSERT INTO typed_rows VALUES (DEFAULT, repeat('x', 300000), '\\x00ff', '{"b":1, "a":2}', '(1,2)', 'calm', '(1,"a b")', '{1,NULL}', 0.1)`,
    ]);

    await table.duplicateRow(0);
    await table.commitEdits();

    expect(await table.readRow(1)).toEqual(['2', ...(await table.readRow(0)).slice(1)]);
  });
});

describe('sqlite', () => {
  test("the integer 1 and the text '1' are different keys", async () => {
    const { table, database } = await createTestTable('sqlite', 'options', [
      'CREATE TABLE options(name PRIMARY KEY, setting TEXT) WITHOUT ROWID',
      "INSERT INTO options VALUES (1,'a'),('1','b'),('it''s','c')",
    ]);

    await table.editCell(0, 'setting', 'A');
    await table.editCell(2, 'setting', 'C');
    await table.commitEdits();

    const rows = await database.runSql("SELECT quote(name) || '|' || setting FROM options ORDER BY name");
    expect(rows.flat()).toEqual(['1|A', "'1'|b", "'it''s'|C"]);
  });

  test('a NULL key that two rows share changes neither', async () => {
    const { table, database } = await createTestTable('sqlite', 'tags', [
      'CREATE TABLE tags(code TEXT PRIMARY KEY, label TEXT)',
      "INSERT INTO tags VALUES (NULL,'a'),(NULL,'a')",
    ]);

    await table.editCell(0, 'label', 'b');
    const { failures } = await table.commitEdits();

    expect(failures).toMatchObject([{ kind: 'rowCountMismatch', rowCount: 2 }]);
    expect(await database.runSql('SELECT label FROM tags')).toEqual([['a'], ['a']]);
  });
});

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  test('a FLOAT key addresses its row', async () => {
    const { table, database } = await createTestTable(engine, 'thresholds', [
      'CREATE TABLE thresholds(ratio FLOAT PRIMARY KEY, label VARCHAR(10))',
      "INSERT INTO thresholds VALUES (0.1,'low'),(0.7,'high')",
    ]);

    await table.editCell(0, 'label', 'min');
    await table.commitEdits();

    expect(await database.runSql('SELECT label FROM thresholds ORDER BY ratio')).toEqual([['min'], ['high']]);
  });

  test('a DECIMAL key is not compared as a double', async () => {
    const { table, database } = await createTestTable(engine, 'accounts', [
      'CREATE TABLE accounts(id DECIMAL(30) PRIMARY KEY, label VARCHAR(10))',
      "INSERT INTO accounts VALUES (100000000000000000001,'a'),(100000000000000000002,'b')",
    ]);

    await table.editCell(1, 'label', 'B');
    await table.commitEdits();

    expect(await database.runSql('SELECT label FROM accounts ORDER BY id')).toEqual([['a'], ['B']]);
  });

  test('a row of only defaults can be added', async () => {
    const { table } = await createTestTable(engine, 'visits', [
      'CREATE TABLE visits(id INT AUTO_INCREMENT PRIMARY KEY, score INT DEFAULT 7)',
    ]);

    table.addRow({});
    await table.commitEdits();

    expect(await table.readTexts()).toEqual([['1', '7']]);
  });
});
