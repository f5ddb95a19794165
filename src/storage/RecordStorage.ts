import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/Services';

const FORMAT_VERSION = 1;
const UNREADABLE_PREFIX = 'unreadable/';

const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

export interface UnreadableRecord {
  key: string;
  text: string;
}

/**
 * Keeps each record as versioned JSON under its own key, so that one damaged record affects no other.
 * A record that fails validation moves to an `unreadable/` key, where no later write replaces it.
 */
export class RecordStorage {
  readonly unreadableRecords = createStore<UnreadableRecord[]>(() => []);
  private readonly keyValueStore: KeyValueStore;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
    this.loadUnreadableRecords();
  }

  listKeys(prefix: string): string[] {
    return this.keyValueStore.getAllKeys().filter((key) => key.startsWith(prefix));
  }

  read<Data>(key: string, schema: v.GenericSchema<unknown, Data>): Data | undefined {
    const text = this.keyValueStore.getString(key);
    if (text === undefined) return undefined;
    try {
      return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).data);
    } catch {
      this.moveToUnreadable({ key, text });
      return undefined;
    }
  }

  write(key: string, data: unknown): void {
    this.keyValueStore.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  remove(key: string): void {
    this.keyValueStore.remove(key);
  }

  private moveToUnreadable({ key, text }: UnreadableRecord): void {
    const index = this.unreadableRecords.getState().length;
    this.keyValueStore.set(`${UNREADABLE_PREFIX}${index}/${key}`, text);
    this.keyValueStore.remove(key);
    this.loadUnreadableRecords();
  }

  private loadUnreadableRecords(): void {
    const records = this.listKeys(UNREADABLE_PREFIX).map((key) => ({
      key,
      text: this.keyValueStore.getString(key) ?? '',
    }));
    this.unreadableRecords.setState(records, true);
  }
}
