import { createMemberFetcher } from '../../../src/engines/redis/collections/createMemberFetcher';
import { updateString } from '../../../src/engines/redis/edit/keyEdits';
import { describeKey } from '../../../src/engines/redis/keys/describeKey';
import { fetchStringPage } from '../../../src/engines/redis/keys/fetchStringPage';
import { parseName } from '../../../src/engines/redis/redisStrings';
import { sortById } from '../../../src/engines/redis/sortById';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { getSharedServers } from '../../servers/getSharedServers';
import { type DatabaseServer, startDatabaseServer } from '../../servers/startDatabaseServer';
import { openRedisSession, type RedisTestSession } from '../../setup/redis/openRedisSession';
import { repeatCommand } from '../../setup/redis/repeatCommand';
import { ROUTES } from '../../setup/sessions/routes';
import { runProfileTest } from '../sessions/runProfileTest';

const VIEWER = { username: 'viewer', password: 'test-password' };

let server: DatabaseServer<'redis'>;
let database: TestDatabase<'redis'>;

beforeAll(async () => {
  server = await startDatabaseServer('redis', { certificate: getSharedServers().certificate });
  database = await createTestDatabase('redis', { server });
  await database.runCommand('SET', Buffer.from('cart:\xac\x00\xff', 'latin1'), 'one');
  await database.runCommand('SET', Buffer.from('cart:\xac\x00\xfe', 'latin1'), 'two');
  await database.runCommand('SET', 'greeting', 'hello');
  await database.runCommand('SET', 'report:raw', 'x'.repeat(20_000_000));
  await repeatCommand(database, 500_000, `'HSET', 'report:fields', n, n`);
  await database.runCommand('ACL', ...'SETUSER viewer on >test-password ~* +@read +@connection -@dangerous'.split(' '));
  await database.runCommand('ACL', 'SETUSER', 'default', 'off');
});

describe.each(ROUTES)('%s', (_route, getOptions) => {
  let admin: RedisTestSession;
  let viewer: RedisTestSession;

  beforeAll(async () => {
    admin = await openRedisSession(database, getOptions(server));
    viewer = await openRedisSession({ ...database, ...VIEWER }, getOptions(server));
  });

  test('binary keys are listed with different names', async () => {
    expect(sortById(await admin.listKeys({ pattern: 'cart:*' }))).toMatchObject([
      { id: String.raw`"cart:\xac\x00\xfe"`, type: 'string', expiresAt: null },
      { id: String.raw`"cart:\xac\x00\xff"`, type: 'string', expiresAt: null },
    ]);
  });

  test.each([
    [String.raw`"cart:\xac\x00\xff"`, 'one'],
    [String.raw`"cart:\xac\x00\xfe"`, 'two'],
  ])('the key %s opens to %s', async (name, expected) => {
    expect((await fetchStringPage(admin.session.browse, parseName(name), 0)).value).toBe(expected);
  });

  test('a large string has its full size', async () => {
    expect(await describeKey(admin.session.browse, 'report:raw')).toMatchObject({ length: 20_000_000 });
  });

  test('a large string opens with a bounded page', async () => {
    const page = await fetchStringPage(admin.session.browse, 'report:raw', 0);

    expect(page).toMatchObject({ byteCount: 262_144, hasNextPage: true });
  });

  test('a large hash opens with one HSCAN', async () => {
    await database.runCommand('CONFIG', 'RESETSTAT');

    const details = await admin.describeCollection('report:fields');
    const page = await createMemberFetcher(admin.session.browse, details, { pattern: null, maxPageSize: 100 })(null);

    expect(details.length).toBe(500_000);
    expect(page.items.length).toBeLessThan(200);
    const statistics = String(await database.runCommand('INFO', 'commandstats'));
    expect(statistics.match(/cmdstat_h\w+:calls=\d+/g)?.sort()).toEqual([
      'cmdstat_hlen:calls=1',
      'cmdstat_hscan:calls=1',
    ]);
  });

  test('Test succeeds for a restricted user', async () => {
    const { profile } = viewer.session;
    const tunnelProfileId = 'tunnelProfileId' in profile ? profile.tunnelProfileId : null;

    const step = await runProfileTest(viewer.sessions, database, {
      ...VIEWER,
      tlsMode: 'disable',
      ...getOptions(server),
      tunnelProfileId,
    });

    expect(step).toMatchObject({ status: 'passed' });
  });

  test('a restricted user lists a key', async () => {
    expect(await viewer.listKeys()).toContainEqual(expect.objectContaining({ id: 'greeting', type: 'string' }));
  });

  test('a restricted user sees the size of a key', async () => {
    expect(await describeKey(viewer.session.browse, 'greeting')).toMatchObject({ length: 5 });
  });

  test('a restricted user reads a value', async () => {
    expect((await fetchStringPage(viewer.session.browse, 'greeting', 0)).value).toBe('hello');
  });

  test('a denied command shows NOPERM and keeps the session connected', async () => {
    expect((await viewer.runLine('INFO'))?.failure?.error).toMatchObject({ engineCode: 'NOPERM' });
    expect(viewer.session.state.getState().status).toBe('connected');
  });

  test('escapes in double quotes reach the server as bytes', async () => {
    await database.runCommand('DEL', 'team name');

    await admin.runLine(String.raw`SET "team name" "say \"hi\"\x21"`);

    expect((await admin.runLine('STRLEN "team name"'))?.output).toEqual({ reply: { integer: '9' } });
    expect(await database.runCommand('GET', 'team name')).toBe('say "hi"!');
  });

  test('an edit of a string keeps its TTL', async () => {
    await database.runCommand('SET', 'session', 'active', 'EXAT', 4102444800);

    await admin.session.browse.runExclusive((connection) =>
      updateString({ connection, key: 'session' }, 'active', 'locked'),
    );

    expect(await database.runCommand('GET', 'session')).toBe('locked');
    expect(await database.runCommand('EXPIRETIME', 'session')).toBe(4102444800);
  });

  test('BLPOP is refused without a request', async () => {
    const outcome = await admin.runLine('BLPOP refused-queue 0');

    expect(outcome?.failure?.error).toMatchObject({ code: 'redisCommandUnsupported' });
    expect(JSON.stringify(admin.services.driverTransport.sentRequests)).not.toContain('refused-queue');
  });

  test('BLPOP inside a value is not refused', async () => {
    await database.runCommand('DEL', 'payload');

    const outcome = await admin.runLine(`SET payload '{"op": "BLPOP q"}'`);

    expect(outcome?.output).toEqual({ reply: { status: 'OK' } });
    expect((await admin.runLine('GET payload'))?.output).toEqual({ reply: '{"op": "BLPOP q"}' });
  });
});
