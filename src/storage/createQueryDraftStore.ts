import { z } from 'zod';
import type { SecretStore } from '../services/Services';
import { createQueryTextStore, type QueryTextStore } from './createQueryTextStore';
import type { RecordStorage } from './RecordStorage';

const queryDraftSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  /** The number in the default title of the tab, as in "Query 2". */
  number: z.int().positive(),
  /** The title of the saved query that the tab was opened from. */
  title: z.string().nullable(),
  text: z.string(),
  /** The draft with the highest value is the active tab of its profile. */
  activationOrder: z.int(),
});

export type QueryDraft = z.infer<typeof queryDraftSchema>;
export type QueryDraftStore = QueryTextStore<QueryDraft>;

export function createQueryDraftStore(storage: RecordStorage, secretStore: SecretStore): QueryDraftStore {
  return createQueryTextStore(storage, secretStore, 'queryDrafts', queryDraftSchema);
}
