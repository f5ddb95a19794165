import { AppError } from '../../errors/AppError';
import { getErrorMessage } from '../../errors/getErrorMessage';
import type { FileLocation, FileStore } from '../../services/FileStore';
import { sanitizeFileName } from '../../services/sanitizeFileName';

const EXPORT_DIRECTORY: FileLocation = { directory: 'cache', path: 'exports' };

export type WriteText = (text: string) => Promise<void>;

function throwWriteError(error: unknown): never {
  throw new AppError('fileAccessFailed', `export file could not be written: ${getErrorMessage(error)}`);
}

/**
 * Writes a file for the share sheet, and deletes it when `writeContent` fails. The previous export is deleted only
 * now, because on Android the receiving app can still be reading it after the share sheet has closed.
 */
export async function writeExportFile(
  files: FileStore,
  fileName: string,
  writeContent: (writeText: WriteText) => Promise<void>,
): Promise<FileLocation> {
  const location = { ...EXPORT_DIRECTORY, path: `${EXPORT_DIRECTORY.path}/${sanitizeFileName(fileName)}` };
  await files.delete(EXPORT_DIRECTORY).catch(throwWriteError);
  try {
    const writer = await files.openWriter(location).catch(throwWriteError);
    await writeContent((text) => writer.write(text).catch(throwWriteError)).finally(() =>
      writer.close().catch(throwWriteError),
    );
    return location;
  } catch (error) {
    await files.delete(location);
    throw error;
  }
}
