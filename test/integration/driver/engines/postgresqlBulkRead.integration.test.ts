import fc from 'fast-check';
import { getSharedServers } from '../../../servers/getSharedServers';
import { startPgbouncer } from '../../../servers/startPgbouncer';
import { openMeteredConnection, openTestConnection } from './openTestConnection';

const server = getSharedServers().postgresql;

test.each([
  ['no rows', 'SELECT 1 WHERE false'],
  ['no columns', 'SELECT FROM generate_series(1, 2)'],
  ['one empty text', "SELECT ''"],
  ['nested values', String.raw`SELECT ARRAY['a"b', NULL, 'c\d'], '{"a":"\n"}'::json, ROW(1, NULL)`],
  ['an unknown column', 'SELECT missing'],
  ['an error among its rows', 'SELECT 1 / n FROM generate_series(-2, 2) n'],
])('a bulk read with %s has the outcome of a plain one', async (_, sql) => {
  const { query } = await openTestConnection(server);

  expect(await query([{ sql, isBulkRead: true }])).toEqual(await query([sql]));
});

test.each(['hex', 'escape'])('a bulk read returns any text and bytes with bytea_output = %s', async (byteaOutput) => {
  const { queryRows } = await openTestConnection(server);
  await queryRows(`SET bytea_output = ${byteaOutput}`);
  const anyText = fc.string({ unit: fc.constantFrom(...'\\\b\t\n\v\f\r\u0001 .Nnx7東', '\\N') });

  const property = fc.asyncProperty(anyText, fc.uint8Array(), async (text, bytes) => {
    const [textBase64, base64] = [Buffer.from(text), Buffer.from(bytes)].map((buffer) => buffer.toString('base64'));
    const sql = `SELECT convert_from(decode('${textBase64}', 'base64'), 'UTF8'), NULL, decode('${base64}', 'base64')`;

    expect(await queryRows({ sql, isBulkRead: true })).toEqual([[text, null, { bytes: base64 }]]);
  });

  await fc.assert(property, { seed: 9, numRuns: 200 });
});

test.each([2, 20_000])(
  'a bulk read of %d rows is answered as the first request through PgBouncer',
  async (rowCount) => {
    const { query } = await openTestConnection(await startPgbouncer(server));
    const sql = `SELECT generate_series(1, ${rowCount})`;

    const { results } = await query([{ sql, isBulkRead: true }, "SELECT 'next'"]);

    expect(results).toMatchObject([{ rows: { length: rowCount } }, { rows: [['next']] }]);
  },
);

test('a bulk read takes one byte to separate two values', async () => {
  const { queryRows, proxy } = await openMeteredConnection(server);

  await queryRows({ sql: 'SELECT 1, 2, 3, 4, 5 FROM generate_series(1, 10000)', isBulkRead: true });

  // Each row has 15 bytes, against 32 in a plain read.
  expect(proxy.getStatistics().receivedByteCount).toBeLessThan(200_000);
});
