import { z } from 'zod';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

export const snippetSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1),
  command: z.string().regex(/\S/),
});

/** A saved shell command, offered in every terminal. */
export type Snippet = z.infer<typeof snippetSchema>;
export type SnippetStore = CollectionStore<Snippet>;

export function createSnippetStore(storage: RecordStorage): SnippetStore {
  return createCollectionStore(storage, 'snippets', snippetSchema);
}
