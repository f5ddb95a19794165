import { screen } from '@testing-library/react-native';
import { startAiServer } from '../../../test/servers/startAiServer';
import { openAiTab, renderAppWithProvider } from '../../../test/setup/ai/aiScreens';
import { createGgufHeader } from '../../../dev/ai/createGgufHeader';
import { createTestServices } from '../../../test/setup/createTestServices';
import { renderApp } from '../../../test/setup/renderApp';
import { fillInputs, pressButtons } from '../../../test/setup/sessions/connectionScreens';

async function saveCloudProvider(endpoint: string) {
  const app = await renderApp();
  await pressButtons(app.user, 'Settings', 'Cloud');
  await screen.findByLabelText('Endpoint');
  fillInputs({ Endpoint: endpoint, 'API key': 'sk-private', Model: 'canned' });
  await pressButtons(app.user, 'Save');
  return app;
}

test('a saved key is in the keychain and nowhere else', async () => {
  const { services } = await saveCloudProvider('https://api.example.com/v1');
  await screen.findByText('api.example.com');

  expect([...services.secretStore.secrets.values()].join()).toContain('sk-private');
  expect([...services.keyValueStore.values.values()].join()).not.toContain('sk-private');
});

test('a cloud endpoint without HTTPS is refused beside its field', async () => {
  await saveCloudProvider('http://api.example.com/v1');

  expect(await screen.findByText('A cloud endpoint must start with https://')).toBeOnTheScreen();
});

test('a changed endpoint does not receive the previous key', async () => {
  const server = await startAiServer();
  const { user } = await renderAppWithProvider({ type: 'server' });
  await pressButtons(user, 'Settings', 'Own server');
  await screen.findByDisplayValue('test-key');

  fillInputs({ Endpoint: server.endpoint });
  await pressButtons(user, 'Test');
  await screen.findByText(/The model answered/);

  expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

test.each([
  { gigabyteCount: 5.5, hasModel: true, isOffered: true },
  { gigabyteCount: 5.5, hasModel: false, isOffered: false },
  { gigabyteCount: 3.7, hasModel: true, isOffered: false },
])(
  'On-device with $gigabyteCount GiB and hasModel $hasModel is offered: $isOffered',
  async ({ gigabyteCount, hasModel, isOffered }) => {
    const services = createTestServices({ device: { totalMemoryByteCount: gigabyteCount * 1024 ** 3 } });
    if (hasModel)
      await services.files.writeBytes({ directory: 'cache', path: 'models/model.gguf' }, createGgufHeader());
    const { user } = await renderApp(services);

    await openAiTab(user);

    expect(screen.queryByRole('radio', { name: 'On-device' }) !== null).toBe(isOffered);
  },
);
