import { sanitizeFileName } from '../services/sanitizeFileName';
import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Returns a function that opens the share sheet for a small text file, and reports a failure in a toast. */
export function useShareTextFile(): (file: TextFile) => Promise<void> {
  const { files, shareSheet } = useServices();
  const { showError } = useToast();
  return async ({ name, mimeType, text }) => {
    const location = { directory: 'cache', path: `shared/${sanitizeFileName(name)}` } as const;
    try {
      await files.writeText(location, text);
      await shareSheet.shareFile(location, mimeType);
    } catch (error) {
      showError(error);
    }
  };
}
