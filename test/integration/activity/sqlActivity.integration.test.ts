import type { SqlExecutor } from '../../../src/engines/sql/SqlExecutor';
import { loadActivity, loadDatabaseSize } from '../../../src/features/activity/activityRequests';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { SQL_SERVER_ENGINES, type SqlServerEngine } from '../../servers/engines';
import { startProxy } from '../../servers/startProxy';
import { connectSqlClient, startLockWait, WAITING_SQL } from '../../setup/activity/startLockWait';
import { prepareStop, waitForOperation, waitForStopAction } from '../../setup/activity/waitForOperation';
import { registerCleanup } from '../../setup/registerCleanup';
import { openTestSession, type TestSessionOptions } from '../../setup/sessions/openTestSession';

async function openBlockedDatabase(engine: SqlServerEngine, options?: TestSessionOptions) {
  const database = await createTestDatabase(engine);
  const lockWait = await startLockWait(database);
  const { session } = await openTestSession(database, options);
  const waitUntilBlocked = (waiterId: string) =>
    waitForOperation(session, ({ id, blockerIds }) => id === waiterId && blockerIds.length > 0);
  const waitingOperation = await waitUntilBlocked(lockWait.waiter.id);
  return { ...lockWait, database, session, waitingOperation, waitUntilBlocked };
}

/** Cancels the blocked update, and then starts it again on the same connection. */
async function cancelAndRepeatUpdate(engine: SqlServerEngine) {
  const { session, waiter, waitingUpdate, waitUntilBlocked } = await openBlockedDatabase(engine);
  const cancel = await prepareStop(session, 'cancel', ({ id }) => id === waiter.id);
  await Promise.all([cancel(), waitingUpdate]);
  void waiter.trySql(WAITING_SQL);
  return { cancel, waitingUpdate, nextOperation: await waitUntilBlocked(waiter.id) };
}

/** Creates an account named after the database, and opens a session with it after `grantSqlList` has run. */
async function openAsNewUser(database: TestDatabase<SqlServerEngine>, ...grantSqlList: string[]) {
  const { engine, database: username, password } = database;
  await database.runSql(
    engine === 'postgresql'
      ? `CREATE USER ${username} PASSWORD '${password}'`
      : `CREATE USER ${username} IDENTIFIED BY '${password}'; GRANT SELECT ON ${username}.* TO ${username}`,
    ...grantSqlList,
  );
  registerCleanup(() => database.runSql(`DROP USER ${username}`));
  return (await openTestSession(database, { username })).session;
}

describe.each(SQL_SERVER_ENGINES)('%s', (engine) => {
  test('reports its uptime and connections', async () => {
    const { session } = await openTestSession(await createTestDatabase(engine));

    expect(await loadActivity(session)).toMatchObject({
      uptimeMs: expect.any(Number),
      connections: { used: expect.any(Number), limit: 300 },
      missingPrivileges: [],
    });
  });

  test('reports the size of the database on a read-only profile', async () => {
    const database = await createTestDatabase(engine);
    await database.runSql('CREATE TABLE accounts(id INT)');
    const { session } = await openTestSession(database, { isReadOnly: true });

    expect(await loadDatabaseSize(session)).toBeGreaterThanOrEqual(16_384);
  });

  test('terminating the blocker lets the blocked statement finish', async () => {
    const { session, waitingOperation, waitingUpdate } = await openBlockedDatabase(engine);
    const terminate = await prepareStop(session, 'terminate', ({ id }) => id === waitingOperation.blockerIds[0]);

    expect(await terminate()).toBe(true);
    expect(await waitingUpdate).toBe('succeeded');
  });

  describe('after Cancel', () => {
    let cancelled: Awaited<ReturnType<typeof cancelAndRepeatUpdate>>;

    beforeAll(async () => {
      cancelled = await cancelAndRepeatUpdate(engine);
    });

    test('the statement has failed', async () => {
      expect(await cancelled.waitingUpdate).toBe('failed');
    });

    test('the connection runs its next statement', () => {
      expect(cancelled.nextOperation).toMatchObject({ text: WAITING_SQL });
    });

    test('a second Cancel spares that statement, although it has the same text', async () => {
      expect(await cancelled.cancel()).toBe(false);
    });
  });

  test('Terminate spares a connection that has begun another transaction', async () => {
    const { session, blocker } = await openBlockedDatabase(engine);
    const terminate = await prepareStop(session, 'terminate', ({ id }) => id === blocker.id);
    await blocker.runSql('COMMIT', 'BEGIN', 'UPDATE accounts SET balance = 1 WHERE id = 1');

    expect(await terminate()).toBe(false);
  });

  test('a read-only profile sees who blocks whom', async () => {
    const { blocker, waitingOperation } = await openBlockedDatabase(engine, { isReadOnly: true });

    expect(waitingOperation).toMatchObject({ state: 'waiting', text: WAITING_SQL, blockerIds: [blocker.id] });
  });

  test('an ordinary account is told that other users are hidden', async () => {
    const session = await openAsNewUser(await createTestDatabase(engine));

    expect((await loadActivity(session)).missingPrivileges).toMatchObject([{ part: 'otherUsers' }]);
  });
});

