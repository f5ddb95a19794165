import { inspect } from 'node:util';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/setup/createTestServices';
import { fillInputs } from '../../../test/setup/fillInputs';
import { pressButtons } from '../../../test/setup/pressButtons';
import { pressTwice } from '../../../test/setup/pressTwice';
import { renderApp } from '../../../test/setup/renderApp';
import { openProfileEditor } from '../../../test/setup/sessions/openProfileEditor';
import { startLoopbackSshServer } from '../../../test/setup/sessions/startLoopbackSshServer';
import { storeTestProfile } from '../../../test/setup/sessions/storeTestProfile';
import { createStores } from '../../storage/createStores';

const PUBLIC_KEY = 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIBERERERERERERERERERERERERERERERERERERERERER test';

async function renderNewProfile(typeName: string) {
  const { services, user } = await renderApp();
  await screen.findByText('Sample database');
  await pressButtons(user, 'Add connection', typeName);
  const getSavedProfile = () => createStores(services).profiles.getState()[1];
  return { services, user, getSavedProfile };
}

async function renderNewSqliteProfile() {
  const app = await renderNewProfile('SQLite');
  await pressButtons(app.user, 'Create new database');
  fillInputs({ 'File name': 'notes' });
  await pressButtons(app.user, 'Create');
  await screen.findByText('notes.sqlite');
  return app;
}

describe('Connections', () => {
  test('search matches the host', async () => {
    const services = createTestServices();
    const stores = createStores(services);
    await storeTestProfile(stores, 'postgresql', { name: 'Orders', host: 'db.invalid' });
    await storeTestProfile(stores, 'redis', { name: 'Sessions', host: 'cache.invalid' });
    await renderApp(services);
    await screen.findByText('Sample database');

    fillInputs({ Search: 'CACHE' });

    expect(screen.getByText('Sessions')).toBeOnTheScreen();
    expect(screen.queryByText('Orders')).not.toBeOnTheScreen();
  });

  test('deleting a SQLite profile says that it deletes the only copy', async () => {
    const { user } = await renderNewSqliteProfile();

    await pressButtons(user, 'Save', 'Actions for notes.sqlite', 'Delete');

    expect(await screen.findByText(/also deletes notes\.sqlite, the app’s only copy/)).toBeOnTheScreen();
  });

  test('Remove deletes a known host', async () => {
    const services = createTestServices();
    createStores(services).knownHosts.save({
      id: 'web.invalid:22',
      host: 'web.invalid',
      port: 22,
      route: [],
      algorithm: 'ssh-ed25519',
      fingerprintSha256: 'SHA256:abc',
      trustedAt: '2026-11-03T12:00:00.000Z',
    });
    const { user } = await renderApp(services);

    await pressButtons(user, 'More', 'Known hosts', 'Remove web.invalid:22', 'Remove');

    expect(await screen.findByText('No known hosts yet')).toBeOnTheScreen();
  });
});

describe('saved password', () => {
  async function renderSavedProfile() {
    const services = createTestServices();
    await storeTestProfile(createStores(services), 'ssh', await startLoopbackSshServer({ password: 's3cret' }));
    const { user } = await renderApp(services);
    await openProfileEditor(user, 'Test');
    return { services, user };
  }

  test('Test does not send it to an edited address', async () => {
    const { user } = await renderSavedProfile();
    const otherServer = await startLoopbackSshServer({ password: 's3cret' });
    fillInputs({ Port: String(otherServer.port) });
    await screen.findByText(/The saved password belongs to the previous server/);

    await pressButtons(user, 'Test', 'Trust');

    await screen.findByText(/The server requires a login method/);
    expect(otherServer.getLoginCount()).toBe(0);
  });

  test('Remove deletes it from the keychain', async () => {
    const { services, user } = await renderSavedProfile();

    await pressButtons(user, 'Remove Password', 'Save');

    await waitFor(() => expect([...services.secretStore.secrets.values()].join()).not.toContain('s3cret'));
  });
});

