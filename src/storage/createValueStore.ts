import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from './ReadableStore';
import type { RecordStorage } from './RecordStorage';

export interface ValueStore<Value> extends ReadableStore<Value> {
  update(changes: Partial<Value>): void;
}

/** Returns a store of one persisted object. */
export function createValueStore<Value extends object>(
  storage: RecordStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: Value,
): ValueStore<Value> {
  const { setState, ...store } = createStore<Value>(() => storage.read(key, schema) ?? defaultValue);
  return {
    ...store,
    update(changes) {
      const value = v.parse(schema, { ...store.getState(), ...changes });
      storage.write(key, value);
      setState(value, true);
    },
  };
}
