import fc from 'fast-check';
import { SQL_ENGINES } from '../../servers/engines';
import { createFilter } from '../../setup/data-grid/TestTable';
import { setUpTransfer } from '../../setup/transfer/setUpTransfer';

function splitLines(text: string): string[] {
  return text.trimEnd().split('\n');
}

describe.each(SQL_ENGINES)('columns with the same name on %s', (engine) => {
  const sql = `SELECT 'left' AS code, 'right' AS code, 30 AS "1"`;

  test('keep their names and order in CSV', async () => {
    const { exportResult } = await setUpTransfer(engine);

    expect(await exportResult(sql, 'csv')).toBe('code,code,1\r\nleft,right,30\r\n');
  });

  test('get distinct keys in JSON', async () => {
    const { exportResult } = await setUpTransfer(engine);

    expect(await exportResult(sql, 'json')).toBe('[\n  {"code": "left", "code_2": "right", "1": 30}\n]\n');
  });
});

test('CSV quotes as RFC 4180 says', async () => {
  const { exportResult } = await setUpTransfer('postgresql');
  const sql = String.raw`SELECT '5" disk' AS a, 'x,y' AS "b,c", E'one\ntwo' AS d, E'p\rq' AS e, NULL AS f, 'C:\' AS g`;

  expect(await exportResult(sql, 'csv')).toBe('a,"b,c",d,e,f,g\r\n"5"" disk","x,y","one\ntwo","p\rq",,C:\\\r\n');
});

test('a table without a primary key exports every row once, past the result cap', async () => {
  const { exportTable } = await setUpTransfer(
    'postgresql',
    'CREATE TABLE samples AS SELECT n AS serial_number FROM generate_series(1, 25003) n',
  );

  const rows: { serial_number: number }[] = JSON.parse(await exportTable('samples', 'json'));

  const distinctNumbers = [...new Set(rows.map((row) => row.serial_number))];
  expect(rows).toHaveLength(25_003);
  expect(distinctNumbers.reduce((sum, number) => sum + number)).toBe(312_587_506);
});

test.each(SQL_ENGINES)('a filter value with a quote and a backslash selects its row on %s', async (engine) => {
  const { exportTable, importCsv } = await setUpTransfer(engine, 'CREATE TABLE paths(path TEXT)');
  await importCsv('paths', "path\nO'Neil\\\nO'Neil");

  const text = await exportTable('paths', 'csv', { filter: createFilter('path', '=', "O'Neil\\") });

  expect(text).toBe("path\r\nO'Neil\\\r\n");
});

test('a filter on any SQLite REAL selects its row', async () => {
  const { exportTable, session } = await setUpTransfer('sqlite', 'CREATE TABLE samples(value REAL UNIQUE)');
  const property = fc.asyncProperty(fc.double({ noNaN: true, noDefaultInfinity: true }).map(String), async (real) => {
    await session.browse.query([{ sql: 'REPLACE INTO samples VALUES (?)', parameters: [{ real }] }]);

    const text = await exportTable('samples', 'json', { filter: createFilter('value', '=', real) });

    expect(JSON.parse(text)).toEqual([{ value: Number(real) }]);
  });

  await fc.assert(property, { seed: 9, numRuns: 600 });
});

test('an update during a table export does not reach the file', async () => {
  const { exportTable, runSql } = await setUpTransfer(
    'postgresql',
    "CREATE TABLE samples AS SELECT 'old' AS state, repeat('x', 50000) AS body FROM generate_series(1, 300)",
  );
  let updating: Promise<unknown> | undefined;

  const text = await exportTable('samples', 'csv', {
    onProgress: () => (updating ??= runSql("UPDATE samples SET state = 'new'")),
  });

  await updating;
  expect(text.match(/^old,/gm)).toHaveLength(300);
});

test.each([
  [
    'postgresql',
    'id int GENERATED ALWAYS AS IDENTITY, value int, doubled int GENERATED ALWAYS AS (value * 2) STORED',
    '5',
  ],
  ['postgresql', 'value float8', "'-0'"],
  ['postgresql', 'value text[]', `ARRAY['a"b', NULL, 'c\\d']`],
  ['mysql', 'value BIT(10)', "b'1000000101'"],
  ['mysql', 'value JSON', `JSON_OBJECT('a', 'b"c')`],
  ['mariadb', 'value POINT', 'POINT(1.5, 2)'],
  ['sqlite', 'value', "'1'"],
] as const)('SQL output restores a %s table of (%s)', async (engine, definitions, value) => {
  const { exportTable, runSql } = await setUpTransfer(
    engine,
    `CREATE TABLE samples(${definitions})`,
    `INSERT INTO samples(value) VALUES (${value})`,
  );
  const expected = await exportTable('samples', 'json');

  await runSql('DELETE FROM samples', ...splitLines(await exportTable('samples', 'sql')));

  expect(await exportTable('samples', 'json')).toBe(expected);
});

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  test('SQL output restores an AUTO_INCREMENT id of 0', async () => {
    const { exportResult, runSql } = await setUpTransfer(
      engine,
      'CREATE TABLE result(id INT AUTO_INCREMENT PRIMARY KEY)',
    );

    await runSql(...splitLines(await exportResult('SELECT 0 AS id', 'sql')));

    expect(await runSql('SELECT id FROM result')).toEqual([['0']]);
  });

  test('SQL output leaves sql_mode as it was', async () => {
    const { exportTable, runSql } = await setUpTransfer(engine, 'CREATE TABLE samples(id INT)', "SET sql_mode = ''");

    await runSql(...splitLines(await exportTable('samples', 'sql')));

    expect(await runSql('SELECT @@sql_mode')).toEqual([['']]);
  });

  test('a table export has every digit of a FLOAT', async () => {
    const { exportTable } = await setUpTransfer(
      engine,
      'CREATE TABLE samples(value FLOAT)',
      'INSERT INTO samples VALUES (1234567), (0.1), (52.520008), (5.263216e-23)',
    );

    expect(await exportTable('samples', 'csv')).toBe('value\r\n1234567\r\n0.1\r\n52.520008\r\n5.263216e-23\r\n');
  });
});

test('SQL output quotes names', async () => {
  const { exportTable } = await setUpTransfer(
    'postgresql',
    `CREATE TABLE "Line""Items" AS SELECT 1 AS "Id", 'a' AS "order"`,
  );

  expect(await exportTable('Line"Items', 'sql')).toBe(`INSERT INTO "Line""Items" ("Id", "order") VALUES (1, 'a');\n`);
});
