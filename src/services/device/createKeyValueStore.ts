import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../Services';

export function createKeyValueStore(): KeyValueStore {
  // By default MMKV discards the whole store when its checksum fails.
  return createMMKV({ id: 'workbench', recoveryStrategy: 'recover-on-error' });
}
