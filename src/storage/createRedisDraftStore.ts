import { z } from 'zod';
import { KEY_TYPES } from '../engines/redis/keys/KeyType';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';

const redisStringSchema = z.union([z.string(), z.object({ bytes: z.string() })]);

const redisDraftSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  databaseIndex: z.int(),
  type: z.enum(KEY_TYPES),
  isNewKey: z.boolean(),
  /** The string or the member as it was read. Null for a new key or a new member. */
  original: z.object({ label: redisStringSchema, value: redisStringSchema }).nullable(),
  keyText: z.string(),
  /** A hash's field or a sorted set's score. */
  labelText: z.string(),
  valueText: z.string(),
  /** `valueText` is written with backslash escapes. */
  isEscaped: z.boolean(),
  ttlText: z.string(),
});

/** A Redis edit that has been typed and not saved. */
export type RedisDraft = z.infer<typeof redisDraftSchema>;
export type RedisDraftStore = CollectionStore<RedisDraft>;

export function createRedisDraftStore(storage: RecordStorage): RedisDraftStore {
  return createCollectionStore(storage, 'redisDrafts', redisDraftSchema);
}
