import { z } from 'zod';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';

const firstLaunchSchema = z.object({
  /** Stays true after the sample is deleted, so that the next launch does not install it again. */
  hasInstalledSample: z.boolean(),
});

export type FirstLaunch = z.infer<typeof firstLaunchSchema>;

export function createFirstLaunchStore(storage: RecordStorage): ValueStore<FirstLaunch> {
  return createValueStore(storage, 'firstLaunch', firstLaunchSchema, { hasInstalledSample: false });
}
