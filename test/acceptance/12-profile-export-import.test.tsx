import { screen, waitFor } from '@testing-library/react-native';
import { createStores } from '../../src/storage/createStores';
import { createTestServices } from '../setup/createTestServices';
import { fillInputs } from '../setup/fillInputs';
import { pressButtons } from '../setup/pressButtons';
import { renderApp } from '../setup/renderApp';
import { startLoopbackSshServer } from '../setup/sessions/startLoopbackSshServer';
import { storeTestProfile } from '../setup/sessions/storeTestProfile';

async function exportProfiles() {
  const server = await startLoopbackSshServer({ password: 'ssh-s3cret' });
  const services = createTestServices();
  const stores = createStores(services);
  const bastion = await storeTestProfile(stores, 'ssh', { ...server, name: 'Bastion' });
  await storeTestProfile(stores, 'postgresql', { name: 'Orders', password: 'db-s3cret', tunnelProfileId: bastion.id });
  const { user } = await renderApp(services);

  await pressButtons(user, 'More', 'Export profiles');
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  return { server, services, user, fileText: services.shareSheet.sharedFiles[0]!.text };
}

test('the exported file names the profiles and holds no password', async () => {
  const { fileText } = await exportProfiles();

  expect(JSON.parse(fileText).profiles).toMatchObject([{ name: 'Bastion' }, { name: 'Orders' }]);
  expect(fileText).not.toContain('s3cret');
});

async function openReimportedProfile() {
  const { server, services, user, fileText } = await exportProfiles();
  services.documentPicker.queueFile({ name: 'profiles.json', content: fileText });
  await pressButtons(user, 'More', 'Import profiles');
  await screen.findByText('Imported 2 profiles');
  await user.press(screen.getAllByRole('button', { name: 'Orders' })[1]!);
  await screen.findByRole('heading', { name: 'Enter credentials' });
  return { server, user };
}

test('a reimported profile asks for credentials, although the same host has a stored password', async () => {
  await openReimportedProfile();

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('a reimported profile logs in with the entered password', async () => {
  const { server, user } = await openReimportedProfile();
  fillInputs({ Password: 'ssh-s3cret' });

  await pressButtons(user, 'Connect', 'Trust');

  await waitFor(() => expect(server.getLoginCount()).toBe(1));
});
