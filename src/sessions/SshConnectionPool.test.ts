import { createTestSessions } from '../../test/setup/sessions/createTestSessions';
import { startLoopbackSshServer } from '../../test/setup/sessions/startLoopbackSshServer';
import { storeTestProfile } from '../../test/setup/sessions/storeTestProfile';
import { waitUntil } from '../../test/setup/waitUntil';
import { saveProfileWithSecrets } from './storedSecrets';

async function acquireTwoLeases() {
  const server = await startLoopbackSshServer();
  const { stores, sessions } = createTestSessions(undefined, { confirmHostKey: async () => true });
  const profile = await storeTestProfile(stores, 'ssh', server);
  const [first, second] = [sessions.acquireSsh(profile.id), sessions.acquireSsh(profile.id)];
  const [connectionId] = await Promise.all([first.connect(), second.connect()]);
  return { server, stores, sessions, profile, first, second, connectionId };
}

test('two leases log in once', async () => {
  const { server } = await acquireTwoLeases();

  expect(server.getLoginCount()).toBe(1);
});

test('releasing one lease twice keeps the connection of the other', async () => {
  const { first, second, connectionId } = await acquireTwoLeases();

  await first.release();
  await first.release();

  expect(await second.connect()).toBe(connectionId);
});

test('releasing the last lease closes the connection', async () => {
  const { server, first, second } = await acquireTwoLeases();

  await Promise.all([first.release(), second.release()]);

  await expect(waitUntil(() => server.getOpenConnectionCount() === 0)).resolves.toBeUndefined();
});

test('an edited profile connects to its new host', async () => {
  const { stores, sessions, profile } = await acquireTwoLeases();
  const newServer = await startLoopbackSshServer();
  const editedProfile = { ...profile, port: newServer.port, updatedAt: '2026-02-01T00:00:00.000Z' };
  await saveProfileWithSecrets(stores, editedProfile, { password: newServer.password });

  await sessions.acquireSsh(profile.id).connect();

  expect(newServer.getLoginCount()).toBe(1);
});
