import { act, screen, waitFor } from '@testing-library/react-native';
import { saveFakeProvider } from '../dev/ai/saveFakeProvider';
import { createTestServices, type TestServices } from '../test/setup/createTestServices';
import { openTable } from '../test/setup/data-grid/dataGridScreens';
import { runEditorText } from '../test/setup/editor/editorScreen';
import { pressButtons } from '../test/setup/pressButtons';
import { renderApp } from '../test/setup/renderApp';
import { openProfileEditor } from '../test/setup/sessions/openProfileEditor';
import { storeTestProfile } from '../test/setup/sessions/storeTestProfile';
import { waitUntil } from '../test/setup/waitUntil';
import { writeExportFile } from './features/export/writeExportFile';
import { createStores } from './storage/createStores';

const networkApi = jest.fn();

beforeEach(() => {
  networkApi.mockClear();
  Object.assign(globalThis, { fetch: networkApi, XMLHttpRequest: networkApi, WebSocket: networkApi });
});

/** The servers, the provider and the model URL are saved, and the user opens none of them. */
async function renderConfiguredApp() {
  const services = createTestServices();
  jest.spyOn(services.downloader, 'startDownload');
  const stores = createStores(services);
  await storeTestProfile(stores, 'postgresql', { name: 'Orders', host: 'orders.invalid' });
  await storeTestProfile(stores, 'ssh', { name: 'Bastion', host: 'bastion.invalid' });
  await saveFakeProvider(stores);
  stores.aiModelSource.update({ url: 'https://models.invalid/coder.gguf' });
  return renderApp(services);
}

/** Covers every way out of the app: the driver, the AI client, the downloader, links, and JavaScript's own APIs. */
function listNetworkRequests({ driverTransport, aiClients, downloader, openedUrls }: TestServices): unknown[] {
  return [
    ...driverTransport.sentRequests.filter(
      ({ command }) => command.method === 'connect' && command.parameters.engine !== 'sqlite',
    ),
    ...aiClients.requestedUrls,
    ...jest.mocked(downloader.startDownload).mock.calls,
    ...openedUrls,
    ...networkApi.mock.calls,
  ];
}

describe('no network request is made', () => {
  test('by launching, returning from the background or a network change', async () => {
    const { services } = await renderConfiguredApp();
    await screen.findByText('Sample database');

    await act(async () => {
      services.lifecycle.emitAppStatus('background');
      services.lifecycle.emitAppStatus('active');
      services.lifecycle.emitNetworkChange({ isConnected: true });
    });

    expect(listNetworkRequests(services)).toEqual([]);
  });

  test('by any tab of the sample, or by a failed query', async () => {
    const { services, user } = await renderConfiguredApp();

    await openTable(user, 'Sample database', 'categories');
    for (const name of ['Structure', 'ER', 'AI', 'SQL']) await user.press(await screen.findByRole('tab', { name }));
    await runEditorText(user, 'SELECT nam FROM categories');

    expect(listNetworkRequests(services)).toEqual([]);
  });

  test('by viewing a profile, the AI settings or the licenses', async () => {
    const { services, user } = await renderConfiguredApp();

    await openProfileEditor(user, 'Orders');
    await pressButtons(user, 'Cancel', 'Settings', 'Cloud', 'Back', 'On-device', 'Back', 'Open-source licenses');

    expect(listNetworkRequests(services)).toEqual([]);
  });
});

describe('a launch', () => {
  test('deletes the partial file of an export during which the app was killed', async () => {
    const services = createTestServices();
    void writeExportFile({ ...services.files, move: () => new Promise(() => {}) }, 'orders.csv', (writeText) =>
      writeText('id'),
    );
    await waitUntil(() => services.files.listCacheFileNames().includes('orders.csv'));

    await renderApp(services);

    await waitFor(() => expect(services.files.listCacheFileNames()).toEqual([]));
  });

  test('keeps a finished export, which the receiving app may still be reading', async () => {
    const services = createTestServices();
    await writeExportFile(services.files, 'orders.csv', (writeText) => writeText('id\r\n'));

    await renderApp(services);
    await screen.findByText('Sample database');

    expect(services.files.listCacheFileNames()).toEqual(['orders.csv']);
  });
});
