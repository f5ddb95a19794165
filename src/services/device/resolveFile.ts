import { File, Paths } from 'expo-file-system';
import type { FileLocation } from '../FileStore';

export function resolveFile({ directory, path }: FileLocation): File {
  return new File(directory === 'documents' ? Paths.document : Paths.cache, path);
}

/** Creates the parent directories of `location` and returns its file. */
export function prepareDestination(location: FileLocation): File {
  const file = resolveFile(location);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
