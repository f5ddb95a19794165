import * as v from 'valibot';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { Settings } from './createSettingsStore';
import type { ReadableStore } from './ReadableStore';
import type { RecordStorage } from './RecordStorage';
import { countSchema, timestampSchema } from './scalarSchemas';

/** The whole history is read at launch, so an entry for a longer script keeps only an excerpt. */
const MAX_TEXT_LENGTH = 50_000;
const EXCERPT_LENGTH = 1_000;

const historyEntrySchema = v.object({
  id: v.string(),
  profileId: v.string(),
  text: v.string(),
  isExcerpt: v.boolean(),
  ranAt: timestampSchema,
  durationMs: countSchema,
  rowCount: v.nullable(countSchema),
  error: v.nullable(v.string()),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
type NewHistoryEntry = Omit<HistoryEntry, 'id' | 'ranAt' | 'isExcerpt'>;

/** The state lists the oldest entry first. */
export interface HistoryStore extends Omit<CollectionStore<HistoryEntry>, 'save' | 'saveAll'> {
  /** The caller masks passwords in `text` and `error`, because only it knows their language. */
  record(entry: NewHistoryEntry): void;
}

export function createHistoryStore(
  storage: RecordStorage,
  settings: ReadableStore<Settings>,
  createUuid: () => string,
): HistoryStore {
  const { save, saveAll, ...store } = createCollectionStore(storage, 'history', historyEntrySchema);

  function applyLimit(): void {
    const expiredEntries = new Set(store.getState().slice(0, -settings.getState().historyLimit));
    if (expiredEntries.size > 0) store.removeWhere((entry) => expiredEntries.has(entry));
  }
  settings.subscribe(applyLimit);

  return {
    ...store,
    record(entry) {
      const isExcerpt = entry.text.length > MAX_TEXT_LENGTH;
      save({
        ...entry,
        id: createUuid(),
        text: isExcerpt ? entry.text.slice(0, EXCERPT_LENGTH) : entry.text,
        isExcerpt,
        ranAt: new Date().toISOString(),
        durationMs: Math.round(entry.durationMs),
      });
      applyLimit();
    },
  };
}
