import { basename } from 'node:path';
import type { FileStore } from '../../../src/services/FileStore';
import type { ShareSheet } from '../../../src/services/Services';

/** A file's content at the moment it was shared. */
interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  text: string;
}

export interface TestShareSheet extends ShareSheet {
  readonly sharedFiles: SharedFile[];
  readonly sharedTexts: string[];
}

export function createTestShareSheet(files: FileStore): TestShareSheet {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];

  return {
    sharedFiles,
    sharedTexts,
    async shareFile(location, mimeType) {
      const bytes = await files.readBytes(location);
      sharedFiles.push({ name: basename(location.path), mimeType, bytes, text: Buffer.from(bytes).toString() });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
