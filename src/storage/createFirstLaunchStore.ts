import * as v from 'valibot';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';

const firstLaunchSchema = v.object({
  /** Stays true after the sample is deleted, so that the next launch does not install it again. */
  hasInstalledSample: v.boolean(),
});

export type FirstLaunch = v.InferOutput<typeof firstLaunchSchema>;

export function createFirstLaunchStore(storage: RecordStorage): ValueStore<FirstLaunch> {
  return createValueStore(storage, 'firstLaunch', firstLaunchSchema, { hasInstalledSample: false });
}
