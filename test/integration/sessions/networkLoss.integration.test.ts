import { commitTransaction } from '../../../src/sessions/commitTransaction';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SERVER_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { startProxy } from '../../servers/startProxy';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { waitForStatus } from '../../setup/sessions/waitForStatus';
import { waitUntil } from '../../setup/waitUntil';

async function beginInsert(engine: (typeof SQL_SERVER_ENGINES)[number]) {
  const database = await createTestDatabase(engine);
  await database.runSql('CREATE TABLE ledger(id INT)');
  const proxy = await startProxy(database);
  const { session, services } = await openTestSession(database, { port: proxy.port });
  await session.editor.query([{ sql: 'BEGIN' }, { sql: 'INSERT INTO ledger VALUES (1)' }]);
  return { session, services, proxy, listIds: () => database.runSql('SELECT id FROM ledger') };
}

describe.each(SQL_SERVER_ENGINES)('%s in a transaction', (engine) => {
  test('a connection lost before COMMIT is reported as a rollback, also after a reconnect', async () => {
    const { session, proxy } = await beginInsert(engine);
    proxy.resetConnections();
    await session.reconnect();

    expect(await commitTransaction(session.editor)).toMatchObject({ outcome: 'rolledBack' });
  });

  test('the next statement of a lost transaction is not committed on its own', async () => {
    const { session, proxy, listIds } = await beginInsert(engine);
    proxy.resetConnections();
    await session.reconnect();

    const insert = queryRows(session.editor, 'INSERT INTO ledger VALUES (2)');

    await expect(insert).rejects.toMatchObject({ code: 'transactionLost' });
    expect(await listIds()).toEqual([]);
  });

  test('returning to the foreground keeps a live transaction', async () => {
    const { session, services, listIds } = await beginInsert(engine);

    services.lifecycle.emitAppStatus('active');
    await commitTransaction(session.editor);

    expect(await listIds()).toEqual([['1']]);
  });
});

test('COMMIT of a failed PostgreSQL transaction is reported as a rollback', async () => {
  const { session } = await beginInsert('postgresql');
  await session.editor.query([{ sql: 'SELECT 1/0' }]);

  expect(await commitTransaction(session.editor)).toEqual({ outcome: 'rolledBack', error: null });
});

test('a statement that is cancelled during a reconnect does not dismiss the lost transaction', async () => {
  const { session, proxy } = await beginInsert('postgresql');
  const controller = new AbortController();
  proxy.resetConnections();
  proxy.setRequestTrigger({ pattern: /user/, shouldDeliver: true, action: () => controller.abort() });

  await Promise.allSettled([
    session.reconnect(),
    session.editor.query([{ sql: 'SELECT 1' }], { signal: controller.signal }),
  ]);

  await expect(queryRows(session.editor, 'INSERT INTO ledger VALUES (2)')).rejects.toMatchObject({
    code: 'transactionLost',
  });
});

test('a write whose connection is lost is not sent again after a reconnect', async () => {
  const { session, proxy, listIds } = await beginInsert('postgresql');
  proxy.setRequestTrigger({ pattern: /VALUES \(2\)/, shouldDeliver: false, action: proxy.resetConnections });

  const insert = queryRows(session.browse, 'INSERT INTO ledger VALUES (2)');

  await expect(insert).rejects.toMatchObject({ code: 'connectionLost' });
  await session.reconnect();
  expect(await listIds()).toEqual([]);
});

test('losing the network fails a running query and goes offline', async () => {
  const { session, services, proxy } = await beginInsert('postgresql');
  const query = queryRows(session.browse, 'SELECT pg_sleep(60)');
  await waitUntil(() => proxy.getSentBytes().includes('pg_sleep'));

  services.lifecycle.emitNetworkChange({ isConnected: false });

  await expect(query).rejects.toMatchObject({ code: 'connectionLost' });
  expect(session.state.getState().status).toBe('offline');
});

test('a failed Reconnect stays offline with its cause', async () => {
  const { session, proxy } = await beginInsert('postgresql');
  await proxy.stopListening();

  await session.reconnect();

  expect(session.state.getState()).toMatchObject({ status: 'offline', error: { code: 'connectionRefused' } });
});

test('a network change during a failing Reconnect leads to another attempt', async () => {
  const { session, services, proxy } = await beginInsert('postgresql');
  proxy.resetConnections();
  await waitForStatus(session, 'offline');
  proxy.setRequestTrigger({ pattern: /user/, shouldDeliver: false, action: proxy.resetConnections });
  const failingAttempt = session.reconnect();

  services.lifecycle.emitNetworkChange({ isConnected: true });

  await failingAttempt;
  expect(await queryRows(session.browse, 'SELECT 5')).toEqual([['5']]);
});

async function openThroughProxiedTunnel(engine: (typeof SERVER_ENGINES)[number]) {
  const servers = getSharedServers();
  const proxy = await startProxy(servers.openssh);
  return { proxy, ...(await openTestSession(servers[engine], { tunnel: { ...servers.openssh, port: proxy.port } })) };
}

test.each(SERVER_ENGINES)('a network change reconnects %s with one new SSH connection', async (engine) => {
  const { session, services, proxy } = await openThroughProxiedTunnel(engine);
  proxy.resetConnections();
  await waitForStatus(session, 'offline');
  proxy.clearStatistics();

  services.lifecycle.emitNetworkChange({ isConnected: true });

  await waitForStatus(session, 'connected');
  expect(proxy.getStatistics().connectionCount).toBe(1);
});

test('returning to the foreground replaces a tunnel that was dropped silently', async () => {
  const { session, services, proxy } = await openThroughProxiedTunnel('postgresql');
  proxy.dropTraffic();
  await proxy.resume();

  services.lifecycle.emitAppStatus('active');

  expect(await queryRows(session.editor, 'SELECT 5')).toEqual([['5']]);
});

test('closing a session closes its tunnel', async () => {
  const { session, proxy } = await openThroughProxiedTunnel('postgresql');

  await session.close();

  await expect(waitUntil(() => proxy.getOpenConnectionCount() === 0)).resolves.toBeUndefined();
});

test('Cancel stops a query on the server through a tunnel and keeps the connection', async () => {
  const database = await createTestDatabase('postgresql');
  const { session } = await openTestSession(database, { tunnel: getSharedServers().openssh });
  const processIdRows = await queryRows(session.editor, 'SELECT pg_backend_pid()');
  const query = queryRows(session.editor, 'SELECT pg_sleep(120)');
  const sleepingSql = `SELECT 1 FROM pg_stat_activity WHERE pid = ${processIdRows} AND wait_event = 'PgSleep'`;
  await waitUntil(async () => (await database.runSql(sleepingSql)).length === 1);

  session.editor.cancel();

  await expect(query).rejects.toMatchObject({ engineCode: '57014' });
  expect(await queryRows(session.editor, 'SELECT pg_backend_pid()')).toEqual(processIdRows);
});
