import * as v from 'valibot';
import { KEY_TYPES } from '../engines/redis/keys/KeyType';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import type { RecordStorage } from './RecordStorage';
import { integerSchema } from './scalarSchemas';

const redisStringSchema = v.union([v.string(), v.object({ bytes: v.string() })]);

const redisDraftSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  databaseIndex: integerSchema,
  type: v.picklist(KEY_TYPES),
  isNewKey: v.boolean(),
  /** The string or the member as it was read. Null for a new key or a new member. */
  original: v.nullable(v.object({ label: redisStringSchema, value: redisStringSchema })),
  keyText: v.string(),
  /** A hash's field or a sorted set's score. */
  labelText: v.string(),
  valueText: v.string(),
  /** `valueText` is written with backslash escapes. */
  isEscaped: v.boolean(),
  ttlText: v.string(),
  /** True from just before the write is sent until its reply arrives. If it stays true, the edit may be written. */
  isOutcomeUnknown: v.optional(v.boolean()),
});

/** A Redis edit that has been typed and not saved. */
export type RedisDraft = v.InferOutput<typeof redisDraftSchema>;
export type RedisDraftStore = CollectionStore<RedisDraft>;

export function createRedisDraftStore(storage: RecordStorage): RedisDraftStore {
  return createCollectionStore(storage, 'redisDrafts', redisDraftSchema);
}
