import type { Clipboard } from '../../../src/services/Services';

export function createTestClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    async setText(text) {
      clipboardText = text;
    },
  };
}
