import fc from 'fast-check';
import type { Operation } from '../../../src/engines/activity/Activity';
import type { RedisExecutor } from '../../../src/engines/redis/RedisExecutor';
import { loadActivity } from '../../../src/features/activity/activityRequests';
import { connectRedisAdmin } from '../../servers/admin/connectRedisAdmin';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { prepareStop, waitForOperation, waitForStopAction } from '../../setup/activity/waitForOperation';
import { openTestSession } from '../../setup/sessions/openTestSession';

const isBlockingPop = ({ text }: Operation): boolean => text === 'BLPOP';

async function startBlockingPop() {
  const database = await createTestDatabase('redis');
  const { session } = await openTestSession(database);
  const worker = connectRedisAdmin(database);
  const workerId = Number(await worker.runCommand('CLIENT', 'ID'));
  const popJob = () => worker.runCommand('BLPOP', 'jobs', 0).catch((error: Error) => error.message);
  return { database, session, workerId, popJob, popResult: popJob() };
}

test('a read-only profile sees the memory and its limit', async () => {
  const database = await createTestDatabase('redis');
  await database.runCommand('CONFIG', 'SET', 'maxmemory', 50_000_000);
  const { session } = await openTestSession(database, { isReadOnly: true });

  expect((await loadActivity(session)).memory).toEqual({ used: expect.any(Number), limit: 50_000_000 });
});

test('a slow command is listed with its arguments', async () => {
  const database = await createTestDatabase('redis');
  const { session } = await openTestSession(database);
  await database.runCommand('CONFIG', 'SET', 'slowlog-log-slower-than', 0);
  await database.runCommand('SET', 'greeting', 'hello world');

  expect((await loadActivity(session)).operations).toContainEqual(
    expect.objectContaining({ state: 'finished', text: 'SET greeting "hello world"' }),
  );
});

test('Cancel unblocks a client with an error', async () => {
  const { session, popResult } = await startBlockingPop();
  const cancel = await prepareStop(session, 'cancel', isBlockingPop);

  await cancel();

  expect(await popResult).toMatch(/^UNBLOCKED/);
});

test('Cancel spares the client’s next blocking command', async () => {
  const { session, popJob, popResult } = await startBlockingPop();
  const cancel = await prepareStop(session, 'cancel', isBlockingPop);
  await Promise.all([cancel(), popResult]);
  void popJob();
  await waitForOperation(session, isBlockingPop);

  expect(await cancel()).toBe(false);
});

test('Terminate closes the client’s connection', async () => {
  const { database, session, workerId } = await startBlockingPop();
  const terminate = await prepareStop(session, 'terminate', isBlockingPop);

  await terminate();

  expect(await database.runCommand('CLIENT', 'LIST', 'ID', workerId)).toBe('');
});

test.each(['cancel', 'terminate'] as const)('%s spares a client that connects after the check', async (action) => {
  const { database, session, workerId } = await startBlockingPop();
  const stop = await waitForStopAction(session, action, isBlockingPop);
  const runRedisCommands: RedisExecutor['runRedisCommands'] = async (commands) => {
    if (commands[0]?.[1] !== 'LIST') {
      await database.runCommand('CLIENT', 'KILL', 'ID', workerId);
      void Promise.allSettled([connectRedisAdmin(database).runCommand('BLPOP', 'jobs', 0)]);
      await waitForOperation(session, isBlockingPop);
    }
    return session.editor.runRedisCommands(commands);
  };

  expect(await stop({ ...session.editor, runRedisCommands })).toBe(false);
});

test('any client name is read back, also one that looks like another field', async () => {
  const database = await createTestDatabase('redis');
  const { session } = await openTestSession(database);
  const names = fc.string({ unit: fc.constantFrom('db=9', 'flags=b', '=', '-', '"', '\\', 'a'), minLength: 1 });

  const property = fc.asyncProperty(names, async (name) => {
    await session.editor.runRedisCommands([['DISCARD'], ['CLIENT', 'SETNAME', name], ['MULTI']]);

    expect((await loadActivity(session)).operations).toContainEqual(
      expect.objectContaining({ application: name, database: 'db0', state: 'idleInTransaction' }),
    );
  });

  await fc.assert(property, { seed: 1 });
});

test('an account without the dangerous commands is told what is hidden', async () => {
  const database = await createTestDatabase('redis');
  await database.runCommand('ACL', 'SETUSER', 'reader', 'on', `>${database.password}`, '+@all', '-@dangerous');
  const { session } = await openTestSession(database, { username: 'reader' });

  const { missingPrivileges } = await loadActivity(session);

  expect(missingPrivileges.map(({ part }) => part)).toEqual(['statistics', 'operations', 'slowLog']);
});
