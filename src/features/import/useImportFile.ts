import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { IMPORT_DIRECTORY, type ImportFile, pickImportFile } from './pickImportFile';

export interface ImportFileState {
  file: ImportFile | null;
  isPicking: boolean;
  /** Why the last picked file was refused, or null. The file before it stays. */
  error: unknown;
  pickFile: () => void;
}

/** Holds the picked file, and deletes the copies when the component unmounts. */
export function useImportFile(): ImportFileState {
  const services = useServices();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<unknown>(null);

  // A copy that cannot be deleted now goes with the next import, or when the system clears the cache.
  useEffect(() => () => void Promise.allSettled([services.files.delete(IMPORT_DIRECTORY)]), [services]);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    setError(null);
    try {
      setFile((await pickImportFile(services)) ?? file);
    } catch (pickError) {
      services.playHaptic('error');
      setError(pickError);
    }
    setIsPicking(false);
  }

  return { file, isPicking, error, pickFile };
}
