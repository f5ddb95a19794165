import { z } from 'zod';
import type { SecretStore } from '../services/Services';
import { createQueryTextStore, type QueryTextStore } from './createQueryTextStore';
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
export type SavedQueryStore = QueryTextStore<SavedQuery>;

export function createSavedQueryStore(storage: RecordStorage, secretStore: SecretStore): SavedQueryStore {
  return createQueryTextStore(storage, secretStore, 'savedQueries', savedQuerySchema);
}
