import { inspect } from 'node:util';
import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import { createI18n } from '../../../src/i18n/createI18n';
import { getErrorText } from '../../../src/i18n/getErrorText';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SERVER_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { findFreePort } from '../../servers/process/findFreePort';
import { startProxy } from '../../servers/startProxy';
import { createTestServices } from '../../setup/createTestServices';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { createTestSessions } from '../../setup/sessions/createTestSessions';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { runProfileTest } from './runProfileTest';

/** No resolver can encode a label of more than 63 characters, so looking it up sends nothing. */
const UNKNOWN_HOST = `${'a'.repeat(64)}.invalid`;
const t = createI18n('en').getFixedT('en', 'errors');

describe.each([...SERVER_ENGINES, 'openssh'] as const)('%s', (serverName) => {
  async function getTestError(fields: { host?: string; port?: number; password?: string }) {
    const { sessions } = createTestSessions(undefined, { confirmHostKey: async () => true });
    const step = await runProfileTest(sessions, getSharedServers()[serverName], { tlsMode: 'disable', ...fields });
    return step.status === 'failed' ? step.error : null;
  }

  test('a wrong password is named as the cause, and is not quoted', async () => {
    const error = await getTestError({ password: 'wrong-s3cret' });

    expect(getErrorText(t, error)).toMatch(/^The server rejected the login/);
    expect(inspect(error)).not.toContain('s3cret');
  });

  test('a closed port is named as the cause', async () => {
    expect(getErrorText(t, await getTestError({ port: await findFreePort() }))).toMatch(/^Connection refused/);
  });

  test('an unknown host is named as the cause', async () => {
    expect(getErrorText(t, await getTestError({ host: UNKNOWN_HOST }))).toMatch(/^Host not found/);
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

  test.each([false, true])(
    'the catalog and the first query take one round trip each (read-only: %s)',
    async (isReadOnly) => {
      const server = getSharedServers()[engine];
      const proxy = await startProxy(server, { roundTripMs: 40 });
      const { session } = await openTestSession(server, { port: proxy.port, isReadOnly });
      const roundTripCounts = [];

      for (const load of [
        () => getSqlDialect(engine).loadCatalog(session.browse, null),
        () => queryRows(session.editor, 'SELECT 1'),
      ]) {
        proxy.clearStatistics();
        await load();
        roundTripCounts.push(proxy.getStatistics().roundTripCount);
      }

      expect(roundTripCounts).toEqual([1, 1]);
    },
  );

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
