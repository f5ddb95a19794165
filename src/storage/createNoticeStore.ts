import * as v from 'valibot';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';
import { countSchema } from './scalarSchemas';

const noticesSchema = v.object({ reportedUnreadableCount: countSchema });

/** What the user has already been told. */
export type NoticeStore = ValueStore<v.InferOutput<typeof noticesSchema>>;

export function createNoticeStore(storage: RecordStorage): NoticeStore {
  return createValueStore(storage, 'notices', noticesSchema, { reportedUnreadableCount: 0 });
}
