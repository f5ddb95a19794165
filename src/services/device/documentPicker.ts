import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import type { FileLocation } from '../FileStore';
import type { DocumentPicker } from '../Services';
import { prepareDestination } from './resolveFile';

async function copyDocument(uri: string, destination: FileLocation): Promise<void> {
  const [result] = await keepLocalCopy({ files: [{ uri, fileName: 'document' }], destination: 'cachesDirectory' });
  if (result.status === 'error') throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  await new File(result.localUri).move(prepareDestination(destination), { overwrite: true });
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return { name: name ?? '', byteCount: size, copyTo: (destination) => copyDocument(uri, destination) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
