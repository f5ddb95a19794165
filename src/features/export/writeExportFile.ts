import { throwFileError } from '../../errors/throwFileError';
import { createSharedFile } from '../../services/createSharedFile';
import type { FileLocation, FileStore } from '../../services/FileStore';

export type WriteText = (text: string) => Promise<void>;

/** Writes a file for the share sheet. When `writeContent` fails, no file remains. */
export function writeExportFile(
  files: FileStore,
  fileName: string,
  writeContent: (writeText: WriteText) => Promise<void>,
): Promise<FileLocation> {
  return createSharedFile(files, 'exports', fileName, async (location) => {
    const writer = await files.openWriter(location).catch(throwFileError);
    await writeContent((text) => writer.write(text).catch(throwFileError)).finally(() =>
      writer.close().catch(throwFileError),
    );
  });
}
