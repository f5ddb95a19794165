import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import { runStatement } from '../../../src/engines/sql/SqlExecutor';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES } from '../../servers/engines';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import { createFilter, type TestTable } from '../../setup/data-grid/TestTable';
import { getRowTexts } from '../../setup/getRowTexts';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';

describe('sqlite', () => {
  const COUNTERS = [
    'CREATE TABLE counters(id INTEGER PRIMARY KEY, label TEXT)',
    "INSERT INTO counters VALUES (-9223372036854775808,'min'),(9007199254740992,'even'),(9007199254740993,'odd')",
  ];

  test('64-bit integers keep every digit', async () => {
    const { table } = await createTestTable('sqlite', 'counters', COUNTERS);

    expect((await table.readTexts()).map(([id]) => id)).toEqual([
      '-9223372036854775808',
      '9007199254740992',
      '9007199254740993',
    ]);
  });

  test('an edit finds its row by a key that a double cannot hold', async () => {
    const { table, database } = await createTestTable('sqlite', 'counters', COUNTERS);

    await table.editCell(2, 'label', 'edited');
    await table.commitEdits();

    expect(await database.runSql('SELECT label FROM counters ORDER BY id')).toEqual([['min'], ['even'], ['edited']]);
  });

  test('a cell follows its storage class and not the declared type', async () => {
    const { table } = await createTestTable('sqlite', 'readings', [
      'CREATE TABLE readings(id INTEGER PRIMARY KEY, amount INTEGER)',
      "INSERT INTO readings VALUES (1,7),(2,2.75),(3,'n/a'),(4,x'00ff'),(5,NULL),(6,x'')",
    ]);

    const { rows } = await table.readPage();

    expect(rows.map(([, amount]) => amount)).toEqual([
      { integer: '7' },
      { real: '2.75' },
      'n/a',
      { bytes: 'AP8=' },
      null,
      { bytes: '' },
    ]);
  });
});

describe('postgresql', () => {
  async function readViewRow(selectList: string, ...setupStatements: string[]) {
    const { table, session } = await createTestTable('postgresql', 'samples', [
      `CREATE VIEW samples AS SELECT ${selectList}`,
    ]);
    for (const sql of setupStatements) await queryRows(session.browse, sql);
    return (await table.readTexts())[0];
  }

  test('numbers keep their digits, trailing zeros and special values', async () => {
    const row = await readViewRow(`0.04999999999999999999::numeric a, 12345678901234567890.1234567890::numeric(30,10) b,
      7.50::numeric(6,2) c, 'NaN'::numeric d, '-Infinity'::float8 e`);

    expect(row).toEqual(['0.04999999999999999999', '12345678901234567890.1234567890', '7.50', 'NaN', '-Infinity']);
  });

  test("dates and times are the server's text in the session's time zone", async () => {
    const row = await readViewRow(
      `'2024-03-10 02:30:00.123456'::timestamp a, '2024-03-10 02:30:00.000001+00'::timestamptz b,
        '2024-03-10'::date c, 'infinity'::timestamp d`,
      "SET TIME ZONE 'Asia/Kolkata'",
    );

    expect(row).toEqual(['2024-03-10 02:30:00.123456', '2024-03-10 08:00:00.000001+05:30', '2024-03-10', 'infinity']);
  });

  test('JSON keeps its digits and key order', async () => {
    const row = await readViewRow(`'{"z":1,"10":2,"2":3,"ref":8123456789012345679}'::json a,
      '{"ref":8123456789012345679,"fee":4.50}'::jsonb b`);

    expect(row).toEqual([
      '{"z":1,"10":2,"2":3,"ref":8123456789012345679}',
      '{"fee": 4.50, "ref": 8123456789012345679}',
    ]);
  });
});

