import * as v from 'valibot';
import type { SecretStore } from '../services/Services';
import { createQueryTextStore, type QueryTextStore } from './createQueryTextStore';
import type { RecordStorage } from './RecordStorage';
import { integerSchema, positiveIntegerSchema } from './scalarSchemas';

const queryDraftSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  /** The number in the default title of the tab, as in "Query 2". */
  number: positiveIntegerSchema,
  /** The title of the saved query that the tab was opened from. */
  title: v.nullable(v.string()),
  text: v.string(),
  /** The draft with the highest value is the active tab of its profile. */
  activationOrder: integerSchema,
});

export type QueryDraft = v.InferOutput<typeof queryDraftSchema>;
export type QueryDraftStore = QueryTextStore<QueryDraft>;

export function createQueryDraftStore(storage: RecordStorage, secretStore: SecretStore): QueryDraftStore {
  return createQueryTextStore(storage, secretStore, 'queryDrafts', queryDraftSchema);
}
