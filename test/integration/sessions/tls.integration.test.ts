import type { CertificateRequest } from '../../../src/sessions/Prompts';
import type { TlsMode } from '../../../src/storage/Profile';
import { createCertificate } from '../../servers/certificates';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SERVER_ENGINES } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { startProxy } from '../../servers/startProxy';
import type { DatabaseLogin } from '../../servers/TestServer';
import type { TestProfileFields } from '../../setup/sessions/createTestProfile';
import { createTestSessions } from '../../setup/sessions/createTestSessions';
import { queryRows } from '../../setup/sessions/queryRows';
import { getCaFile } from '../../setup/sessions/routes';
import { storeTestProfile } from '../../setup/sessions/storeTestProfile';
import { runProfileTest } from './runProfileTest';
import { startTlsRecorder } from './startTlsRecorder';

/** The user trusts the first `acceptedCount` certificates and cancels later prompts. */
function createPromptingSessions({ acceptedCount }: { acceptedCount: number }) {
  const requests: CertificateRequest[] = [];
  const testSessions = createTestSessions(undefined, {
    confirmHostKey: async () => true,
    confirmCertificate: async (request) => requests.push(request) <= acceptedCount || null,
  });
  const openServer = async (server: DatabaseLogin, fields: TestProfileFields) =>
    testSessions.openSession(await storeTestProfile(testSessions.stores, server.engine, { ...server, ...fields }));
  const storeTunnel = async () => (await storeTestProfile(testSessions.stores, 'ssh', getSharedServers().openssh)).id;
  return { ...testSessions, requests, openServer, storeTunnel };
}

describe.each(SERVER_ENGINES)('%s', (engine) => {
  test('an untrusted certificate receives no data', async () => {
    const server = getSharedServers()[engine];
    const recorder = await startTlsRecorder(server);
    const { sessions, requests } = createPromptingSessions({ acceptedCount: 0 });

    await runProfileTest(sessions, server, { port: recorder.port });

    expect(requests).toMatchObject([{ certificate: { fingerprint: recorder.fingerprint }, pinnedCertificate: null }]);
    expect(recorder.getByteCount()).toBe(0);
  });

  test('a trusted certificate receives data', async () => {
    const server = getSharedServers()[engine];
    const recorder = await startTlsRecorder(server);

    await runProfileTest(createPromptingSessions({ acceptedCount: 1 }).sessions, server, { port: recorder.port });

    expect(recorder.getByteCount()).toBeGreaterThan(0);
  });

  test('a changed certificate receives no data', async () => {
    const server = getSharedServers()[engine];
    const proxy = await startProxy({ ...server, port: server.tlsPort });
    const recorder = await startTlsRecorder(server);
    const { sessions, requests } = createPromptingSessions({ acceptedCount: 1 });
    await runProfileTest(sessions, server, { port: proxy.port });
    proxy.setTarget(recorder);

    await runProfileTest(sessions, server, { port: proxy.port });

    expect(requests[1]?.pinnedCertificate?.fingerprintSha256).toBe(getSharedServers().certificate.fingerprint);
    expect(recorder.getByteCount()).toBe(0);
  });

  test('a CA file verifies the server through a tunnel without a prompt', async () => {
    const server = getSharedServers()[engine];
    const { sessions, storeTunnel } = createPromptingSessions({ acceptedCount: 0 });
    const fields = { port: server.tlsPort, caCertificate: getCaFile(), tunnelProfileId: await storeTunnel() };

    expect(await runProfileTest(sessions, server, fields)).toMatchObject({ encryption: 'verified' });
  });
});

