import { z } from 'zod';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';

const noticesSchema = z.object({ reportedUnreadableCount: z.int().nonnegative() });

/** What the user has already been told. */
export type NoticeStore = ValueStore<z.infer<typeof noticesSchema>>;

export function createNoticeStore(storage: RecordStorage): NoticeStore {
  return createValueStore(storage, 'notices', noticesSchema, { reportedUnreadableCount: 0 });
}
