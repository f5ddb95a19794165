import { setTimeout } from 'node:timers/promises';
import { runCommand } from '../../../src/engines/mongodb/MongodbExecutor';
import type { DatabaseSession } from '../../../src/sessions/DatabaseSession';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SERVER_ENGINES, type ServerEngine } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import type { TestProxy } from '../../servers/startProxy';
import { registerCleanup } from '../../setup/registerCleanup';
import { openTestSession, type TestSessionOptions } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { ROUTES } from '../../setup/sessions/routes';
import { waitForStatus } from '../../setup/sessions/waitForStatus';
import { waitUntil } from '../../setup/waitUntil';
import { createConcurrentSetup } from './setup/createConcurrentSetup';
import { openLedger } from './setup/openLedger';

/** Longer than the 24 s of silence after which the driver gives up a server. */
const SILENCE_SECONDS = 26;
const WAIT_TIMEOUT_MS = 60_000;

const addSetupTask = createConcurrentSetup();

const runMysqlSleep = ({ editor }: DatabaseSession) => queryRows(editor, `SELECT SLEEP(${SILENCE_SECONDS})`);

const LONG_QUERIES: Record<ServerEngine, (session: DatabaseSession) => Promise<unknown>> = {
  postgresql: ({ editor }) => queryRows(editor, `SELECT pg_sleep(${SILENCE_SECONDS})`),
  mysql: runMysqlSleep,
  mariadb: runMysqlSleep,
  mongodb: ({ editor, state }) =>
    runCommand(
      { executor: editor, name: state.getState().database },
      { find: 'ledger', filter: { $where: `sleep(${SILENCE_SECONDS * 1000})` } },
    ),
  redis: ({ editor }) =>
    editor.runRedisCommands([
      ['CLIENT', 'PAUSE', String(SILENCE_SECONDS * 1000), 'WRITE'],
      ['SET', 'delayed', '1'],
    ]),
};

function waitForProbe(proxy: TestProxy): Promise<void> {
  proxy.clearStatistics();
  return waitUntil(() => proxy.getStatistics().connectionCount > 0, WAIT_TIMEOUT_MS);
}

describe.each(SERVER_ENGINES)('%s', (engine) => {
  const getStateAfterLongQuery = addSetupTask(async () => {
    const { session } = (await openLedger(engine)).app;
    await LONG_QUERIES[engine](session);
    return session.state.getState();
  });
  const getStateAfterIdleDrop = addSetupTask(async () => {
    const { app, proxy } = await openLedger(engine);
    proxy.dropTraffic();
    await waitForStatus(app.session, 'offline', WAIT_TIMEOUT_MS);
    return app.session.state.getState();
  });

  test('a long query is not taken for a lost connection', async () => {
    expect(await getStateAfterLongQuery()).toMatchObject({ status: 'connected' });
  });

  test('a silent drop is noticed without a request', async () => {
    expect(await getStateAfterIdleDrop()).toMatchObject({ error: { code: 'connectionLost' } });
  });
});

const getStateAfterIdleTransaction = addSetupTask(async () => {
  const { session } = (await openLedger('postgresql')).app;
  await session.editor.query([{ sql: 'BEGIN' }, { sql: "SET idle_in_transaction_session_timeout = '15s'" }]);
  await waitForStatus(session, 'offline', WAIT_TIMEOUT_MS);
  return session.state.getState();
});

test('watching a connection does not defeat the server’s idle-transaction timeout', async () => {
  expect(await getStateAfterIdleTransaction()).toMatchObject({ error: { engineCode: '25P03' } });
});

const getExecRepliesAfterProbe = addSetupTask(async () => {
  const { app, proxy } = await openLedger('redis');
  await app.session.editor.runRedisCommands([['MULTI'], ['LLEN', 'ledger']]);
  await waitForProbe(proxy);
  return app.session.editor.runRedisCommands([['EXEC']]);
});

test('watching a connection adds no command to an open MULTI', async () => {
  expect(await getExecRepliesAfterProbe()).toEqual([[{ integer: '1' }]]);
});

const getRowCountAfterProbe = addSetupTask(async () => {
  const { app, proxy } = await openLedger('mysql');
  await queryRows(app.session.editor, "UPDATE ledger SET entry = 'new'");
  await waitForProbe(proxy);
  return queryRows(app.session.editor, 'SELECT ROW_COUNT()');
});

test('watching a connection does not reset ROW_COUNT()', async () => {
  expect(await getRowCountAfterProbe()).toEqual([['1']]);
});

/** Pauses at the first chunk of a result that is larger than the socket buffers and the SSH window. */
async function countRowsWithPause(options: TestSessionOptions): Promise<number> {
  const { session } = await openTestSession(getSharedServers().postgresql, options);
  let rowCount = 0;
  await session.browse.query([{ sql: "SELECT repeat('x', 10000) FROM generate_series(1, 1000)" }], {
    async onRows({ rows }) {
      if (rowCount === 0) await setTimeout(SILENCE_SECONDS * 1000);
      rowCount += rows.length;
    },
  });
  return rowCount;
}

describe.each(ROUTES)('connected %s', (_route, getOptions) => {
  const getRowCount = addSetupTask(() => countRowsWithPause(getOptions(getSharedServers().postgresql)));

  test('a paused consumer receives every row', async () => {
    expect(await getRowCount()).toBe(1000);
  });
});

const getRowsAtConnectionLimit = addSetupTask(async () => {
  const database = await createTestDatabase('mysql');
  const username = database.database;
  await database.runSql(`CREATE USER ${username} IDENTIFIED BY '${database.password}' WITH MAX_USER_CONNECTIONS 2`);
  registerCleanup(() => database.runSql(`DROP USER ${username}`));
  const { session } = await openTestSession(database, { username, database: '' });
  return runMysqlSleep(session);
});

test('a long query completes when the account may open no further connection', async () => {
  expect(await getRowsAtConnectionLimit()).toEqual([['0']]);
});
