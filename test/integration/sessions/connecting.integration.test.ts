import { inspect } from 'node:util';
import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import type { DatabaseSession } from '../../../src/sessions/DatabaseSession';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SERVER_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { findFreePort } from '../../servers/process/findFreePort';
import { startProxy, type TestProxy } from '../../servers/startProxy';
import { createTestServices } from '../../setup/createTestServices';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { createTestSessions } from '../../setup/sessions/createTestSessions';
import { getEnglishErrorText } from '../../setup/sessions/getEnglishErrorText';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { runProfileTest } from './runProfileTest';

/** No resolver can encode a label of more than 63 characters, so looking it up sends nothing. */
const UNKNOWN_HOST = `${'a'.repeat(64)}.invalid`;

describe.each([...SERVER_ENGINES, 'openssh'] as const)('%s', (serverName) => {
  async function getTestError(fields: { host?: string; port?: number; password?: string }) {
    const { sessions } = createTestSessions(undefined, { confirmHostKey: async () => true });
    const step = await runProfileTest(sessions, getSharedServers()[serverName], { tlsMode: 'disable', ...fields });
    return step.status === 'failed' ? step.error : null;
  }

  describe('a wrong password', () => {
    let error: unknown;
    beforeAll(async () => {
      error = await getTestError({ password: 'wrong-s3cret' });
    });

    test('is named as the cause', () => {
      expect(getEnglishErrorText(error)).toMatch(/^The server rejected the login/);
    });

    test('is not quoted', () => {
      expect(inspect(error)).not.toContain('s3cret');
    });
  });

  test('a closed port is named as the cause', async () => {
    expect(getEnglishErrorText(await getTestError({ port: await findFreePort() }))).toMatch(/^Connection refused/);
  });

  test('an unknown host is named as the cause', async () => {
    expect(getEnglishErrorText(await getTestError({ host: UNKNOWN_HOST }))).toMatch(/^Host not found/);
  });
});

test.each(SERVER_ENGINES)('%s asks for a password that the profile left empty', async (engine) => {
  const server = getSharedServers()[engine];
  const services = createTestServices();
  const profile = await saveTestProfile(services, server, { password: '' });
  const requestCredentials = async () => ({ secrets: { password: server.password }, shouldSave: false });

  const session = await createTestSessions(services, { requestCredentials }).openSession(profile);

  expect(session.state.getState()).toMatchObject({ status: 'connected', error: null });
});

test('a refused login is not repeated on return to the foreground', async () => {
  const services = createTestServices();
  const profile = await saveTestProfile(services, getSharedServers().postgresql, { password: 'wrong' });
  const session = await createTestSessions(services).openSession(profile);

  services.lifecycle.emitAppStatus('active');

  expect(session.state.getState().status).toBe('offline');
});

test('a PostgreSQL password is sent with its leading and trailing spaces', async () => {
  const database = await createTestDatabase('postgresql');
  const login = { username: database.database, password: ' two words ' };
  await database.runSql(`CREATE ROLE ${login.username} LOGIN PASSWORD '${login.password}'`);

  const step = await runProfileTest(createTestSessions().sessions, database, { ...login, tlsMode: 'disable' });

  expect(step.status).toBe('passed');
});

describe.each(SQL_SERVER_ENGINES)('%s', (engine) => {
  const databaseSql = engine === 'postgresql' ? 'SELECT current_database()' : 'SELECT database()';

  describe.each([false, true])('with isReadOnly %s', (isReadOnly) => {
    let proxy: TestProxy;
    let session: DatabaseSession;
    beforeAll(async () => {
      const server = getSharedServers()[engine];
      proxy = await startProxy(server, { roundTripMs: 40 });
      ({ session } = await openTestSession(server, { port: proxy.port, isReadOnly }));
    });
    beforeEach(() => proxy.clearStatistics());

    test('the catalog takes one round trip', async () => {
      await getSqlDialect(engine).loadCatalog(session.browse, null);

      expect(proxy.getStatistics().roundTripCount).toBe(1);
    });

    test('the editor’s first query takes one round trip', async () => {
      await queryRows(session.editor, 'SELECT 1');

      expect(proxy.getStatistics().roundTripCount).toBe(1);
    });
  });

  test('switching the database moves the editor’s connection too', async () => {
    const { session } = await openTestSession(await createTestDatabase(engine));

    await session.switchDatabase('shop');

    expect(await queryRows(session.editor, databaseSql)).toEqual([['shop']]);
  });

  test('a failed switch stays on the current database', async () => {
    const { session } = await openTestSession(getSharedServers()[engine]);

    await expect(session.switchDatabase('missing')).rejects.toThrow('missing');

    expect(await queryRows(session.browse, databaseSql)).toEqual([['shop']]);
  });
});

test('a request made during a switch does not run on the new database', async () => {
  const { session } = await openTestSession(getSharedServers().postgresql);
  const switching = session.switchDatabase('postgres');

  await expect(queryRows(session.browse, 'SELECT 1')).rejects.toMatchObject({ code: 'cancelled' });
  await switching;
});

test('switching is refused while the editor has a transaction', async () => {
  const { session } = await openTestSession(getSharedServers().postgresql);
  await queryRows(session.editor, 'BEGIN');

  await expect(session.switchDatabase('postgres')).rejects.toMatchObject({ code: 'editorBusy' });
});
