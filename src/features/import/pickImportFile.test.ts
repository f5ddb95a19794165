import { createTestServices } from '../../../test/setup/createTestServices';
import { MAX_IMPORT_BYTE_COUNT, pickImportFile } from './pickImportFile';

test('a file over 50 MB is refused before it is read', async () => {
  const copyTo = jest.fn();
  const documentPicker = {
    pickDocument: async () => ({ name: 'large.csv', byteCount: MAX_IMPORT_BYTE_COUNT + 1, copyTo, release: jest.fn() }),
  };

  await expect(pickImportFile({ ...createTestServices(), documentPicker })).rejects.toMatchObject({
    code: 'importFileTooLarge',
  });
  expect(copyTo).not.toHaveBeenCalled();
});

test('a file over 50 MB is refused when its provider reports no size', async () => {
  const services = createTestServices();
  services.documentPicker.queueFile({
    name: 'large.csv',
    content: new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1),
    byteCount: null,
  });

  await expect(pickImportFile(services)).rejects.toMatchObject({ code: 'importFileTooLarge' });
});
