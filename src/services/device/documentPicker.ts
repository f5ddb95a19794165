import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileLocation } from '../FileStore';
import type { DocumentPicker } from '../Services';
import { prepareDestination } from './resolveFile';

async function copyDocument(uri: string, destination: FileLocation): Promise<void> {
  const [result] = await keepLocalCopy({ files: [{ uri, fileName: 'document' }], destination: 'cachesDirectory' });
  if (result.status === 'error') throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  const file = new File(result.localUri);
  const temporaryDirectory = file.parentDirectory;
  try {
    await file.move(prepareDestination(destination), { overwrite: true });
  } finally {
    temporaryDirectory.delete();
  }
}

/** On iOS `uri` names a copy in the app's temporary directory. On Android it names the user's own file. */
function releaseDocument(uri: string): void {
  if (Platform.OS !== 'ios') return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return {
        name: name ?? '',
        byteCount: size,
        copyTo: (destination) => copyDocument(uri, destination),
        release: () => releaseDocument(uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
