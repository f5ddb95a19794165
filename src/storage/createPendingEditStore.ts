import * as v from 'valibot';
import { rowEditSchema } from '../engines/sql/edit/RowEdit';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

const pendingEditSchema = v.object({
  ...rowEditSchema.entries,
  profileId: v.string(),
  databaseName: v.string(),
  /** True from just before COMMIT is sent until its answer arrives. If it stays true, the edit may be written. */
  isOutcomeUnknown: v.boolean(),
});

export type PendingEdit = v.InferOutput<typeof pendingEditSchema>;
export type PendingEditStore = CollectionStore<PendingEdit>;

export function createPendingEditStore(storage: RecordStorage): PendingEditStore {
  return createCollectionStore(storage, 'pendingEdits', pendingEditSchema);
}
