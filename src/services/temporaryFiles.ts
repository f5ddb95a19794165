import type { FileLocation, FileStore } from './FileStore';

const TEMPORARY_DIRECTORY: FileLocation = { directory: 'cache', path: 'temporary' };

/** Returns a location for work in progress. The next launch deletes it if the app is killed before its owner does. */
export function getTemporaryLocation(name: string): FileLocation {
  return { ...TEMPORARY_DIRECTORY, path: `${TEMPORARY_DIRECTORY.path}/${name}` };
}

export function deleteTemporaryFiles(files: FileStore): Promise<void> {
  return files.delete(TEMPORARY_DIRECTORY);
}
