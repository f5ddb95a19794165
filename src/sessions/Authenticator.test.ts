import { createTestProfile } from '../../test/setup/sessions/createTestProfile';
import { createTestSessions } from '../../test/setup/sessions/createTestSessions';
import { startLoopbackSshServer } from '../../test/setup/sessions/startLoopbackSshServer';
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
  return { services, requests, listSecrets, lease: sessions.acquireSsh(profile.id) };
}

test('a typed password is saved once the server accepts it', async () => {
  const { lease, listSecrets } = await prepareLogin({ typedPasswords: ['wrong', 'correct'] });

  await lease.connect();

  expect(listSecrets()).toMatchObject([{ password: 'correct' }]);
});

test('a refused answer asks again with the cause, until the user cancels', async () => {
  const { lease, requests } = await prepareLogin({ typedPasswords: ['wrong'] });

  await expect(lease.connect()).rejects.toMatchObject({ code: 'connectionCancelled' });

  expect(requests).toMatchObject([{ error: null }, { error: { code: 'authenticationFailed' } }]);
});

test('a password that is not saved still serves a reconnect', async () => {
  const { services, lease, requests } = await prepareLogin({ shouldSave: false });
  const firstConnectionId = await lease.connect();
  services.lifecycle.emitNetworkChange({ isConnected: false });

  expect(await lease.connect()).not.toBe(firstConnectionId);

  expect(requests).toHaveLength(1);
});

test('a password that the user does not save stays out of the keychain', async () => {
  const { lease, listSecrets } = await prepareLogin({ shouldSave: false });

  await lease.connect();

  expect(listSecrets()).toEqual([]);
});

test('a password that was left empty is asked for when the server needs one', async () => {
  const { lease, requests } = await prepareLogin({ storedSecrets: {} });

  await lease.connect();

  expect(requests).toHaveLength(1);
});

test('a wrong stored password fails without a prompt', async () => {
  const { lease } = await prepareLogin({ storedSecrets: { password: 'wrong' } });

  await expect(lease.connect()).rejects.toMatchObject({ code: 'authenticationFailed' });
});

test('a missing keychain entry is asked for', async () => {
  const { services, lease, requests } = await prepareLogin({ storedSecrets: { password: 'correct' } });
  services.secretStore.secrets.clear();

  await lease.connect();

  expect(requests).toHaveLength(1);
});

test('a failing keychain is reported', async () => {
  const { services, lease } = await prepareLogin({ storedSecrets: { password: 'correct' } });
  services.secretStore.setFailing(true);

  await expect(lease.connect()).rejects.toMatchObject({ code: 'keychainFailed' });
});
