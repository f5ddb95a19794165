import { createTestServices } from '../../../test/setup/createTestServices';
import { pickTextFile } from './pickTextFile';

test.each([
  ['accepted', { content: 'key' }],
  ['not text', { content: new Uint8Array([0xc3]) }],
  ['too large', { content: 'a long key', byteCount: null }],
])('the cache keeps no copy of a file that is %s', async (_description, file) => {
  const services = createTestServices();
  services.documentPicker.queueFile({ name: 'id_ed25519', ...file });

  await Promise.allSettled([pickTextFile(services, 4)]);

  expect(services.files.listCacheFileNames()).toEqual([]);
});

test('a document that is refused unread is released', async () => {
  const services = createTestServices();
  services.documentPicker.queueFile({ name: 'id_ed25519', content: 'a long key' });

  await Promise.allSettled([pickTextFile(services, 4)]);

  expect(services.documentPicker.releasedNames).toEqual(['id_ed25519']);
});

test('a document is released when its copy cannot be deleted', async () => {
  const services = createTestServices();
  services.documentPicker.queueFile({ name: 'id_ed25519', content: 'key' });
  jest.spyOn(services.files, 'delete').mockRejectedValue(new Error('EIO'));

  await Promise.allSettled([pickTextFile(services, 4)]);

  expect(services.documentPicker.releasedNames).toEqual(['id_ed25519']);
});

test('a full disk is reported as a file failure', async () => {
  const services = createTestServices();
  services.documentPicker.queueFile({ name: 'id_ed25519', content: 'key' });
  services.files.setFreeByteCount(0);

  await expect(pickTextFile(services, 4)).rejects.toMatchObject({ code: 'fileAccessFailed' });
});
