import { z } from 'zod';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

const documentDraftSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  databaseName: z.string(),
  collectionName: z.string(),
  /** The document as it was read, in Extended JSON. Null for a new document. */
  originalJson: z.string().nullable(),
  /** The field that `text` is the value of. Empty when `text` is the whole document. */
  path: z.array(z.union([z.string(), z.int()])).readonly(),
  text: z.string(),
});

/** A MongoDB edit that has been typed and not saved. */
export type DocumentDraft = z.infer<typeof documentDraftSchema>;
export type DocumentDraftStore = CollectionStore<DocumentDraft>;

export function createDocumentDraftStore(storage: RecordStorage): DocumentDraftStore {
  return createCollectionStore(storage, 'documentDrafts', documentDraftSchema);
}
