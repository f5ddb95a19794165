import { loadActivity } from '../../../src/features/activity/activityRequests';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { prepareStop } from '../../setup/activity/waitForOperation';
import { registerCleanup } from '../../setup/registerCleanup';
import { openTestSession } from '../../setup/sessions/openTestSession';

async function startSlowQuery() {
  const login = await createTestDatabase('mongodb');
  const { session } = await openTestSession(login);
  const samples = login.admin.collection('samples');
  await samples.insertOne({});
  const queryResult = samples.findOne({ $where: 'sleep(60000)' }).catch((error: unknown) => error);
  const cancel = await prepareStop(session, 'cancel', ({ database }) => database === login.database);
  return { queryResult, cancel };
}

test('a read-only profile sees the uptime, connections and memory', async () => {
  const { session } = await openTestSession(await createTestDatabase('mongodb'), { isReadOnly: true });

  expect(await loadActivity(session)).toMatchObject({
    uptimeMs: expect.any(Number),
    connections: { used: expect.any(Number) },
    memory: { used: expect.any(Number) },
    missingPrivileges: [],
  });
});

test('neither the drivers’ monitors nor the request for the list are listed', async () => {
  const { session } = await openTestSession(await createTestDatabase('mongodb'));

  const { operations } = await loadActivity(session);

  expect(operations.filter(({ text }) => /hello|ismaster|currentOp/i.test(text ?? ''))).toEqual([]);
});

test('Cancel interrupts the operation', async () => {
  const { queryResult, cancel } = await startSlowQuery();

  expect(await cancel()).toBe(true);
  expect(await queryResult).toMatchObject({ codeName: 'Interrupted' });
});

test('Cancel reports an operation that has already ended', async () => {
  const { queryResult, cancel } = await startSlowQuery();
  await Promise.all([cancel(), queryResult]);

  expect(await cancel()).toBe(false);
});

test('a reader is told that statistics and other users are hidden', async () => {
  const login = await createTestDatabase('mongodb');
  await login.admin.command({ createUser: 'reader', pwd: login.password, roles: ['read'] });
  registerCleanup(() => login.admin.removeUser('reader'));
  const { session } = await openTestSession(login, { username: 'reader', authDatabase: login.database });

  expect((await loadActivity(session)).missingPrivileges).toMatchObject([
    { part: 'statistics' },
    { part: 'otherUsers' },
  ]);
});
