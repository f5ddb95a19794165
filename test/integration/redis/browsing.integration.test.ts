import { createMemberFetcher } from '../../../src/engines/redis/collections/createMemberFetcher';
import { describeKey } from '../../../src/engines/redis/keys/describeKey';
import { fetchStringPage } from '../../../src/engines/redis/keys/fetchStringPage';
import { listDatabases } from '../../../src/engines/redis/keys/listDatabases';
import { createMemberSource, createStringSource } from '../../../src/features/redis/exportSources';
import type { ExportSource } from '../../../src/features/export/ExportSource';
import type { ExportRow } from '../../../src/formats/export/RowWriter';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { openRedisSession, type RedisTestSession } from '../../setup/redis/openRedisSession';
import { repeatCommand } from '../../setup/redis/repeatCommand';

const ADD_ARGUMENTS = {
  hash: `'HSET', 'key', n, n`,
  list: `'RPUSH', 'key', n`,
  set: `'SADD', 'key', n`,
  zset: `'ZADD', 'key', n, n`,
  stream: `'XADD', 'key', n, 'n', n`,
};

let database: TestDatabase<'redis'>;
let redis: RedisTestSession;

beforeAll(async () => {
  database = await createTestDatabase('redis');
  redis = await openRedisSession(database, { isReadOnly: true });
});

beforeEach(() => database.runCommand('FLUSHALL'));

async function listExportedRows(source: ExportSource): Promise<ExportRow[]> {
  const rows: ExportRow[] = [];
  await source.streamRows?.(async (chunk) => void rows.push(...chunk), new AbortController().signal);
  return rows;
}

test('a scan lists every key once', async () => {
  await repeatCommand(database, 1200, `'SET', n, n`);

  expect(await redis.listKeys()).toHaveLength(1200);
});

test('a type filter finds one key among many pages without a match', async () => {
  await repeatCommand(database, 20_000, `'SET', n, n`);
  await database.runCommand('SADD', 'roles', 'admin');

  expect(await redis.listKeys({ type: 'set' })).toMatchObject([{ id: 'roles' }]);
});

test('a key that the ACL denies is listed without a type', async () => {
  await database.runCommand('SET', 'secret', '1');
  await database.runCommand('ACL', 'SETUSER', 'tenant', 'on', `>${database.password}`, '~tenant:*', '+@all');
  const tenant = await openRedisSession({ ...database, username: 'tenant' });

  expect(await tenant.listKeys()).toMatchObject([{ id: 'secret', type: null }]);
});

test('the databases have their key counts', async () => {
  await database.runCommand('MSET', 'a', 1, 'b', 2);
  await database.runCommand('MOVE', 'b', 2);

  expect((await listDatabases(redis.session.browse)).slice(0, 3).map(({ keyCount }) => keyCount)).toEqual([1, 0, 1]);
});

test('a missing key has no details', async () => {
  expect(await describeKey(redis.session.browse, 'key')).toBeNull();
});

test('a missing key is not an empty string', async () => {
  await expect(fetchStringPage(redis.session.browse, 'key', 0)).rejects.toMatchObject({ code: 'redisKeyMissing' });
});

test('the pages of a string split no character and lose no byte', async () => {
  const text = `a${'😀'.repeat(100_000)}`;
  await database.runCommand('SET', 'key', text);

  const pages = await Promise.all([0, 1].map((index) => fetchStringPage(redis.session.browse, 'key', index)));

  expect(pages.map(({ value }) => value).join('') === text).toBe(true);
});

test.each(Object.entries(ADD_ARGUMENTS))('the pages of a %s hold every member once', async (_type, luaArguments) => {
  await repeatCommand(database, 700, luaArguments);

  const values = (await redis.listMembers('key')).map(({ value }) => value);

  expect([values.length, new Set(values).size]).toEqual([700, 700]);
});

test.each(['hash', 'set', 'zset'] as const)('a search in a %s finds its match', async (type) => {
  await repeatCommand(database, 700, ADD_ARGUMENTS[type]);

  expect(await redis.listMembers('key', '*699*')).toMatchObject([{ value: '699' }]);
});

test('large members get a smaller page', async () => {
  await repeatCommand(database, 20, `'RPUSH', 'key', string.rep('x', 2000000)`);
  const details = await redis.describeCollection('key');

  const page = await createMemberFetcher(redis.session.browse, details, { pattern: null, maxPageSize: 100 })(null);

  expect([page.items.length, page.nextCursor]).toEqual([1, '1']);
});

test('a stream exports each field with its exact bytes, also a repeated one', async () => {
  await database.runCommand('XADD', 'key', '1-0', 'tag', 'a "b"\n', 'tag', Buffer.from([0xff]));
  const source = createMemberSource(redis.session.browse, await redis.describeCollection('key'), null, []);

  expect(await listExportedRows(source)).toEqual([
    ['1-0', 'tag', 'a "b"\n'],
    ['1-0', 'tag', { bytes: '/w==' }],
  ]);
});

test('the export of a key that has disappeared fails', async () => {
  await database.runCommand('RPUSH', 'key', 'a');
  const source = createMemberSource(redis.session.browse, await redis.describeCollection('key'), null, []);
  await database.runCommand('DEL', 'key');

  await expect(listExportedRows(source)).rejects.toMatchObject({ code: 'redisKeyMissing' });
});

test('a string exports its whole value, not the loaded page', async () => {
  await database.runCommand('SET', 'key', 'whole value');

  expect(await listExportedRows(createStringSource(redis.session.browse, 'key', 'who'))).toEqual([
    ['key', 'whole value'],
  ]);
});
