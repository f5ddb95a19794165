import type { Cell } from '../../../../modules/database-driver/src';
import { createTestDatabase, type TestDatabase } from '../../../servers/createTestDatabase';
import { createBytesCell, openMeteredConnection, openTestConnection } from './openTestConnection';

/** Each text is both the input and the expected output. */
const TYPED_TEXTS = [
  ['smallint', '-32768'],
  ['integer', '2147483647'],
  ['bigint', '9007199254740993'],
  ['numeric', '0.04999999999999999999'],
  ['numeric', '12345678901234567890.1234567890'],
  ['numeric', 'NaN'],
  ['real', '0.1'],
  ['double precision', '0.30000000000000004'],
  ['double precision', '-Infinity'],
  ['money', '$7.50'],
  ['boolean', 't'],
  ['text', 'a\tb\\'],
  ['character varying', ' padded '],
  ['character', 'é'],
  ['"char"', 'r'],
  ['name', 'pg_class'],
  ['bit', '1'],
  ['bit varying', '00101'],
  ['date', '0044-03-15 BC'],
  ['time without time zone', '24:00:00'],
  ['time with time zone', '02:30:00+05:30'],
  ['timestamp without time zone', '2024-03-10 02:30:00.123456'],
  ['timestamp without time zone', 'infinity'],
  ['timestamp with time zone', '2024-03-10 02:30:00.000001+00'],
  ['interval', '1 year -2 days +03:00:00.5'],
  ['json', '{"z":1,"10":2,"2":3,"ref":8123456789012345679}'],
  ['jsonb', '{"fee": 4.50, "ref": 8123456789012345679}'],
  ['jsonpath', '$."a"'],
  ['xml', '<a>1</a>'],
  ['uuid', 'a0eebc99-9c0b-4ef8-bb6d-6bb9bd380a11'],
  ['inet', '2001:db8::1'],
  ['cidr', '192.0.2.0/24'],
  ['macaddr', '08:00:2b:01:02:03'],
  ['macaddr8', '08:00:2b:01:02:03:04:05'],
  ['point', '(1.5,2)'],
  ['line', '{1,2,3}'],
  ['lseg', '[(0,0),(1,1)]'],
  ['box', '(1,1),(0,0)'],
  ['path', '[(0,0),(1,1)]'],
  ['polygon', '((0,0),(1,1),(1,0))'],
  ['circle', '<(0,0),2>'],
  ['tsvector', "'a':1"],
  ['tsquery', "'a' & 'b'"],
  ['int8range', '[1,9007199254740993)'],
  ['datemultirange', '{[2024-01-01,2024-02-01)}'],
  ['oid', '4294967295'],
  ['regclass', 'pg_class'],
  ['pg_lsn', '16/B374D848'],
  ['int2vector', '1 2'],
  ['integer[]', '{{1,NULL},{3,4}}'],
  ['bytea[]', '{"\\\\x00ff"}'],
  ['mood', 'calm'],
  ['mood[]', '{calm}'],
  ['pair', '(1,"a b")'],
];

let database: TestDatabase<'postgresql'>;

beforeAll(async () => {
  database = await createTestDatabase('postgresql');
  await database.runSql(
    "CREATE TYPE mood AS ENUM ('calm')",
    'CREATE TYPE pair AS (id int, label text)',
    'CREATE DOMAIN picture AS bytea',
    `ALTER DATABASE ${database.database} SET DateStyle = 'German'`,
  );
});

test.each(TYPED_TEXTS)('%s %s arrives exact with its type name', async (typeName, text) => {
  const { query } = await openTestConnection(database);

  const { results } = await query([{ sql: `SELECT $1::${typeName}`, parameters: [text] }]);

  expect(results).toMatchObject([{ columns: [{ typeName }], rows: [[text]] }]);
});

test("timestamptz follows the session's time zone", async () => {
  const { queryRows } = await openTestConnection(database);

  const rows = await queryRows("SET TIME ZONE 'Asia/Kolkata'", "SELECT '2024-03-10 02:30:00.000001+00'::timestamptz");

  expect(rows).toEqual([['2024-03-10 08:00:00.000001+05:30']]);
});

test.each(['hex', 'escape'])('bytea and its domains arrive as bytes with bytea_output %s', async (format) => {
  const { queryRows } = await openTestConnection(database);

  const rows = await queryRows(`SET bytea_output = ${format}`, "SELECT '\\x5c7800ff41'::bytea, ''::picture");

  expect(rows).toEqual([[createBytesCell('5c7800ff41'), createBytesCell('')]]);
});

test.each<[Cell]>([[null], [''], ["it's \\"], [createBytesCell('00ff')]])(
  'the parameter %j returns unchanged',
  async (cell) => {
    const { queryRows } = await openTestConnection(database);

    expect(await queryRows({ sql: 'SELECT $1', parameters: [cell] })).toEqual([[cell]]);
  },
);

test('text that is not valid UTF-8 arrives as bytes', async () => {
  const { queryRows } = await openTestConnection(database);

  expect(await queryRows("SET client_encoding = 'LATIN1'", 'SELECT chr(246)')).toEqual([[createBytesCell('f6')]]);
});

test('naming a user-defined type takes no round trip of its own', async () => {
  const { query, proxy } = await openMeteredConnection(database);

  await query(["SELECT 'calm'::mood"]);

  expect(proxy.getStatistics().roundTripCount).toBe(1);
});

test('a type that the connection creates gets its name', async () => {
  const { query, queryRows } = await openTestConnection(database);
  await queryRows('SELECT 1');
  await queryRows("CREATE TYPE size AS ENUM ('small')");

  const { results } = await query(["SELECT 'small'::size"]);

  expect(results).toMatchObject([{ columns: [{ typeName: 'size' }] }]);
});
