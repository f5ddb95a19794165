import { createGgufHeader } from '../../../../dev/ai/createGgufHeader';
import { createTestServices, type TestServices } from '../../../../test/setup/createTestServices';
import { waitUntil } from '../../../../test/setup/waitUntil';
import { createStores } from '../../../storage/createStores';
import { ModelManager } from './ModelManager';

const MEGABYTE = 1024 ** 2;

async function launchManager(services: TestServices): Promise<ModelManager> {
  const manager = new ModelManager(services, createStores(services).aiModelSource);
  await manager.restoreState();
  return manager;
}

async function startDownload() {
  const services = createTestServices();
  const manager = await launchManager(services);
  await manager.startDownload('https://example.com/tiny.gguf');
  services.downloader.emitProgress({ receivedByteCount: 8, totalByteCount: 24 });
  return { services, manager, downloader: services.downloader, files: services.files };
}

test.each([
  [3.7, false],
  [5.3, true],
])('a device that reports %f GiB has enough memory: %s', async (gigabyteCount, expected) => {
  const services = createTestServices({ device: { totalMemoryByteCount: gigabyteCount * 1024 ** 3 } });

  expect((await launchManager(services)).hasEnoughMemory).toBe(expected);
});

test('a downloaded model is still ready after a restart', async () => {
  const { services, downloader } = await startDownload();
  await downloader.finishDownload(createGgufHeader());

  expect((await launchManager(services)).state.getState()).toEqual({ status: 'ready', byteCount: 24 });
});

test.each([
  ['a web page', new TextEncoder().encode('<!doctype html><title>Model</title>')],
  ['an empty file', new Uint8Array()],
  ['GGUF version 1', createGgufHeader({ version: 1 })],
  ['GGUF without tensors', createGgufHeader({ tensorCount: 0 })],
])('%s is refused and deleted', async (_description, content) => {
  const { manager, downloader, files } = await startDownload();

  await downloader.finishDownload(content);

  expect(manager.state.getState()).toMatchObject({ status: 'absent', error: { code: 'aiModelInvalid' } });
  expect(await files.getSize(downloader.getTask().destination)).toBeNull();
});

test.each([
  { copiesFile: false, megabyteCount: 100 },
  { copiesFile: true, megabyteCount: 1100 },
])(
  'a download that would not leave 200 MB free is cancelled (copiesFile $copiesFile)',
  async ({ copiesFile, megabyteCount }) => {
    const { manager, downloader, files } = await startDownload();
    downloader.copiesFile = copiesFile;
    files.setFreeByteCount(1100 * MEGABYTE);

    downloader.emitProgress({ receivedByteCount: 0, totalByteCount: 1000 * MEGABYTE });
    await waitUntil(() => manager.state.getState().status === 'absent');

    expect(manager.state.getState()).toMatchObject({
      error: { code: 'aiModelTooLarge', values: { megabyteCount } },
    });
    expect(downloader.getTask().status).toBe('cancelled');
  },
);

test('a failed download reports its cause', async () => {
  const { manager, downloader } = await startDownload();

  downloader.failDownload('not found');
  await waitUntil(() => manager.state.getState().status === 'absent');

  expect(manager.state.getState()).toMatchObject({
    error: { code: 'aiDownloadFailed', values: { detail: 'not found' } },
  });
});

async function restartWithPausedDownload() {
  const { services, manager, downloader } = await startDownload();
  await manager.setPaused(true);
  return { manager: await launchManager(services), downloader };
}

test('a paused download keeps its progress after a restart', async () => {
  const { manager } = await restartWithPausedDownload();

  expect(manager.state.getState()).toMatchObject({ isPaused: true, receivedByteCount: 8 });
});

test('a paused download resumes after a restart', async () => {
  const { manager, downloader } = await restartWithPausedDownload();

  await manager.setPaused(false);

  expect(downloader.getTask().status).toBe('running');
});

test.each([
  ['whole', 24, { status: 'ready' }],
  ['partial', 4096, { status: 'absent', error: { code: 'aiDownloadInterrupted' } }],
])('a %s file that arrived while the app was closed is recognized', async (_description, totalByteCount, expected) => {
  const { services, downloader } = await startDownload();
  downloader.emitProgress({ receivedByteCount: 8, totalByteCount });
  downloader.detachListener();
  await downloader.finishDownload(createGgufHeader());

  expect((await launchManager(services)).state.getState()).toMatchObject(expected);
});

test('a deleted model stays absent after a restart', async () => {
  const { services, manager, downloader } = await startDownload();
  await downloader.finishDownload(createGgufHeader());

  await manager.deleteModel();

  expect((await launchManager(services)).state.getState()).toEqual({ status: 'absent' });
});
