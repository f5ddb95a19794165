import { z } from 'zod';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

export const savedQuerySchema = z.object({
  id: z.string(),
  /** Null when every profile lists the query. */
  profileId: z.string().nullable(),
  title: z.string().trim().min(1),
  text: z.string().regex(/\S/),
  updatedAt: z.iso.datetime(),
});

export type SavedQuery = z.infer<typeof savedQuerySchema>;
export type SavedQueryStore = CollectionStore<SavedQuery>;

export function createSavedQueryStore(storage: RecordStorage): SavedQueryStore {
  return createCollectionStore(storage, 'savedQueries', savedQuerySchema);
}