// MySQL shares this code with MariaDB, and offers its actions only after three seconds.
describe.each(['postgresql', 'mariadb'] as const)('%s', (engine) => {
  test.each(['cancel', 'terminate'] as const)('%s checks and stops in one round trip', async (action) => {
    const database = await createTestDatabase(engine);
    const { waiter } = await startLockWait(database);
    const proxy = await startProxy(database, { roundTripMs: 50 });
    const { session } = await openTestSession(database, { port: proxy.port });
    const stop = await prepareStop(session, action, ({ id, state }) => id === waiter.id && state === 'waiting');
    proxy.clearStatistics();

    expect(await stop()).toBe(true);
    expect(proxy.getStatistics().roundTripCount).toBe(1);
  });
});

test('on MariaDB, Cancel spares a statement that begins between the check and the KILL', async () => {
  const { database, session, waiter, waitingUpdate, waitUntilBlocked } = await openBlockedDatabase('mariadb');
  const cancel = await waitForStopAction(session, 'cancel', ({ id }) => id === waiter.id);
  const query: SqlExecutor['query'] = async (statements) => {
    await session.editor.query(statements.slice(0, -1));
    await Promise.all([database.runSql(`KILL QUERY ${waiter.id}`), waitingUpdate]);
    void waiter.trySql(WAITING_SQL);
    await waitUntilBlocked(waiter.id);
    return session.editor.query(statements.slice(-1));
  };

  expect(await cancel({ ...session.editor, query })).toBe(false);
});

test.each(['postgresql', 'mariadb'] as const)('a read-only %s profile cannot terminate', async (engine) => {
  const { session, blocker } = await openBlockedDatabase(engine, { isReadOnly: true });
  const terminate = await prepareStop(session, 'terminate', ({ id }) => id === blocker.id);

  await expect(terminate()).rejects.toMatchObject({ code: 'readOnlyProfile' });
});

test.each(['postgresql', 'mysql'] as const)(
  '%s names the pending ALTER TABLE that blocks the app’s own table page',
  async (engine) => {
    const { database, session, waitUntilBlocked } = await openBlockedDatabase(engine);
    const migration = await connectSqlClient(database);
    void migration.trySql('ALTER TABLE accounts ADD note TEXT');
    await waitUntilBlocked(migration.id);

    void Promise.allSettled([session.browse.query([{ sql: 'SELECT balance FROM accounts' }])]);

    const read = await waitForOperation(
      session,
      ({ text, blockerIds }) => text?.startsWith('SELECT balance') && blockerIds[0],
    );
    expect(read.blockerIds).toEqual([migration.id]);
  },
);

test('Terminate reaches a transaction that has moved on to its next statement', async () => {
  const { session, blocker } = await openBlockedDatabase('postgresql');
  const terminate = await prepareStop(session, 'terminate', ({ id }) => id === blocker.id);
  await blocker.runSql('SELECT 1');

  expect(await terminate()).toBe(true);
});

test('a MySQL account without the performance schema is told that blockers are hidden', async () => {
  const database = await createTestDatabase('mysql');
  const session = await openAsNewUser(database, `GRANT PROCESS ON *.* TO ${database.database}`);

  expect((await loadActivity(session)).missingPrivileges).toMatchObject([{ part: 'blockers' }]);
});

test('an account that may only watch gets the server’s refusal to terminate', async () => {
  const { database, blocker } = await openBlockedDatabase('postgresql');
  const session = await openAsNewUser(database, `GRANT pg_read_all_stats TO ${database.database}`);
  const terminate = await prepareStop(session, 'terminate', ({ id }) => id === blocker.id);

  await expect(terminate()).rejects.toMatchObject({ engineCode: '42501' });
});

test('activity loads when the server accepts no further connection', async () => {
  const database = await createTestDatabase('postgresql');
  const session = await openAsNewUser(database, `ALTER USER ${database.database} CONNECTION LIMIT 2`);

  expect((await loadActivity(session)).connections?.limit).toBe(300);
});
