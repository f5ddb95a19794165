import fc from 'fast-check';
import { SQL_ENGINES } from '../../servers/engines';
import { setUpTransfer } from '../../setup/transfer/setUpTransfer';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 8 };
/** MySQL prints only six digits of a FLOAT, so it is also read as a double. */
const SELECT_SAMPLES = 'SELECT *, weight + 0e0 FROM samples ORDER BY id';

const MYSQL_SYNTAX = {
  binaryType: 'BLOB',
  floatType: 'FLOAT',
  timestampType: 'DATETIME(3)',
  formatBytes: (hex: string) => `X'${hex}'`,
  formatText: (hex: string) => `_utf8mb4 X'${hex}'`,
};
/** The rows are seeded in hexadecimal, so that the seed does not depend on the quoting under test. */
const SEED_SYNTAX = {
  mysql: MYSQL_SYNTAX,
  mariadb: MYSQL_SYNTAX,
  sqlite: { ...MYSQL_SYNTAX, formatText: (hex: string) => `CAST(X'${hex}' AS TEXT)` },
  postgresql: {
    binaryType: 'bytea',
    floatType: 'real',
    timestampType: 'timestamptz',
    formatBytes: (hex: string) => `decode('${hex}', 'hex')`,
    formatText: (hex: string) => `convert_from(decode('${hex}', 'hex'), 'UTF8')`,
  },
};

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...',;"\'\\\r\n\t =\uFEFF', 'NULL', '\\N', '\\.'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  ),
});
const isoTimestamp = fc
  .date({ min: new Date('1000-01-02Z'), max: new Date('9999-12-30Z'), noInvalidDate: true })
  .map((date) => date.toISOString());

describe.each(SQL_ENGINES)('%s', (engine) => {
  const syntax = SEED_SYNTAX[engine];
  const literals = [
    text.map((value) => syntax.formatText(Buffer.from(value).toString('hex'))),
    fc.uint8Array().map((bytes) => syntax.formatBytes(Buffer.from(bytes).toString('hex'))),
    fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n).map(String),
    fc.tuple(fc.integer(), fc.nat(9999)).map((parts) => parts.join('.')),
    fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value.toExponential()),
    fc.float({ noNaN: true, noDefaultInfinity: true }).map((value) => value.toExponential()),
    fc.boolean().map(String),
    isoTimestamp.map((value) => `'${value.slice(0, 10)}'`),
    isoTimestamp.map((value) => `'${value.slice(0, -1)}'`),
  ];
  const literalRows = fc.array(fc.tuple(...literals.map((literal) => fc.option(literal, { nil: 'NULL' }))), {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  });

  async function assertRoundTrip(reloadTable: (client: Awaited<ReturnType<typeof setUpTransfer>>) => Promise<void>) {
    const client = await setUpTransfer(
      engine,
      `CREATE TABLE samples(id INT PRIMARY KEY, body TEXT, data ${syntax.binaryType}, total BIGINT, price DECIMAL(14,4),
        ratio DOUBLE PRECISION, weight ${syntax.floatType}, flag BOOLEAN, day DATE, instant ${syntax.timestampType})`,
    );
    const property = fc.asyncProperty(literalRows, async (rows) => {
      await client.runSql(
        'DELETE FROM samples',
        `INSERT INTO samples VALUES ${rows.map((row, id) => `(${id}, ${row.join()})`).join()}`,
      );
      const expected = await client.runSql(SELECT_SAMPLES);

      await reloadTable(client);

      expect(await client.runSql(SELECT_SAMPLES)).toEqual(expected);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, endOnFailure: true, includeErrorInReport: true });
  }

  test('any rows exported as CSV import as the same rows', () =>
    assertRoundTrip(async ({ exportTable, importCsv, runSql }) => {
      const csv = await exportTable('samples', 'csv', { formulaHandling: 'keep' });
      await runSql('DELETE FROM samples');
      expect(await importCsv('samples', csv)).toMatchObject({ failures: [], error: null });
    }));

  test('any rows exported as SQL restore as the same rows', () =>
    assertRoundTrip(async ({ exportTable, runSql }) => {
      const statements = (await exportTable('samples', 'sql')).split(/^(?=INSERT INTO |SET sql_mode)/m);
      await runSql('BEGIN', 'DELETE FROM samples', ...statements, 'COMMIT');
    }));
});
