import { z } from 'zod';
import { rowEditSchema } from '../engines/sql/edit/RowEdit';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

const pendingEditSchema = rowEditSchema.extend({
  profileId: z.string(),
  databaseName: z.string(),
  /** True from just before COMMIT is sent until its answer arrives. If it stays true, the edit may be written. */
  isOutcomeUnknown: z.boolean(),
});

export type PendingEdit = z.infer<typeof pendingEditSchema>;
export type PendingEditStore = CollectionStore<PendingEdit>;

export function createPendingEditStore(storage: RecordStorage): PendingEditStore {
  return createCollectionStore(storage, 'pendingEdits', pendingEditSchema);
}
