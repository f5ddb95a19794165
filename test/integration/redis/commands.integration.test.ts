import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { isBlockedCommand } from '../../../src/engines/redis/command/isBlockedCommand';
import { describeKey } from '../../../src/engines/redis/keys/describeKey';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { findFreePort } from '../../servers/process/findFreePort';
import { findProgram } from '../../servers/process/findProgram';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { startProxy, type TestProxy } from '../../servers/startProxy';
import { openRedisSession, type RedisTestSession } from '../../setup/redis/openRedisSession';
import { waitUntil } from '../../setup/waitUntil';

interface CommandInfo {
  0: string;
  2: string[];
  9: CommandInfo[];
}

let database: TestDatabase<'redis'>;
let proxy: TestProxy;
let redis: RedisTestSession;

beforeAll(async () => {
  database = await createTestDatabase('redis');
});

beforeEach(async () => {
  await database.runCommand('FLUSHALL');
  proxy = await startProxy(database);
  redis = await openRedisSession(database, { port: proxy.port });
});

/** Returns the commands and subcommands to which the server gives `flag`. */
async function listFlaggedCommands(flag: string): Promise<string[][]> {
  const commands = (await database.runCommand('COMMAND')) as CommandInfo[];
  return [...commands, ...commands.flatMap(({ 9: subcommands }) => subcommands)]
    .filter(({ 2: flags }) => flags.includes(flag))
    .map(({ 0: name }) => name.split('|'));
}

async function runLines(...lines: string[]): Promise<unknown[]> {
  const results: unknown[] = [];
  for (const line of lines) {
    const outcome = await redis.runLine(line);
    results.push(outcome?.failure?.error ?? outcome?.output?.reply);
  }
  return results;
}

async function loseConnectionAndReconnect(): Promise<void> {
  proxy.resetConnections();
  await waitUntil(() => redis.session.state.getState().status === 'offline');
  await redis.session.reconnect();
}

async function startClusterNode(): Promise<TestDatabase<'redis'> & { busPort: number }> {
  const busPort = await findFreePort();
  const extraArguments = ['--cluster-enabled', 'yes', '--cluster-port', String(busPort)];
  const server = await startDatabaseServer('redis', { extraArguments });
  return { ...(await createTestDatabase('redis', { server })), busPort };
}

test('a read-only profile sends no command that the server lists as a write', async () => {
  const { session } = await openRedisSession(database, { port: proxy.port, isReadOnly: true });
  const commands = await listFlaggedCommands('write');
  proxy.clearStatistics();

  for (const command of commands) {
    const code = isBlockedCommand(command) ? 'redisCommandUnsupported' : 'readOnlyProfile';
    await expect(session.editor.runRedisCommands([['PING'], command])).rejects.toMatchObject({ code });
  }

  expect(commands.length).toBeGreaterThan(100);
  expect(proxy.getStatistics().sentByteCount).toBe(0);
});

test('every command that the server lists as blocking is refused', async () => {
  const commands = await listFlaggedCommands('blocking');

  expect(commands).toContainEqual(['blpop']);
  expect(commands.filter((command) => !isBlockedCommand([...command, 'BLOCK', '0']))).toEqual([]);
});

test('random lines store the same arguments as they do in redis-cli', async () => {
  const piece = fc.constantFrom('"', "'", '\\', ' ', ' ', 'x', 'f', '0', 'n', 'é', '😀', '\\xff', '"a b"', "'c d'");
  const texts = fc.sample(fc.string({ unit: piece, maxLength: 8 }), { seed: 8, numRuns: 500 });
  const getLines = (key: string) => texts.map((text, index) => `RPUSH ${key} ${index} ${text}`);

  execFileSync(findProgram('redis-cli'), ['-h', database.host, '-p', String(database.port)], {
    input: getLines('expected').join('\n'),
    env: { ...process.env, REDISCLI_AUTH: database.password },
  });
  await runLines(...getLines('actual'));

  const [actual, expected] = await runLines('LRANGE actual 0 -1', 'LRANGE expected 0 -1');
  expect(await database.runCommand('LLEN', 'expected')).toBeGreaterThan(400);
  expect(actual).toEqual(expected);
});

