import { existsSync, readdirSync, statSync } from 'node:fs';
import { createNodeFileStore, type NodeFileStore, SAMPLE_DATABASE_PATH } from '../createNodeFileStore';
import { createTemporaryDirectory } from '../createTemporaryDirectory';

const DEFAULT_FREE_BYTE_COUNT = 64 * 1024 ** 3;

export interface TestFileStore extends NodeFileStore {
  /** Makes writes fail with ENOSPC once `byteCount` more bytes have been written. */
  setFreeByteCount(byteCount: number): void;
  /** Returns the names of the files at every depth of the cache. */
  listCacheFileNames(): string[];
}

export function createTestFileStore(): TestFileStore {
  const files = createNodeFileStore(createTemporaryDirectory());
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;

  async function writeWithinLimit(byteCount: number, write: () => Promise<void>): Promise<void> {
    if (byteCount > freeByteCount) throw new Error('ENOSPC: no space left on device');
    freeByteCount -= byteCount;
    await write();
  }

  return {
    ...files,
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    listCacheFileNames() {
      const cachePath = files.getAbsolutePath({ directory: 'cache', path: '.' });
      const entries = existsSync(cachePath) ? readdirSync(cachePath, { recursive: true, withFileTypes: true }) : [];
      return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    },
    getFreeByteCount: async () => freeByteCount,
    writeBytes: (location, bytes) => writeWithinLimit(bytes.length, () => files.writeBytes(location, bytes)),
    writeText: (location, text) => writeWithinLimit(Buffer.byteLength(text), () => files.writeText(location, text)),
    async openWriter(location) {
      const writer = await files.openWriter(location);
      return { ...writer, write: (text) => writeWithinLimit(Buffer.byteLength(text), () => writer.write(text)) };
    },
    copy: async (source, destination) =>
      writeWithinLimit((await files.getSize(source)) ?? 0, () => files.copy(source, destination)),
    copySampleDatabase: (destination) =>
      writeWithinLimit(statSync(SAMPLE_DATABASE_PATH).size, () => files.copySampleDatabase(destination)),
  };
}