describe('a postgresql value that consists of several numbers', () => {
  let table: TestTable;

  beforeAll(async () => {
    ({ table } = await createTestTable('postgresql', 'samples', [
      'CREATE TABLE samples(id int PRIMARY KEY, reals real[], doubles float8[], prices numeric(5,2)[], center point)',
    ]));
  });

  test.each([
    ['reals', '{0.5,16777217}', 'floatNotExact'],
    ['doubles', '{{1},{0.12345678901234567891}}', 'floatNotExact'],
    ['prices', '{1e-3}', 'tooManyFractionDigits'],
    ['center', '(9007199254740993,0)', 'floatNotExact'],
  ])('%s refuses %s as %s', (columnName, text, expectedCode) => {
    expect(() => table.addRow({ [columnName]: text })).toThrow(expectedCode);
  });

  test.each([
    ['reals', '[0:4]={0.1,NULL,NaN,-Infinity,1.5e+30}'],
    ['prices', '{1.50,1.234e1}'],
    ['center', '(-48.8566,2.3522)'],
  ])('%s accepts %s', (columnName, text) => {
    expect(() => table.addRow({ [columnName]: text })).not.toThrow();
  });
});

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  const SHIPMENTS = [
    "SET sql_mode = ''",
    'CREATE TABLE shipments(id INT PRIMARY KEY, sent_at DATETIME, due_on DATE, packed_on DATE NOT NULL)',
    "INSERT INTO shipments VALUES (1,'0000-00-00 00:00:00','2021-00-00','0000-00-00'),(2,NULL,NULL,'2024-01-01')",
  ];
  const FEATURE_FLAGS = [
    'CREATE TABLE feature_flags(id INT PRIMARY KEY, enabled BIT(1), mask BIT(10), level TINYINT(1))',
    "INSERT INTO feature_flags VALUES (1,b'1',b'1000000101',5),(2,b'0',b'0',0)",
  ];

  test('zero dates are shown as they are stored', async () => {
    const { table } = await createTestTable(engine, 'shipments', SHIPMENTS);

    expect(await table.readTexts()).toEqual([
      ['1', '0000-00-00 00:00:00', '2021-00-00', '0000-00-00'],
      ['2', null, null, '2024-01-01'],
    ]);
  });

  test('IS NULL does not match a zero date', async () => {
    const { table } = await createTestTable(engine, 'shipments', SHIPMENTS);

    expect(await table.readIdPages({ filter: createFilter('sent_at', 'IS NULL') })).toEqual([[2]]);
    expect(await table.readIdPages({ filter: createFilter('packed_on', 'IS NULL') })).toEqual([[]]);
  });

  describe('a FLOAT', () => {
    const texts = ['0', '0.1', '1234567', '-48.85661', '3.1415927', '16777216', '1e30'];
    let table: TestTable;

    beforeAll(async () => {
      ({ table } = await createTestTable(engine, 'ratios', [
        'CREATE TABLE ratios(id INT PRIMARY KEY, ratio FLOAT, fixed FLOAT(7,2) DEFAULT 0.1)',
        `INSERT INTO ratios(id, ratio) VALUES ${texts.map((text, index) => `(${index}, ${text})`)}`,
      ]));
    });

    test('is shown with the digits that identify it', async () => {
      expect((await table.readTexts()).map(([, ratio]) => ratio)).toEqual(texts);
    });

    test('is found by the digits that are shown', async () => {
      expect(await table.readIdPages({ filter: createFilter('ratio', 'IN', texts.join()) })).toEqual([
        [...texts.keys()],
      ]);
    });

    test('with a fixed scale is found by its padded digits', async () => {
      expect(await table.readIdPages({ filter: createFilter('fixed', '=', '0.10') })).toEqual([[...texts.keys()]]);
    });
  });

  test('BIT and TINYINT(1) are shown as numbers', async () => {
    const { table } = await createTestTable(engine, 'feature_flags', FEATURE_FLAGS);

    expect((await table.readTexts())[0]).toEqual(['1', '1', '517', '5']);
  });

  test('a BIT column is written as a number', async () => {
    const { table, database } = await createTestTable(engine, 'feature_flags', FEATURE_FLAGS);

    await table.editCell(1, 'enabled', '1');
    await table.editCell(1, 'mask', '1023');
    await table.commitEdits();

    expect(await database.runSql('SELECT enabled + 0, mask + 0 FROM feature_flags WHERE id = 2')).toEqual([
      ['1', '1023'],
    ]);
  });
});

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('result columns with equal or numeric names keep their order and values', async () => {
    const { session } = await openTestSession(await createTestDatabase(engine));

    const result = await runStatement(session.editor, { sql: `SELECT 'left' AS code, 'right' AS code, 30 AS "1"` });

    expect(result.columns.map(({ name }) => name)).toEqual(['code', 'code', '1']);
    expect(getRowTexts(result.rows)).toEqual([['left', 'right', '30']]);
  });

  test('result columns are classified by type', async () => {
    const { session } = await createTestTable(engine, 'typed', [
      'CREATE TABLE typed(a BIGINT, b DECIMAL(6,2), c DOUBLE PRECISION, d VARCHAR(5), e DATE, f TIME, g TIMESTAMP)',
    ]);

    const { columns } = await runStatement(session.editor, { sql: 'SELECT * FROM typed' });

    const categories = columns.map(({ typeName }) => getSqlDialect(engine).getTypeCategory(typeName));
    expect(categories).toEqual(['integer', 'decimal', 'float', 'text', 'date', 'time', 'timestamp']);
  });
});

test.each([
  ['postgresql', 'SET standard_conforming_strings = off'],
  ['mysql', "SET sql_mode = 'NO_BACKSLASH_ESCAPES,ANSI'"],
  ['mariadb', "SET sql_mode = 'NO_BACKSLASH_ESCAPES,ANSI,EMPTY_STRING_IS_NULL'"],
] as const)('%s literals keep their meaning after %s', async (engine, modeSql) => {
  const { session } = await openTestSession(await createTestDatabase(engine));
  const texts = ['', "it's", 'C:\\new', "\\'; --"];
  await queryRows(session.editor, modeSql);

  const rows = await queryRows(session.editor, `SELECT ${texts.map(getSqlDialect(engine).formatLiteral).join(', ')}`);

  expect(rows).toEqual([texts]);
});

test.each([false, true])(
  'a float keeps its digits on a PostgreSQL server that rounds them (read-only: %s)',
  async (isReadOnly) => {
    const database = await createTestDatabase('postgresql');
    await database.runSql(`ALTER DATABASE ${database.database} SET extra_float_digits = 0`);
    const { session } = await openTestSession(database, { isReadOnly });

    const rows = await queryRows(session.browse, '/* sum */ (SELECT 0.1::float8 + 0.2::float8)');

    expect(rows).toEqual([['0.30000000000000004']]);
  },
);
