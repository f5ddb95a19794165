import { toBase64 } from '@exodus/bytes/base64.js';
import type { DocumentPicker } from '../../src/services/Services';
import type { CallStorage } from './connectStorage';

function pickFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createDocumentPicker(callStorage: CallStorage): DocumentPicker {
  return {
    async pickDocument() {
      const file = await pickFile();
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        copyTo: async (destination) =>
          callStorage('writeBase64', destination, toBase64(new Uint8Array(await file.arrayBuffer()))),
        release: () => undefined,
      };
    },
  };
}
