import { screen, waitFor } from '@testing-library/react-native';
import { createStores } from '../../src/storage/createStores';
import { createTestServices } from '../setup/createTestServices';
import { pressButtons } from '../setup/pressButtons';
import { renderApp, type User } from '../setup/renderApp';
import { openProfileEditor } from '../setup/sessions/openProfileEditor';
import { startLoopbackSshServer } from '../setup/sessions/startLoopbackSshServer';
import { storeTestProfile } from '../setup/sessions/storeTestProfile';

async function connectToBastion(user: User) {
  await openProfileEditor(user, 'Bastion');
  await pressButtons(user, 'Test');
}

async function connectToNewHost() {
  const server = await startLoopbackSshServer();
  const services = createTestServices();
  await storeTestProfile(createStores(services), 'ssh', { ...server, name: 'Bastion' });
  const app = await renderApp(services);
  await connectToBastion(app.user);
  return { ...app, server };
}

test('the first connection shows the algorithm and fingerprint before any login', async () => {
  const { server } = await connectToNewHost();

  expect(await screen.findByText(server.fingerprint)).toBeOnTheScreen();
  expect(screen.getByText('ecdsa-sha2-nistp256')).toBeOnTheScreen();
  expect(server.authMethods).toEqual([]);
});

test('after Trust and a restart, connecting asks nothing', async () => {
  const { server, user, restartApp } = await connectToNewHost();
  await pressButtons(user, 'Trust');
  await waitFor(() => expect(server.getLoginCount()).toBe(1));
  await restartApp();

  await connectToBastion(user);

  await waitFor(() => expect(server.getLoginCount()).toBe(2));
  expect(screen.queryByText(server.fingerprint)).not.toBeOnTheScreen();
});
