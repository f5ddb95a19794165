import { createTestProfile } from '../../test/setup/sessions/createTestProfile';
import { createTestSessions } from '../../test/setup/sessions/createTestSessions';
import { startLoopbackSshServer } from '../../test/setup/sessions/startLoopbackSshServer';
import { waitForStatus } from '../../test/setup/sessions/waitForStatus';
import { connectShell } from '../../test/setup/terminal/connectShell';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import type { CredentialsRequest } from './Prompts';
import { saveProfileWithSecrets } from './storedSecrets';

interface LoginOptions {
  storedSecrets?: ProfileSecrets | null;
  typedPasswords?: string[];
  shouldSave?: boolean;
}

async function prepareLogin({ storedSecrets = null, typedPasswords = ['correct'], shouldSave = true }: LoginOptions) {
  const server = await startLoopbackSshServer({ password: 'correct' });
  const requests: CredentialsRequest[] = [];
  const { services, stores, sessions } = createTestSessions(undefined, {
    confirmHostKey: async () => true,
    async requestCredentials(request) {
      const password = typedPasswords[requests.length];
      requests.push(request);
      return password === undefined ? null : { secrets: { password }, shouldSave };
    },
  });
  const profile = await saveProfileWithSecrets(stores, createTestProfile('ssh', server), storedSecrets);
  const listSecrets = () => Array.from(services.secretStore.secrets.values(), (text) => JSON.parse(text));
  return { server, services, requests, listSecrets, logIn: () => connectShell(sessions, profile.id) };
}

test('a typed password is saved once the server accepts it', async () => {
  const { logIn, listSecrets } = await prepareLogin({ typedPasswords: ['wrong', 'correct'] });

  await logIn();

  expect(listSecrets()).toMatchObject([{ password: 'correct' }]);
});

test('a refused answer asks again with the cause', async () => {
  const { logIn, requests } = await prepareLogin({ typedPasswords: ['wrong'] });

  await logIn();

  expect(requests).toMatchObject([{ error: null }, { error: { code: 'authenticationFailed' } }]);
});

test('cancelling the repeated prompt cancels the connection', async () => {
  const { logIn } = await prepareLogin({ typedPasswords: ['wrong'] });

  const shell = await logIn();

  expect(shell.state.getState().error).toMatchObject({ code: 'connectionCancelled' });
});

test('a password that is not saved still serves a reconnect', async () => {
  const { server, services, logIn, requests } = await prepareLogin({ shouldSave: false });
  const shell = await logIn();
  services.lifecycle.emitNetworkChange({ isConnected: false });
  await waitForStatus(shell, 'offline');

  await shell.connect();

  expect(server.getLoginCount()).toBe(2);
  expect(requests).toHaveLength(1);
});

test('a password that is not saved is asked for again after it changes on the server', async () => {
  const { server, logIn } = await prepareLogin({ typedPasswords: ['correct', 'changed'], shouldSave: false });
  const shell = await logIn();
  await server.stop();
  await waitForStatus(shell, 'offline');
  await startLoopbackSshServer({ port: server.port, password: 'changed' });

  await shell.connect();

  expect(shell.state.getState().status).toBe('connected');
});

test('a password that the user does not save stays out of the keychain', async () => {
  const { logIn, listSecrets } = await prepareLogin({ shouldSave: false });

  await waitForStatus(await logIn(), 'connected');

  expect(listSecrets()).toEqual([]);
});

test('a password that was left empty is asked for when the server needs one', async () => {
  const { logIn, requests } = await prepareLogin({ storedSecrets: {} });

  await waitForStatus(await logIn(), 'connected');

  expect(requests).toHaveLength(1);
});

test('a wrong stored password fails without a prompt', async () => {
  const { logIn } = await prepareLogin({ storedSecrets: { password: 'wrong' } });

  const shell = await logIn();

  expect(shell.state.getState().error).toMatchObject({ code: 'authenticationFailed' });
});

test('a missing keychain entry is asked for', async () => {
  const { services, logIn, requests } = await prepareLogin({ storedSecrets: { password: 'correct' } });
  services.secretStore.secrets.clear();

  await waitForStatus(await logIn(), 'connected');

  expect(requests).toHaveLength(1);
});

test.each([
  ['reading a stored password', { password: 'correct' }],
  ['saving a typed password', null],
])('a keychain failure while %s is reported', async (_description, storedSecrets) => {
  const { services, logIn } = await prepareLogin({ storedSecrets });
  services.secretStore.setFailing(true);

  const shell = await logIn();

  expect(shell.state.getState()).toMatchObject({ status: 'offline', error: { code: 'keychainFailed' } });
});