describe('profile editor', () => {
  test('technical inputs turn off the keyboard’s corrections', async () => {
    await renderNewProfile('Redis');

    const inputProps = ['Host', 'User', 'Database'].map((label) => screen.getByLabelText(label).props);

    expect(inputProps).toMatchObject(Array(3).fill({ autoCapitalize: 'none', autoCorrect: false, spellCheck: false }));
  });

  test('Save trims the host and not the password', async () => {
    const { services, user, getSavedProfile } = await renderNewProfile('PostgreSQL');
    fillInputs({ Host: 'localhost ', User: 'app', Password: ' two words ' });

    await pressButtons(user, 'Save');

    await screen.findByRole('button', { name: 'Actions for localhost' });
    expect(getSavedProfile()).toMatchObject({ host: 'localhost', tlsMode: 'require' });
    expect([...services.secretStore.secrets.values()]).toEqual([expect.stringContaining('"password":" two words "')]);
  });

  test('a double tap on Save moves a new SQLite file once', async () => {
    const { services, getSavedProfile } = await renderNewSqliteProfile();
    const moveFile = jest.spyOn(services.files, 'move');

    await pressTwice('Save');

    await waitFor(() => expect(getSavedProfile()).toBeDefined());
    expect(moveFile).toHaveBeenCalledTimes(1);
  });

  test('a host of only spaces is refused as missing', async () => {
    const { user, getSavedProfile } = await renderNewProfile('SSH');
    fillInputs({ Host: '   ', User: 'deploy' });

    await pressButtons(user, 'Save');

    expect(await screen.findByText('Enter a host')).toBeOnTheScreen();
    expect(getSavedProfile()).toBeUndefined();
  });

  test('a failed save keeps the form and says why', async () => {
    const { services, user } = await renderNewProfile('Redis');
    fillInputs({ Host: 'localhost' });
    services.secretStore.setFailing(true);

    await pressButtons(user, 'Save');

    expect(await screen.findByText(/The keychain is not available/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('localhost');
  });

  test('a refused password reaches neither the error on screen nor the log', async () => {
    const logMethods = (['debug', 'info', 'log', 'warn', 'error'] as const).map((name) => jest.spyOn(console, name));
    const { host, port, username } = await startLoopbackSshServer();
    const { user } = await renderNewProfile('SSH');
    fillInputs({ Host: host, Port: String(port), User: username, Password: 'wrong-s3cret' });

    await pressButtons(user, 'Test', 'Trust');

    await screen.findByText(/The server rejected the login/);
    expect(screen.queryByText(/s3cret/)).not.toBeOnTheScreen();
    expect(
      inspect(
        logMethods.flatMap((method) => method.mock.calls),
        { depth: null },
      ),
    ).not.toContain('s3cret');
  });

  test('leaving after Paste URL asks first and can keep the values', async () => {
    const { services, user } = await renderNewProfile('PostgreSQL');
    await services.clipboard.setText('mysql://app@db.invalid/shop');
    await pressButtons(user, 'Paste URL');
    await screen.findByDisplayValue('db.invalid');

    await pressButtons(user, 'Cancel', 'Keep editing');

    expect(await screen.findByLabelText('Database')).toHaveDisplayValue('shop');
  });

  test('a public key picked as the private key is refused', async () => {
    const { services, user } = await renderNewProfile('SSH');
    services.documentPicker.queueFile({ name: 'id_ed25519.pub', content: PUBLIC_KEY });
    await pressButtons(user, 'Method');
    await user.press(screen.getByRole('radio', { name: 'Private key' }));

    await user.press(screen.getByLabelText('Private key'));
    await pressButtons(user, 'Choose file');

    expect(await screen.findByText(/This is a public key/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Private key')).toHaveAccessibilityValue({ text: 'None' });
  });

  test('Copy puts the public part of a generated key on the clipboard', async () => {
    const { services, user } = await renderNewProfile('SSH');
    await pressButtons(user, 'Method');
    await user.press(screen.getByRole('radio', { name: 'Private key' }));

    await user.press(screen.getByLabelText('Private key'));
    await pressButtons(user, 'Generate Ed25519 key', 'Copy');

    await waitFor(async () => expect(await services.clipboard.getText()).toMatch(/^ssh-ed25519 \S{68} \S+$/));
  });
});
