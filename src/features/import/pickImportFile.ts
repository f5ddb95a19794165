import { AppError } from '../../errors/AppError';
import { copyPickedDocument } from '../../services/copyPickedDocument';
import type { FileLocation } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { getTemporaryLocation } from '../../services/temporaryFiles';

export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;
export const IMPORT_DIRECTORY = getTemporaryLocation('imports');

/** A private copy of the picked document, so that every pass reads the same bytes. */
export interface ImportFile {
  name: string;
  byteCount: number;
  location: FileLocation;
}

function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError(
      'importFileTooLarge',
      `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`,
      {
        megabyteCount: MAX_IMPORT_BYTE_COUNT / 1024 / 1024,
      },
    );
  }
}

/** Returns null when the user closes the picker. */
export async function pickImportFile(services: Services): Promise<ImportFile | null> {
  const document = await services.documentPicker.pickDocument();
  if (!document) return null;

  const location = { ...IMPORT_DIRECTORY, path: `${IMPORT_DIRECTORY.path}/${services.createUuid()}` };
  const byteCount = await copyPickedDocument(services.files, document, location, assertImportSize);
  return { name: document.name, byteCount, location };
}
