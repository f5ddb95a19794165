import { AppError } from '../../errors/AppError';
import { getErrorMessage } from '../../errors/getErrorMessage';
import type { FileLocation, FileStore } from '../../services/FileStore';

const EXPORT_DIRECTORY: FileLocation = { directory: 'cache', path: 'exports' };
/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

export type WriteText = (text: string) => Promise<void>;

function throwWriteError(error: unknown): never {
  throw new AppError('fileAccessFailed', `export file could not be written: ${getErrorMessage(error)}`);
}

export function getExportFileName(name: string, extension: string): string {
  const baseName = name.replace(/[\u0000-\u001f/\\:*?"<>|%#]/g, '_').replace(/^[.\s]+/, '');
  return `${Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') || 'export'}.${extension}`;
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
  const location = { ...EXPORT_DIRECTORY, path: `${EXPORT_DIRECTORY.path}/${fileName}` };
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
