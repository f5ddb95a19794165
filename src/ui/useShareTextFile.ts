import { useServices } from '../services/ServicesContext';
import { type SharedTextFile, shareTextFile } from '../services/shareTextFile';
import { useToast } from './useToast';

/** Returns a function that opens the share sheet for a small text file, and reports a failure in a toast. */
export function useShareTextFile(): (file: SharedTextFile) => Promise<void> {
  const services = useServices();
  const { showError } = useToast();
  return (file) => shareTextFile(services, file).catch(showError);
}
