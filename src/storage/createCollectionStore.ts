import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from './ReadableStore';
import type { RecordStorage } from './RecordStorage';

/** The state is the list of records in the order in which they were first saved. */
export interface CollectionStore<Item> extends ReadableStore<Item[]> {
  find(id: string): Item | undefined;
  /** Adds `item`, or replaces the record that has its id. */
  save(item: Item): void;
  /** Notifies subscribers once, also when a write fails after others have succeeded. */
  saveAll(items: Item[]): void;
  remove(id: string): void;
  removeWhere(predicate: (item: Item) => boolean): void;
}

/**
 * Returns a store of persisted records, each under the key `<name>/<id>`. A change is written before subscribers
 * see it, and only the fields that `schema` declares are written.
 */
export function createCollectionStore<Item extends { id: string }>(
  storage: RecordStorage,
  name: string,
  schema: v.GenericSchema<unknown, Item>,
): CollectionStore<Item> {
  const entrySchema = v.object({ sequence: v.number(), item: schema });
  const storedEntries = storage
    .listKeys(`${name}/`)
    .flatMap((key) => storage.read(key, entrySchema) ?? [])
    .sort((first, second) => first.sequence - second.sequence);
  const entries = new Map(storedEntries.map((entry) => [entry.item.id, entry]));
  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;

  const listItems = (): Item[] => Array.from(entries.values(), (entry) => entry.item);
  const { setState, ...store } = createStore<Item[]>(listItems);

  function saveAll(items: Item[]): void {
    try {
      for (const item of items) {
        const entry = { sequence: entries.get(item.id)?.sequence ?? ++lastSequence, item: v.parse(schema, item) };
        storage.write(`${name}/${item.id}`, entry);
        entries.set(item.id, entry);
      }
    } finally {
      setState(listItems(), true);
    }
  }

  function removeWhere(predicate: (item: Item) => boolean): void {
    for (const { id } of store.getState().filter(predicate)) {
      storage.remove(`${name}/${id}`);
      entries.delete(id);
    }
    setState(listItems(), true);
  }

  return {
    ...store,
    find: (id) => entries.get(id)?.item,
    save: (item) => saveAll([item]),
    saveAll,
    remove: (id) => removeWhere((item) => item.id === id),
    removeWhere,
  };
}
