import type { Services } from '../services/Services';
import { createSettingsStore, type Settings } from './createSettingsStore';
import type { ValueStore } from './createValueStore';
import type { ReadableStore } from './ReadableStore';
import { RecordStorage, type UnreadableRecord } from './RecordStorage';

export interface Stores {
  unreadableRecords: ReadableStore<UnreadableRecord[]>;
  settings: ValueStore<Settings>;
}

export function createStores(services: Pick<Services, 'keyValueStore' | 'secretStore' | 'createUuid'>): Stores {
  const storage = new RecordStorage(services.keyValueStore);
  return {
    unreadableRecords: storage.unreadableRecords,
    settings: createSettingsStore(storage),
  };
}
