import type { FileStore } from '../../src/services/FileStore';
import type { ShareSheet } from '../../src/services/Services';

function downloadBlob(blob: Blob, fileName: string): void {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

/** Downloads what a phone would share. */
export function createShareSheet(files: FileStore): ShareSheet {
  return {
    async shareFile(location, mimeType) {
      const bytes = new Uint8Array(await files.readBytes(location));
      downloadBlob(new Blob([bytes], { type: mimeType }), location.path.slice(location.path.lastIndexOf('/') + 1));
    },
    shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared.txt'),
  };
}
