import type { KeyValueStore } from '../../../src/services/Services';

export interface TestKeyValueStore extends KeyValueStore {
  readonly values: Map<string, string>;
  /** While true, every write throws. */
  setFailing(isFailing: boolean): void;
}

export function createTestKeyValueStore(): TestKeyValueStore {
  const values = new Map<string, string>();
  let shouldFail = false;

  return {
    values,
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      if (shouldFail) throw new Error(`failed to set the value of key ${key}`);
      values.set(key, value);
    },
    remove(key) {
      values.delete(key);
    },
  };
}
