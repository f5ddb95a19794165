import type { DocumentPicker, PickedDocument } from '../../../src/services/Services';
import type { NodeFileStore } from '../createNodeFileStore';

interface QueuedFile {
  name: string;
  content: string | Uint8Array;
  /** The size that the picker reports. The default is the size of `content`. */
  byteCount?: number | null;
}

export interface TestDocumentPicker extends DocumentPicker {
  /** Sets the file that the user picks next. With no file queued, the user cancels. */
  queueFile(file: QueuedFile): void;
  releasedNames: string[];
}

export function createTestDocumentPicker(files: NodeFileStore): TestDocumentPicker {
  const documents: PickedDocument[] = [];
  const releasedNames: string[] = [];

  return {
    releasedNames,
    queueFile({ name, content, byteCount = Buffer.byteLength(content) }) {
      const bytes = typeof content === 'string' ? Buffer.from(content) : content;
      documents.push({
        name,
        byteCount,
        copyTo: (destination) => files.writeBytes(destination, bytes),
        release: () => releasedNames.push(name),
      });
    },
    pickDocument: async () => documents.shift() ?? null,
  };
}
