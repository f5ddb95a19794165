import { z } from 'zod';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

const columnPreferenceSchema = z.object({
  /** Identifies one table of one profile. */
  id: z.string(),
  profileId: z.string(),
  hiddenColumnNames: z.array(z.string()),
  resizedColumns: z.array(z.object({ name: z.string(), width: z.number() })),
});

export type ColumnPreference = z.infer<typeof columnPreferenceSchema>;
export type ColumnPreferenceStore = CollectionStore<ColumnPreference>;

export function createColumnPreferenceStore(storage: RecordStorage): ColumnPreferenceStore {
  return createCollectionStore(storage, 'columnPreferences', columnPreferenceSchema);
}
