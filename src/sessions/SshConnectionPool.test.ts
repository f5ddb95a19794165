import { createTestSessions } from '../../test/setup/sessions/createTestSessions';
import { startLoopbackSshServer } from '../../test/setup/sessions/startLoopbackSshServer';
import { storeTestProfile } from '../../test/setup/sessions/storeTestProfile';
import { connectShell } from '../../test/setup/terminal/connectShell';
import { waitUntil } from '../../test/setup/waitUntil';
import { saveProfileWithSecrets } from './storedSecrets';

async function storeSshProfile() {
  const server = await startLoopbackSshServer();
  const { stores, sessions } = createTestSessions(undefined, { confirmHostKey: async () => true });
  const profile = await storeTestProfile(stores, 'ssh', server);
  return { server, stores, sessions, profile };
}

async function connectTwoShells() {
  const fixture = await storeSshProfile();
  const { sessions, profile } = fixture;
  return {
    ...fixture,
    first: await connectShell(sessions, profile.id),
    second: await connectShell(sessions, profile.id),
  };
}

test('two shells log in once', async () => {
  const { server, first, second } = await connectTwoShells();

  expect([first, second].map((shell) => shell.state.getState().status)).toEqual(['connected', 'connected']);
  expect(server.getLoginCount()).toBe(1);
});

test('a shell that opens during a login shares it', async () => {
  const { server, sessions, profile } = await storeSshProfile();

  await Promise.all([connectShell(sessions, profile.id), connectShell(sessions, profile.id)]);

  expect(server.getLoginCount()).toBe(1);
});

test('closing one shell twice keeps the connection of the other', async () => {
  const { server, first, second } = await connectTwoShells();

  await first.close();
  await first.close();
  await second.resume();

  expect(second.state.getState().status).toBe('connected');
  expect(server.getLoginCount()).toBe(1);
});

test('closing the last shell closes the connection', async () => {
  const { server, first, second } = await connectTwoShells();

  await Promise.all([first.close(), second.close()]);

  await expect(waitUntil(() => server.getOpenConnectionCount() === 0)).resolves.toBeUndefined();
});

test('an edited profile connects to its new host', async () => {
  const { stores, sessions, profile } = await connectTwoShells();
  const newServer = await startLoopbackSshServer();
  const editedProfile = { ...profile, port: newServer.port, updatedAt: '2026-02-01T00:00:00.000Z' };
  await saveProfileWithSecrets(stores, editedProfile, { password: newServer.password });

  await connectShell(sessions, profile.id);

  expect(newServer.getLoginCount()).toBe(1);
});
