import { copyFile, mkdir, open, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { statSync } from 'node:fs';
import { dirname, resolve, sep } from 'node:path';
import type { FileLocation, FileStore } from '../../src/services/FileStore';

export const SAMPLE_DATABASE_PATH = resolve(__dirname, '../../assets/sample/shop.db');

export interface NodeFileStore extends FileStore {
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
}

export function isInsideDirectory(path: string, directory: string): boolean {
  return resolve(path).startsWith(directory + sep);
}

/** Keeps the app's sandbox in `rootDirectory` as real files, so that the driver process can open them. */
export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  function getAbsolutePath({ directory, path }: FileLocation): string {
    const absolutePath = resolve(rootDirectory, directory, path);
    if (!isInsideDirectory(absolutePath, rootDirectory)) {
      throw new Error(`location must be inside the sandbox, received ${directory}/${path}`);
    }
    return absolutePath;
  }

  async function prepareDestination(location: FileLocation): Promise<string> {
    const path = getAbsolutePath(location);
    await mkdir(dirname(path), { recursive: true });
    return path;
  }

  return {
    getAbsolutePath,
    getSize: async (location) => statSync(getAbsolutePath(location), { throwIfNoEntry: false })?.size ?? null,
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    readBytes: async (location) => new Uint8Array(await readFile(getAbsolutePath(location))),
    writeBytes: async (location, bytes) => writeFile(await prepareDestination(location), bytes),
    writeText: async (location, text) => writeFile(await prepareDestination(location), text),
    async openReader(location) {
      const file = await open(getAbsolutePath(location), 'r');
      return {
        async read(byteCount) {
          const { buffer, bytesRead } = await file.read(new Uint8Array(byteCount), 0, byteCount);
          return buffer.subarray(0, bytesRead);
        },
        close: () => file.close(),
      };
    },
    async openWriter(location) {
      const file = await open(await prepareDestination(location), 'w');
      return { write: (text) => file.appendFile(text), close: () => file.close() };
    },
    copy: async (source, destination) => copyFile(getAbsolutePath(source), await prepareDestination(destination)),
    move: async (source, destination) => rename(getAbsolutePath(source), await prepareDestination(destination)),
    delete: async (location) => rm(getAbsolutePath(location), { recursive: true, force: true }),
    copySampleDatabase: async (destination) => copyFile(SAMPLE_DATABASE_PATH, await prepareDestination(destination)),
  };
}
