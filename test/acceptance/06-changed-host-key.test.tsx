import { screen, waitFor } from '@testing-library/react-native';
import { createStores } from '../../src/storage/createStores';
import { pressButtons } from '../setup/pressButtons';
import { renderApp } from '../setup/renderApp';
import { createTestSessions } from '../setup/sessions/createTestSessions';
import { openProfileEditor } from '../setup/sessions/openProfileEditor';
import { startLoopbackSshServer } from '../setup/sessions/startLoopbackSshServer';
import { storeTestProfile } from '../setup/sessions/storeTestProfile';
import { connectShell } from '../setup/terminal/connectShell';

async function connectToReplacedHost() {
  const trustedServer = await startLoopbackSshServer();
  const { services, stores, sessions } = createTestSessions(undefined, { confirmHostKey: async () => true });
  const profile = await storeTestProfile(stores, 'ssh', { ...trustedServer, name: 'Bastion' });
  await connectShell(sessions, profile.id);
  await trustedServer.stop();
  const server = await startLoopbackSshServer({ port: trustedServer.port });

  const { user } = await renderApp(services);
  await openProfileEditor(user, 'Bastion');
  await pressButtons(user, 'Test');
  await screen.findByRole('heading', { name: 'Host key changed' });
  return { services, user, trustedServer, server };
}

test('the warning shows the trusted and the presented fingerprint, and offers no Trust', async () => {
  const { trustedServer, server } = await connectToReplacedHost();

  expect(screen.getByText(trustedServer.fingerprint)).toBeOnTheScreen();
  expect(screen.getByText(server.fingerprint)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Trust' })).not.toBeOnTheScreen();
});

test('Cancel blocks the connection before any authentication request', async () => {
  const { user, server } = await connectToReplacedHost();

  await pressButtons(user, 'Cancel');

  await screen.findByText('The connection was cancelled.');
  expect(server.authMethods).toEqual([]);
});

test('Replace logs in and keeps only the new key', async () => {
  const { services, user, server } = await connectToReplacedHost();

  await pressButtons(user, 'Replace');

  await waitFor(() => expect(server.getLoginCount()).toBe(1));
  expect(createStores(services).knownHosts.getState()).toMatchObject([{ fingerprintSha256: server.fingerprint }]);
});
