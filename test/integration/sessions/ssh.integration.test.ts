import type { HostKeyRequest, Prompts } from '../../../src/sessions/Prompts';
import { getSharedServers } from '../../servers/getSharedServers';
import { readServerLog } from '../../servers/readServerLog';
import { createSshKey } from '../../servers/ssh/createSshKey';
import { startOpenssh } from '../../servers/startOpenssh';
import { createTestSessions } from '../../setup/sessions/createTestSessions';
import { getEnglishErrorText } from '../../setup/sessions/getEnglishErrorText';
import { queryRows } from '../../setup/sessions/queryRows';
import { storeTestProfile } from '../../setup/sessions/storeTestProfile';
import { connectShell } from '../../setup/terminal/connectShell';
import { runProfileTest } from './runProfileTest';

/** The user trusts new hosts, and replaces a changed key only when `shouldReplace` is set. */
function createTrustingSessions({
  shouldReplace = false,
  ...prompts
}: Partial<Prompts> & { shouldReplace?: boolean } = {}) {
  const requests: HostKeyRequest[] = [];
  const confirmHostKey = async (request: HostKeyRequest) => {
    requests.push(request);
    return request.knownHost === null || shouldReplace || null;
  };
  return { ...createTestSessions(undefined, { confirmHostKey, ...prompts }), requests };
}

test('each port of a host is asked about once', async () => {
  const servers = [await startOpenssh(), await startOpenssh()];
  const { sessions, stores, requests } = createTrustingSessions();

  for (const server of [...servers, ...servers]) await runProfileTest(sessions, server);

  expect(requests).toMatchObject([{ knownHost: null }, { knownHost: null }]);
  expect(stores.knownHosts.getState()).toMatchObject(
    servers.map(({ port, hostKeys }) => ({ port, fingerprintSha256: hostKeys[0]?.fingerprint })),
  );
});

describe('a host whose ECDSA key became an Ed25519 key', () => {
  async function trustAndChangeHostKey(options: { shouldReplace: boolean }) {
    const server = await startOpenssh({ hostKeys: [await createSshKey({ type: 'ecdsa' })] });
    const testSessions = createTrustingSessions(options);
    await runProfileTest(testSessions.sessions, server);
    const newKey = await createSshKey();
    await server.restart({ hostKeys: [newKey] });
    return { ...testSessions, server, newKey };
  }

  describe('after Cancel', () => {
    let host: Awaited<ReturnType<typeof trustAndChangeHostKey>>;
    beforeAll(async () => {
      host = await trustAndChangeHostKey({ shouldReplace: false });
      await runProfileTest(host.sessions, host.server, { username: 'second-login' });
    });

    test('has raised the changed-key warning', () => {
      expect(host.requests[1]).toMatchObject({
        hostKey: { fingerprint: host.newKey.fingerprint },
        knownHost: { algorithm: 'ecdsa-sha2-nistp256' },
      });
    });

    test('has received no authentication request', async () => {
      expect(await readServerLog(host.server)).not.toContain('second-login');
    });
  });

  describe('after Replace', () => {
    let host: Awaited<ReturnType<typeof trustAndChangeHostKey>>;
    beforeAll(async () => {
      host = await trustAndChangeHostKey({ shouldReplace: true });
      await runProfileTest(host.sessions, host.server);
    });

    test('is not asked about again', async () => {
      await runProfileTest(host.sessions, host.server);

      expect(host.requests).toHaveLength(2);
    });

    test('has lost its ECDSA record', () => {
      expect(host.stores.knownHosts.getState()).toMatchObject([{ algorithm: 'ssh-ed25519' }]);
    });
  });
});

test('a password is sent with its leading and trailing spaces', async () => {
  const server = await startOpenssh({ password: ' two words ' });

  expect(await runProfileTest(createTrustingSessions().sessions, server)).toMatchObject({ status: 'passed' });
});

test.each([
  [['12345678'], { status: 'passed' }],
  [null, { error: { code: 'connectionCancelled' } }],
])('answering the one-time code prompt with %j gives %j', async (answers, expected) => {
  const server = await startOpenssh({ authMethods: ['keyboard-interactive'], oneTimeCodes: ['12345678'] });
  const { sessions } = createTrustingSessions({ answerChallenge: async () => answers });

  expect(await runProfileTest(sessions, server)).toMatchObject(expected);
});

test('the passphrase of a stored key is asked for when the profile has none', async () => {
  const passphrase = 'grün key 7';
  const { privateKey, publicKey } = await createSshKey({ passphrase });
  const server = await startOpenssh({ authMethods: ['publickey'], authorizedKeys: [publicKey] });
  const { sessions, stores } = createTrustingSessions({
    requestCredentials: async ({ secrets }) => ({ secrets: { ...secrets, passphrase }, shouldSave: false }),
  });
  const profile = await storeTestProfile(stores, 'ssh', { ...server, authMethod: 'privateKey', privateKey });

  await connectShell(sessions, profile.id);

  expect(await readServerLog(server)).toContain('Accepted publickey');
});

test('a server that requires a key and a password gets both', async () => {
  const server = await startOpenssh({ configLines: ['AuthenticationMethods publickey,password'] });
  const { sessions, stores } = createTrustingSessions({
    requestCredentials: async ({ secrets }) => ({
      secrets: { ...secrets, password: server.password },
      shouldSave: false,
    }),
  });
  const { privateKey } = server.userKey;
  const profile = await storeTestProfile(stores, 'ssh', {
    ...server,
    authMethod: 'keyAndPassword',
    privateKey,
    password: '',
  });

  await connectShell(sessions, profile.id);

  expect(await readServerLog(server)).toMatch(/Partial publickey.*Accepted password/s);
});

describe('a database behind a jump host and a bastion', () => {
  async function storeRoute(jumpHostFields = {}) {
    const { openssh, postgresql } = getSharedServers();
    const testSessions = createTrustingSessions();
    const { stores } = testSessions;
    const jumpHost = await storeTestProfile(stores, 'ssh', { ...openssh, name: 'Jump', ...jumpHostFields });
    const bastion = await storeTestProfile(stores, 'ssh', {
      ...(await startOpenssh()),
      name: 'Bastion',
      tunnelProfileId: jumpHost.id,
    });
    const profile = await storeTestProfile(stores, 'postgresql', {
      ...postgresql,
      name: 'Orders',
      tlsMode: 'disable',
      tunnelProfileId: bastion.id,
    });
    return { ...testSessions, profile };
  }

  test('answers queries', async () => {
    const { openSession, profile } = await storeRoute();

    expect(await queryRows((await openSession(profile)).browse, 'SELECT 5')).toEqual([['5']]);
  });

  test('Test reports each hop with its latency, then the database’s error', async () => {
    const { sessions, profile } = await storeRoute();

    expect(await sessions.testProfile({ profile, secrets: { password: 'wrong' } })).toMatchObject([
      { profile: { name: 'Jump' }, latencyMs: expect.any(Number) },
      { profile: { name: 'Bastion' }, latencyMs: expect.any(Number) },
      { profile: { name: 'Orders' }, error: { code: 'authenticationFailed' } },
    ]);
  });

  test('a failed hop is shown by name with its SSH error', async () => {
    const { openSession, profile } = await storeRoute({ password: 'wrong' });

    const { error } = (await openSession(profile)).state.getState();

    expect(getEnglishErrorText(error)).toMatch(/^SSH host “Jump”: The server rejected the login/);
  });
});
