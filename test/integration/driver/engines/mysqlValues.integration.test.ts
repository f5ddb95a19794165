import type { Cell } from '../../../../modules/database-driver/src';
import { getSharedServers } from '../../../servers/getSharedServers';
import { createBytesCell, openTestConnection } from './openTestConnection';

type TypeCase = [definition: string, literal: string, typeName: string, cell: Cell];

const POINT_CELL = createBytesCell('000000000101000000000000000000f03f0000000000000040');
const SHARED_CASES: TypeCase[] = [
  ['TINYINT(1)', '5', 'tinyint', '5'],
  ['SMALLINT', '-32768', 'smallint', '-32768'],
  ['MEDIUMINT', '8388607', 'mediumint', '8388607'],
  ['INT(5) ZEROFILL', '42', 'int', '00042'],
  ['BIGINT UNSIGNED', '18446744073709551615', 'bigint', '18446744073709551615'],
  ['DECIMAL(30,10)', '12345678901234567890.123456789', 'decimal', '12345678901234567890.1234567890'],
  ['FLOAT', '0.1', 'float', '0.1'],
  ['DOUBLE', '0.30000000000000004', 'double', '0.30000000000000004'],
  ['BIT(1)', "b'0'", 'bit', '0'],
  ['BIT(8)', '49', 'bit', '49'],
  ['BIT(10)', "b'1000000101'", 'bit', '517'],
  ['BIT(64)', '18446744073709551615', 'bit', '18446744073709551615'],
  ['DATE', "'2021-00-00'", 'date', '2021-00-00'],
  ['DATETIME', "'0000-00-00 00:00:00'", 'datetime', '0000-00-00 00:00:00'],
  ['TIMESTAMP(6)', "'2024-01-10 02:30:00.000001'", 'timestamp', '2024-01-10 02:30:00.000001'],
  ['TIME', "'-838:59:59'", 'time', '-838:59:59'],
  ['YEAR', '2155', 'year', '2155'],
  ['CHAR(4) CHARACTER SET latin1', "'Köln'", 'char', 'Köln'],
  ['VARCHAR(4) COLLATE utf8mb4_bin', "'😀'", 'varchar', '😀'],
  ['TINYTEXT', "''", 'tinytext', ''],
  ['TEXT', "REPEAT('a', 251)", 'text', 'a'.repeat(251)],
  ['MEDIUMTEXT', "'a'", 'mediumtext', 'a'],
  ['LONGTEXT', "'a'", 'longtext', 'a'],
  ["ENUM('a','b')", "'b'", 'enum', 'b'],
  ["SET('a','b')", "'b,a'", 'set', 'a,b'],
  ['BINARY(3)', "'a'", 'binary', createBytesCell('610000')],
  ['VARBINARY(3)', "'abc'", 'varbinary', createBytesCell('616263')],
  ['TINYBLOB', "''", 'tinyblob', createBytesCell('')],
  ['BLOB', "x'00ff'", 'blob', createBytesCell('00ff')],
  ['MEDIUMBLOB', "x'fb'", 'mediumblob', createBytesCell('fb')],
  ['LONGBLOB', "x'fe'", 'longblob', createBytesCell('fe')],
  ['GEOMETRY', 'POINT(1, 2)', 'geometry', POINT_CELL],
  ['JSON', `'{"ref": 8123456789012345679}'`, 'json', '{"ref": 8123456789012345679}'],
];
const ENGINE_CASES: Record<'mysql' | 'mariadb', TypeCase[]> = {
  mysql: [['VECTOR(1)', "STRING_TO_VECTOR('[1]')", 'vector', createBytesCell('0000803f')]],
  mariadb: [
    ['UUID', "'a0eebc99-9c0b-4ef8-bb6d-6bb9bd380a11'", 'uuid', 'a0eebc99-9c0b-4ef8-bb6d-6bb9bd380a11'],
    ['INET6', "'2001:db8::1'", 'inet6', '2001:db8::1'],
    ['POINT', 'POINT(1, 2)', 'point', POINT_CELL],
  ],
};

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  const server = getSharedServers()[engine];

  test.each([...SHARED_CASES, ...ENGINE_CASES[engine]])(
    '%s %s arrives exact',
    async (definition, literal, typeName, cell) => {
      const { query, queryRows } = await openTestConnection(server);
      await queryRows("SET sql_mode = ''", `CREATE TEMPORARY TABLE samples (value ${definition})`);

      const { results } = await query([`INSERT INTO samples VALUES (${literal})`, 'SELECT value FROM samples']);

      expect(results[1]).toMatchObject({ columns: [{ typeName }], rows: [[cell]] });
    },
  );

  test.each([
    'SELECT MAX(mask) FROM flags',
    'SELECT MAX(mask) FROM flags GROUP BY id',
    'SELECT COALESCE(mask) FROM flags',
    'SELECT IFNULL(mask, mask) FROM flags',
    'SELECT IF(id, mask, mask) FROM flags',
    'SELECT CASE WHEN id THEN mask END FROM flags',
    'SELECT DISTINCT COALESCE(mask) FROM flags',
    'SELECT (SELECT mask FROM flags)',
    'SELECT mask FROM flags UNION SELECT NULL LIMIT 1',
    'SELECT * FROM (SELECT MAX(mask) FROM flags) derived',
    'SELECT * FROM (SELECT COALESCE(mask) FROM flags) derived',
    'SELECT FIRST_VALUE(mask) OVER () FROM flags',
  ])('%s returns the number of a BIT value', async (sql) => {
    const { queryRows } = await openTestConnection(server);
    await queryRows('CREATE TEMPORARY TABLE flags (id INT, mask BIT(10))', 'INSERT INTO flags VALUES (1, 49)');

    expect(await queryRows(sql)).toEqual([['49']]);
  });

  test('a BIT expression that could be digits or bits arrives as bytes', async () => {
    const { queryRows } = await openTestConnection(server);
    await queryRows('CREATE TEMPORARY TABLE flags (mask BIT(8))', 'INSERT INTO flags VALUES (1)');

    expect(await queryRows('SELECT COALESCE(mask) FROM flags')).toEqual([[createBytesCell('31')]]);
  });

  test('text that is not valid UTF-8 arrives as bytes', async () => {
    const { queryRows } = await openTestConnection(server);

    expect(await queryRows('SET character_set_results = latin1', "SELECT 'ö'")).toEqual([[createBytesCell('f6')]]);
  });

  test('a row that spans two packets arrives whole', async () => {
    const { queryRows } = await openTestConnection(server);

    const rows = await queryRows("SELECT REPEAT('a', 9000000), REPEAT('b', 9000000), 'end'");

    expect(rows.flat().map((cell) => String(cell).length)).toEqual([9_000_000, 9_000_000, 3]);
  });
});
