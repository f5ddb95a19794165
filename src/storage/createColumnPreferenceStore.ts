import * as v from 'valibot';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';
import { finiteNumberSchema } from './scalarSchemas';

const columnPreferenceSchema = v.object({
  /** Identifies one table of one profile. */
  id: v.string(),
  profileId: v.string(),
  hiddenColumnNames: v.array(v.string()),
  resizedColumns: v.array(v.object({ name: v.string(), width: finiteNumberSchema })),
});

export type ColumnPreference = v.InferOutput<typeof columnPreferenceSchema>;
export type ColumnPreferenceStore = CollectionStore<ColumnPreference>;

export function createColumnPreferenceStore(storage: RecordStorage): ColumnPreferenceStore {
  return createCollectionStore(storage, 'columnPreferences', columnPreferenceSchema);
}