describe('PostgreSQL with a self-signed certificate', () => {
  let server: DatabaseLogin;
  beforeAll(async () => {
    server = await startDatabaseServer('postgresql', { certificate: await createCertificate() });
  });

  test.each<[TlsMode, string, number]>([
    ['disable', 'f', 0],
    ['prefer', 't', 1],
    ['require', 't', 1],
  ])('mode %s gives ssl = %s after %i prompts', async (tlsMode, expected, promptCount) => {
    const { openServer, requests } = createPromptingSessions({ acceptedCount: 1 });

    const { editor } = await openServer(server, { tlsMode });

    expect(await queryRows(editor, 'SELECT ssl FROM pg_stat_ssl WHERE pid = pg_backend_pid()')).toEqual([[expected]]);
    expect(requests).toHaveLength(promptCount);
  });

  test('Replace connects and keeps only the new pin', async () => {
    const proxy = await startProxy(server);
    const { sessions, stores } = createPromptingSessions({ acceptedCount: 2 });
    await runProfileTest(sessions, server, { port: proxy.port });
    proxy.setTarget(getSharedServers().postgresql);

    const step = await runProfileTest(sessions, server, { port: proxy.port });

    expect(step).toMatchObject({ encryption: 'pinned' });
    expect(stores.pinnedCertificates.getState()).toMatchObject([
      { fingerprintSha256: getSharedServers().certificate.fingerprint },
    ]);
  });
});

describe('PostgreSQL without TLS', () => {
  let server: DatabaseLogin;
  beforeAll(async () => {
    server = await startDatabaseServer('postgresql');
  });

  test.each<[TlsMode, object]>([
    ['disable', { status: 'connected', encryption: 'none' }],
    ['prefer', { status: 'connected', encryption: 'none' }],
    ['require', { status: 'offline', error: { code: 'tlsUnsupported' } }],
  ])('mode %s gives %j', async (tlsMode, expected) => {
    const session = await createPromptingSessions({ acceptedCount: 0 }).openServer(server, { tlsMode });

    expect(session.state.getState()).toMatchObject(expected);
  });
});

test('a client certificate logs in to PostgreSQL without a password', async () => {
  const { authority, certificate } = getSharedServers();
  const server = await startDatabaseServer('postgresql', { certificate, hbaRules: ['hostssl all all all cert'] });
  const { pem, keyPem } = await createCertificate({ authority, hostNames: [server.username] });
  const fields = {
    password: '',
    caCertificate: getCaFile(),
    clientCertificate: { fileName: 'client.pem', pem },
    privateKey: keyPem,
  };

  expect(await runProfileTest(createTestSessions().sessions, server, fields)).toMatchObject({ status: 'passed' });
});

test('a profile with a client certificate asks for a password that was left empty', async () => {
  const { authority, postgresql } = getSharedServers();
  const { pem, keyPem } = await createCertificate({ authority, hostNames: [postgresql.username] });
  const { stores, openSession } = createTestSessions(undefined, {
    requestCredentials: async ({ secrets }) => ({
      secrets: { ...secrets, password: postgresql.password },
      shouldSave: false,
    }),
  });
  const profile = await storeTestProfile(stores, 'postgresql', {
    ...postgresql,
    password: '',
    caCertificate: getCaFile(),
    clientCertificate: { fileName: 'client.pem', pem },
    privateKey: keyPem,
  });

  const session = await openSession(profile);

  expect(session.state.getState().status).toBe('connected');
});

describe('MySQL with its generated certificate, through a tunnel', () => {
  let server: DatabaseLogin;
  beforeAll(async () => {
    server = await startDatabaseServer('mysql', { extraArguments: ['--tls-version=TLSv1.3'] });
  });

  test.each<[TlsMode, RegExp, number]>([
    ['disable', /^$/, 0],
    ['require', /^TLS_/, 1],
  ])('mode %s logs in with an empty authentication cache', async (tlsMode, cipherPattern, promptCount) => {
    const database = await createTestDatabase('mysql', { server });
    await database.runSql('FLUSH PRIVILEGES');
    const { openServer, storeTunnel, requests } = createPromptingSessions({ acceptedCount: 1 });

    const { editor } = await openServer(database, { tlsMode, tunnelProfileId: await storeTunnel() });

    const rows = await queryRows(editor, "SHOW SESSION STATUS LIKE 'Ssl_cipher'");
    expect(rows).toEqual([['Ssl_cipher', expect.stringMatching(cipherPattern)]]);
    expect(requests).toHaveLength(promptCount);
  });
});
