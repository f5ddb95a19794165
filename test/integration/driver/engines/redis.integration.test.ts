import type { RedisReply, RedisString, RequestOptions } from '../../../../modules/database-driver/src';
import { createTestDatabase, type TestDatabase } from '../../../servers/createTestDatabase';
import { openMeteredConnection, openTestConnection, createBytesCell, type TestConnection } from './openTestConnection';

let database: TestDatabase<'redis'>;

function runCommands(
  { driver, connectionId }: TestConnection,
  commands: RedisString[][],
  options?: RequestOptions,
): Promise<RedisReply[]> {
  return driver.runRedisCommands(connectionId, commands, options);
}

/** Cancels the request while its command travels to the server. */
function runAndCancel(
  connection: Awaited<ReturnType<typeof openMeteredConnection>>,
  command: string[],
): Promise<RedisReply[]> {
  const controller = new AbortController();
  connection.proxy.setRequestTrigger({ pattern: /./, shouldDeliver: true, action: () => controller.abort() });
  return runCommands(connection, [command], { signal: controller.signal });
}

beforeEach(async () => {
  database = await createTestDatabase('redis');
});

describe('replies', () => {
  test.each<[string[], RedisReply]>([
    [['PING'], { status: 'PONG' }],
    [['ECHO', '東京\r\n'], '東京\r\n'],
    [['ECHO', ''], ''],
    [['GET', 'missing'], null],
    [['INCRBY', 'counter', '9007199254740993'], { integer: '9007199254740993' }],
    [
      ['EVAL', "return {1, {'a', {}}, false}", '0'],
      [{ integer: '1' }, ['a', []], null],
    ],
  ])('%j returns %j', async (command, expectedReply) => {
    expect(await runCommands(await openTestConnection(database), [command])).toEqual([expectedReply]);
  });

  test('binary keys and values stay exact', async () => {
    const [key, value] = [createBytesCell('ac00ff'), createBytesCell('0d0afe')];

    const replies = await runCommands(await openTestConnection(database), [
      ['SET', key, value],
      ['RANDOMKEY'],
      ['GET', key],
    ]);

    expect(replies).toEqual([{ status: 'OK' }, key, value]);
  });

  test('a failed command does not stop the pipeline', async () => {
    const replies = await runCommands(await openTestConnection(database), [
      ['SET', 'a', '1'],
      ['LLEN', 'a'],
      ['GET', 'a'],
    ]);

    expect(replies).toMatchObject([{ status: 'OK' }, { error: { code: 'server', engineCode: 'WRONGTYPE' } }, '1']);
  });

  test('an error that quotes a binary argument shows it escaped', async () => {
    const replies = await runCommands(await openTestConnection(database), [['MISSING', createBytesCell('ff')]]);

    expect(replies).toMatchObject([{ error: { message: expect.stringContaining('\\xff') } }]);
  });

  test('a reply above the size limit is an error', async () => {
    await database.runCommand('SETRANGE', 'large', 70_000_000, 'x');

    const replies = runCommands(await openTestConnection(database), [['GET', 'large']]);

    await expect(replies).rejects.toMatchObject({ code: 'replyTooLarge' });
  });

  test.each([[[]], [['client', 'reply', 'off']], [['HELLO', '3']], [['UNSUBSCRIBE', 'a', 'b']]])(
    'refuses %j, which would break the pairing of replies',
    async (command) => {
      await expect(runCommands(await openTestConnection(database), [command])).rejects.toMatchObject({
        code: 'invalidRequest',
      });
    },
  );

  test('a pipeline takes one round trip', async () => {
    const connection = await openMeteredConnection(database);

    await runCommands(connection, Array(100).fill(['PING']));

    expect(connection.proxy.getStatistics().roundTripCount).toBe(1);
  });
});

describe('cancellation', () => {
  test('the reply to a cancelled command does not answer the next one', async () => {
    const connection = await openMeteredConnection(database);
    await expect(runAndCancel(connection, ['BLPOP', 'queue', '0'])).rejects.toMatchObject({ code: 'cancelled' });

    const replies = runCommands(connection, [['ECHO', 'next']]);
    await database.runCommand('RPUSH', 'queue', 'late');

    expect(await replies).toEqual(['next']);
  });

  test('cancel kills an endless script', async () => {
    await database.runCommand('CONFIG', 'SET', 'lua-time-limit', 10);

    const replies = await runAndCancel(await openMeteredConnection(database), ['EVAL', 'while true do end', '0']);

    expect(replies).toMatchObject([{ error: { message: expect.stringContaining('killed') } }]);
  });
});

describe('login', () => {
  test('takes one round trip after TCP', async () => {
    expect((await openMeteredConnection({ ...database, database: '3' })).connectRoundTripCount).toBe(2);
  });

  test('selects the database index', async () => {
    const replies = await runCommands(await openTestConnection(database, { database: '3' }), [['CLIENT', 'INFO']]);

    expect(replies).toEqual([expect.stringContaining(' db=3 ')]);
  });

  test('an index out of range is an error', async () => {
    await expect(openTestConnection(database, { database: '99' })).rejects.toThrow('out of range');
  });

  test('a password alone opens the default user', async () => {
    expect(await runCommands(await openTestConnection(database, { username: '' }), [['ACL', 'WHOAMI']])).toEqual([
      'default',
    ]);
  });

  test('a user without the INFO permission gets the version', async () => {
    await database.runCommand('ACL', 'SETUSER', 'viewer', 'on', '>secret', '~*', '+@read');

    const { serverVersion } = await openTestConnection(database, { username: 'viewer', password: 'secret' });

    expect(serverVersion).toMatch(/^\d+\.\d+/);
  });
});