test.each(['flushall', 'FLUSHDB ASYNC', '"SHUTDOWN" NOSAVE'])('%s sends nothing when it is declined', async (line) => {
  proxy.clearStatistics();

  expect(await redis.runLine(line)).toBeNull();
  expect(proxy.getStatistics().sentByteCount).toBe(0);
});

test('a command after MULTI is only queued', async () => {
  expect(await runLines('MULTI', 'INCR n')).toEqual([{ status: 'OK' }, { status: 'QUEUED' }]);
  expect([redis.session.editor.transaction.getState().status, await redis.listKeys()]).toEqual(['open', []]);
});

test('EXEC runs the queued commands', async () => {
  await runLines('MULTI', 'INCR n');

  expect(await runLines('EXEC')).toEqual([[{ integer: '1' }]]);
  expect(redis.session.editor.transaction.getState().status).toBe('idle');
});

test('an aborted EXEC ends the transaction', async () => {
  const results = await runLines('MULTI', 'NOSUCHCOMMAND', 'EXEC');

  expect(results.at(-1)).toMatchObject({ engineCode: 'EXECABORT' });
  expect(redis.session.editor.transaction.getState().status).toBe('idle');
});

test.each([
  ['MULTI', 'transactionLost'],
  ['WATCH n', 'redisConnectionStateLost'],
])('after a reconnect undoes %s, the next command is not run', async (line, code) => {
  await runLines(line);
  await loseConnectionAndReconnect();

  expect(await runLines('INCR n')).toMatchObject([{ code }]);
  expect(await database.runCommand('EXISTS', 'n')).toBe(0);
});

test('a write whose reply is lost has an unknown outcome', async () => {
  proxy.setRequestTrigger({ pattern: /INCR/, shouldDeliver: true, action: proxy.resetConnections });

  expect((await redis.runLine('INCR n'))?.failure?.consequence).toBe('outcomeUnknown');
});

test.each([
  ['INCR n', undefined, true],
  ['EXEC', 'outcomeUnknown', false],
])('after MULTI, a lost reply to %s has the consequence %s', async (line, consequence, isLost) => {
  await runLines('MULTI');
  proxy.setRequestTrigger({ pattern: /INCR|EXEC/, shouldDeliver: true, action: proxy.resetConnections });

  const outcome = await redis.runLine(line);

  expect([outcome?.failure?.consequence, redis.session.editor.transaction.getState().isLost]).toEqual([
    consequence,
    isLost,
  ]);
});

test('SELECT moves the editor and the key list, also across a reconnect', async () => {
  await runLines('SELECT 3');
  await loseConnectionAndReconnect();

  await runLines('SET n 1');

  expect(redis.session.state.getState().database).toBe('3');
  expect([(await redis.listKeys()).length, await database.runCommand('DBSIZE')]).toEqual([1, 0]);
});

test('SELECT of a missing database stays on the current one', async () => {
  expect(await runLines('SELECT 99')).toMatchObject([{ message: 'ERR DB index is out of range' }]);
  expect(redis.session.state.getState()).toMatchObject({ status: 'connected', database: '0' });
});

test('SELECT is not queued', async () => {
  expect((await runLines('MULTI', 'SELECT 3')).at(-1)).toMatchObject({ code: 'redisSelectInTransaction' });
});

describe('a cluster redirect names the node', () => {
  let client: RedisTestSession;
  let expectedError: object;

  beforeAll(async () => {
    const [emptyNode, owner] = [await startClusterNode(), await startClusterNode()];
    await owner.runCommand('CLUSTER', 'ADDSLOTSRANGE', 0, 16_383);
    await emptyNode.runCommand('CLUSTER', 'MEET', owner.host, owner.port, owner.busPort);
    await waitUntil(async () => String(await emptyNode.runCommand('CLUSTER', 'INFO')).includes('cluster_state:ok'));
    client = await openRedisSession(emptyNode);
    expectedError = { code: 'redisRedirected', values: { node: `${owner.host}:${owner.port}` } };
  });

  test('for a typed command', async () => {
    expect((await client.runLine('GET n'))?.failure?.error).toMatchObject(expectedError);
  });

  test('for an opened key', async () => {
    await expect(describeKey(client.session.browse, 'n')).rejects.toMatchObject(expectedError);
  });
});
