import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileStore } from '../../src/services/FileStore';
import type { CallStorage } from './connectStorage';

/** Keeps files on the dev server, where the driver process can open them. */
export async function loadFileStore(callStorage: CallStorage): Promise<FileStore> {
  const rootDirectory = await callStorage('getRootDirectory');
  return {
    getAbsolutePath: ({ directory, path }) => `${rootDirectory}/${directory}/${path}`,
    getSize: (location) => callStorage('getSize', location),
    getFreeByteCount: () => callStorage('getFreeByteCount'),
    readBytes: async (location) => fromBase64(await callStorage('readBase64', location)),
    writeText: (location, text) => callStorage('writeText', location, text),
    async openReader(location) {
      let offset = 0;
      return {
        async read(byteCount) {
          const bytes = fromBase64(await callStorage('readBase64', location, { offset, byteCount }));
          offset += bytes.length;
          return bytes;
        },
        close: () => Promise.resolve(),
      };
    },
    async openWriter(location) {
      await callStorage('writeText', location, '');
      return { write: (text) => callStorage('appendText', location, text), close: () => Promise.resolve() };
    },
    copy: (source, destination) => callStorage('copy', source, destination),
    move: (source, destination) => callStorage('move', source, destination),
    delete: (location) => callStorage('delete', location),
    copySampleDatabase: (destination) => callStorage('copySampleDatabase', destination),
  };
}
