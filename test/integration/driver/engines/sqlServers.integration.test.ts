import { setTimeout } from 'node:timers/promises';
import { createTestDatabase, type TestDatabase } from '../../../servers/createTestDatabase';
import { SQL_SERVER_ENGINES, type SqlServerEngine } from '../../../servers/engines';
import { getSharedServers } from '../../../servers/getSharedServers';
import { waitUntil } from '../../../setup/waitUntil';
import { openMeteredConnection, openTestConnection, openTunneledConnection } from './openTestConnection';
import { buildRowsQuery } from './sqlFixtures';

const MYSQL_STATEMENTS = {
  sleep: 'SELECT SLEEP(120)',
  listSleepers: "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND state = 'User sleep'",
  getSessionId: 'SELECT CONNECTION_ID()',
  buildTermination: (id: unknown) => `KILL ${id}`,
};
const STATEMENTS = {
  mysql: MYSQL_STATEMENTS,
  mariadb: MYSQL_STATEMENTS,
  postgresql: {
    sleep: 'SELECT pg_sleep(120)',
    listSleepers: "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
    getSessionId: 'SELECT pg_backend_pid()',
    buildTermination: (id: unknown) => `SELECT pg_terminate_backend(${id})`,
  },
};
const OVERSIZED_ROW_QUERY = `SELECT ${Array(5).fill("REPEAT(REPEAT('x', 1000), 14000)").join(', ')}`;

describe.each(SQL_SERVER_ENGINES)('%s', (engine) => {
  const statements = STATEMENTS[engine];
  const { [engine]: server, certificate } = getSharedServers();

  test('the first batch takes one round trip', async () => {
    const { query, proxy } = await openMeteredConnection(server);

    await query(['SELECT 1', 'SELECT * FROM customers', 'SELECT 3'], { rowLimit: 10 });

    expect(proxy.getStatistics().roundTripCount).toBe(1);
  });

  test('a batch that continues after errors takes one round trip', async () => {
    const { query, proxy } = await openMeteredConnection(server);

    await query(['SELECT missing', 'SELECT missing', 'SELECT 3'], { shouldContinueOnError: true });

    expect(proxy.getStatistics().roundTripCount).toBe(1);
  });

  test('the server sends no rows past rowLimit', async () => {
    const { query, proxy } = await openMeteredConnection(server);

    await query([buildRowsQuery(6)], { rowLimit: 100 });

    expect(proxy.getStatistics().receivedByteCount).toBeLessThan(5000);
  });

  test('rowLimit stops a query with a larger LIMIT of its own', async () => {
    const { query } = await openTestConnection(server);

    const outcome = await query([`${buildRowsQuery(10)} LIMIT 9000000000`], { rowLimit: 1 });

    expect(outcome).toMatchObject({ results: [{ rows: [['0123456789']], isTruncated: true }], errors: [] });
  });

  test('a stalled consumer stalls the server', async () => {
    const { query, proxy } = await openMeteredConnection(server);
    async function waitUntilTrafficStops(): Promise<void> {
      await waitUntil(async () => {
        proxy.clearStatistics();
        await setTimeout(200);
        return proxy.getStatistics().receivedByteCount === 0;
      });
      throw new Error('traffic stopped');
    }

    const outcome = query([buildRowsQuery(10, "REPEAT('x', 1000)")], { onRows: waitUntilTrafficStops });

    await expect(outcome).rejects.toThrow('traffic stopped');
  });

  test.each([false, true])(
    'sends and receives 20 MB in one batch with shouldContinueOnError %s',
    async (shouldContinueOnError) => {
      const { query } = await openTestConnection(server);
      const batch = Array<string>(20).fill(`SELECT '${'x'.repeat(1_000_000)}' AS value`);

      const outcome = await query(batch, { shouldContinueOnError, byteLimit: 0 });

      expect(outcome).toMatchObject({ results: { length: 20 }, errors: [] });
    },
  );

  test('a row above the size limit truncates a result that has a byteLimit', async () => {
    const { query } = await openTestConnection(server);

    const { results } = await query([OVERSIZED_ROW_QUERY, "SELECT 'next'"], { byteLimit: 1000 });

    expect(results).toMatchObject([{ rows: [], isTruncated: true }, { rows: [['next']] }]);
  });

  test('a row above the size limit fails a request that has no byteLimit', async () => {
    const { query } = await openTestConnection(server);

    await expect(query([OVERSIZED_ROW_QUERY])).rejects.toMatchObject({ code: 'replyTooLarge' });
  });

  test.each([
    ['directly', openTestConnection, {}],
    ['over TLS', openTestConnection, { tls: { mode: 'require', caCertificate: certificate.caPem } }],
    ['through a tunnel', openTunneledConnection, {}],
  ] as const)('cancel stops the query on the server %s', async (_route, openConnection, options) => {
    const database: TestDatabase<SqlServerEngine> = await createTestDatabase(engine);
    const { query, driver, connectionId } = await openConnection(database, options);
    const outcome = query([statements.sleep]);
    await waitUntil(async () => (await database.runSql(statements.listSleepers)).length > 0);

    driver.cancel(connectionId);

    expect(await outcome).toMatchObject({ results: [], errors: [{ code: 'cancelled' }] });
    expect(await database.runSql(statements.listSleepers)).toEqual([]);
  });

  test('reports an idle connection that the server ends', async () => {
    const { queryRows, connectionLoss } = await openTestConnection(server);
    const [sessionId] = (await queryRows(statements.getSessionId)).flat();

    await (await openTestConnection(server)).queryRows(statements.buildTermination(sessionId));

    expect(await connectionLoss).toMatchObject({ code: 'connectionLost' });
  });

  test('a statement that ends its own session loses the connection', async () => {
    const { query, queryRows } = await openTestConnection(server);
    const [sessionId] = (await queryRows(statements.getSessionId)).flat();

    await expect(query([statements.buildTermination(sessionId)])).rejects.toMatchObject({ code: 'connectionLost' });
  });

  test("an unknown database is reported with the server's message", async () => {
    await expect(openTestConnection(server, { database: 'missing' })).rejects.toMatchObject({
      code: 'server',
      message: expect.stringContaining('missing'),
    });
  });
});
