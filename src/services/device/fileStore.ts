import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileLocation, FileReader, FileStore, FileWriter } from '../FileStore';
import { prepareDestination, resolveFile } from './resolveFile';

async function getSize(location: FileLocation): Promise<number | null> {
  const file = resolveFile(location);
  return file.exists ? file.size : null;
}

async function openReader(location: FileLocation): Promise<FileReader> {
  const handle = resolveFile(location).open(FileMode.ReadOnly);
  return {
    read: async (byteCount) => handle.readBytes(byteCount),
    close: async () => handle.close(),
  };
}

async function openWriter(location: FileLocation): Promise<FileWriter> {
  const file = prepareDestination(location);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  return {
    write: async (text) => handle.writeBytes(encoder.encode(text)),
    close: async () => handle.close(),
  };
}

async function deleteEntry(location: FileLocation): Promise<void> {
  const file = resolveFile(location);
  const { exists, isDirectory } = Paths.info(file.uri);
  if (!exists) return;
  const entry = isDirectory ? new Directory(file.uri) : file;
  entry.delete();
}

async function copySampleDatabase(destination: FileLocation): Promise<void> {
  const { localUri } = await Asset.fromModule(require('../../../assets/sample/shop.db')).downloadAsync();
  if (localUri === null) throw new Error('localUri of the sample database asset is null');
  await new File(localUri).copy(prepareDestination(destination), { overwrite: true });
}

export const fileStore: FileStore = {
  getAbsolutePath: (location) => decodeURIComponent(new URL(resolveFile(location).uri).pathname),
  getSize,
  getFreeByteCount: async () => Paths.availableDiskSpace,
  readBytes: async (location) => resolveFile(location).bytes(),
  writeText: async (location, text) => prepareDestination(location).write(text),
  openReader,
  openWriter,
  copy: async (source, destination) => resolveFile(source).copy(prepareDestination(destination), { overwrite: true }),
  move: async (source, destination) => resolveFile(source).move(prepareDestination(destination), { overwrite: true }),
  delete: deleteEntry,
  copySampleDatabase,
};
