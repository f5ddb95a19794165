import type { KeyValueStore } from '../../src/services/Services';
import type { CallStorage } from './connectStorage';

/** Reads from a copy in memory, because the interface is synchronous, and sends each write to the dev server. */
export async function loadKeyValueStore(callStorage: CallStorage): Promise<KeyValueStore> {
  const values = new Map(await callStorage('listValues'));
  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      values.set(key, value);
      void callStorage('setValue', key, value);
    },
    remove(key) {
      values.delete(key);
      void callStorage('removeValue', key);
    },
  };
}
