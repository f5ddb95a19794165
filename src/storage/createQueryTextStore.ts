import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { SecretStore } from '../services/Services';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

/** The keychain is not built for long values, so a longer text comes back masked after a restart. */
const MAX_KEYCHAIN_TEXT_LENGTH = 100_000;

export interface QueryTextStore<Item> extends Omit<CollectionStore<Item>, 'save' | 'saveAll'> {
  /** `maskedText` is `item.text` without its passwords. The caller masks them, because only it knows the language. */
  save(item: Item, maskedText: string): void;
  /** Changes a record's text in memory only, until the next `save`. */
  stageText(id: string, text: string): void;
}

/** Returns a collection whose key-value records hold only masked text. A text with a password goes to the keychain. */
export function createQueryTextStore<Item extends { id: string; text: string }>(
  storage: RecordStorage,
  secretStore: SecretStore,
  name: string,
  schema: v.GenericSchema<unknown, Item>,
): QueryTextStore<Item> {
  const recordSchema = v.intersect([schema, v.object({ isMasked: v.optional(v.boolean()) })]);
  const records = createCollectionStore(storage, name, recordSchema);
  const fullTexts = new Map<string, string>();
  const listItems = (): Item[] =>
    records.getState().map((record) => ({ ...record, text: fullTexts.get(record.id) ?? record.text }));
  const { setState, ...store } = createStore<Item[]>(listItems);
  let keychainQueue: Promise<unknown> = Promise.resolve();

  function stageText(id: string, text: string): void {
    fullTexts.set(id, text);
    setState(listItems(), true);
  }

  /** If the keychain fails, the masked text remains, and the editor asks for the password before it runs that. */
  function queueKeychainAccess(id: string, access: (key: string) => Promise<void>): void {
    keychainQueue = keychainQueue.then(() => Promise.allSettled([access(`${name}.${id}`)]));
  }

  function save(item: Item, maskedText: string): void {
    const { id, text } = item;
    const wasMasked = records.find(id)?.isMasked;
    const isMasked = maskedText !== text;
    records.save({ ...item, text: maskedText, isMasked });
    stageText(id, text);
    if (isMasked && text.length <= MAX_KEYCHAIN_TEXT_LENGTH) {
      // An older text left in the keychain would replace this one at the next launch.
      queueKeychainAccess(id, (key) => secretStore.setSecret(key, text).catch(() => secretStore.deleteSecret(key)));
    } else if (wasMasked) {
      queueKeychainAccess(id, (key) => secretStore.deleteSecret(key));
    }
  }

  function removeWhere(predicate: (item: Item) => boolean): void {
    for (const { id } of store.getState().filter(predicate)) {
      if (records.find(id)?.isMasked) queueKeychainAccess(id, (key) => secretStore.deleteSecret(key));
      records.remove(id);
      fullTexts.delete(id);
    }
    setState(listItems(), true);
  }

  for (const { id } of records.getState().filter((record) => record.isMasked)) {
    queueKeychainAccess(id, async (key) => {
      const text = await secretStore.getSecret(key);
      if (text !== null && !fullTexts.has(id)) stageText(id, text);
    });
  }

  return {
    ...store,
    find: (id) => store.getState().find((item) => item.id === id),
    save,
    stageText,
    remove: (id) => removeWhere((item) => item.id === id),
    removeWhere,
  };
}
