import { throwFileError } from '../errors/throwFileError';
import type { FileLocation, FileStore } from './FileStore';
import { sanitizeFileName } from './sanitizeFileName';
import { getTemporaryLocation } from './temporaryFiles';

/**
 * Creates a file for the share sheet, which exists only once `writeFile` has succeeded. The previous file of its `kind`
 * is deleted only now, because on Android the receiving app can still be reading it after the share sheet has closed.
 */
export async function createSharedFile(
  files: FileStore,
  kind: 'exports' | 'databases' | 'texts',
  fileName: string,
  writeFile: (location: FileLocation) => Promise<void>,
): Promise<FileLocation> {
  const directory: FileLocation = { directory: 'cache', path: `shared/${kind}` };
  const location = { ...directory, path: `${directory.path}/${sanitizeFileName(fileName)}` };
  const partialLocation = getTemporaryLocation(location.path);

  await files.delete(directory).catch(throwFileError);
  try {
    await writeFile(partialLocation);
    await files.move(partialLocation, location).catch(throwFileError);
    return location;
  } catch (error) {
    await files.delete(partialLocation);
    throw error;
  }
}
