import * as v from 'valibot';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';
import { nonBlankTextSchema, trimmedTextSchema } from './scalarSchemas';

export const snippetSchema = v.object({
  id: v.string(),
  name: v.pipe(trimmedTextSchema, v.nonEmpty()),
  command: nonBlankTextSchema,
});

/** A saved shell command, offered in every terminal. */
export type Snippet = v.InferOutput<typeof snippetSchema>;
export type SnippetStore = CollectionStore<Snippet>;

export function createSnippetStore(storage: RecordStorage): SnippetStore {
  return createCollectionStore(storage, 'snippets', snippetSchema);
}
