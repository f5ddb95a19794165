import * as v from 'valibot';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';
import { integerSchema } from './scalarSchemas';

const documentDraftSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  databaseName: v.string(),
  collectionName: v.string(),
  /** The document as it was read, in Extended JSON. Null for a new document. */
  originalJson: v.nullable(v.string()),
  /** The field that `text` is the value of. Empty when `text` is the whole document. */
  path: v.pipe(v.array(v.union([v.string(), integerSchema])), v.readonly()),
  text: v.string(),
  /** The ObjectId, in hexadecimal, that a new document gets if `text` has no `_id`. */
  defaultId: v.optional(v.string()),
});

/** A MongoDB edit that has been typed and not saved. */
export type DocumentDraft = v.InferOutput<typeof documentDraftSchema>;
export type DocumentDraftStore = CollectionStore<DocumentDraft>;

export function createDocumentDraftStore(storage: RecordStorage): DocumentDraftStore {
  return createCollectionStore(storage, 'documentDrafts', documentDraftSchema);
}
