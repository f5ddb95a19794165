import * as v from 'valibot';
import type { SecretStore } from '../services/Services';
import { createQueryTextStore, type QueryTextStore } from './createQueryTextStore';
import type { RecordStorage } from './RecordStorage';
import { nonBlankTextSchema, timestampSchema, trimmedTextSchema } from './scalarSchemas';

export const savedQuerySchema = v.object({
  id: v.string(),
  /** Null when every profile lists the query. */
  profileId: v.nullable(v.string()),
  title: v.pipe(trimmedTextSchema, v.nonEmpty()),
  text: nonBlankTextSchema,
  updatedAt: timestampSchema,
});

export type SavedQuery = v.InferOutput<typeof savedQuerySchema>;
export type SavedQueryStore = QueryTextStore<SavedQuery>;

export function createSavedQueryStore(storage: RecordStorage, secretStore: SecretStore): SavedQueryStore {
  return createQueryTextStore(storage, secretStore, 'savedQueries', savedQuerySchema);
}
