import { COLLECTIONS } from '../../../engines/redis/collections/collections';
import { createKey, updateString } from '../../../engines/redis/edit/keyEdits';
import type { WriteTarget } from '../../../engines/redis/edit/writeIfUnchanged';
import { type DraftContent, parseEntry } from './draftText';

/** `draft` must have no problems. */
export function writeDraft(target: WriteTarget, draft: DraftContent): Promise<void> {
  const { type, isNewKey, original, ttlText } = draft;
  const entry = parseEntry(draft);
  if (type === 'string' && original) return updateString(target, original.value, entry.value);
  if (type === 'string' || isNewKey) {
    return createKey(target, { type, entry, ttlSeconds: ttlText === '' ? null : Number(ttlText) });
  }

  const collection = COLLECTIONS[type];
  if (!original) return collection.addMember(target, entry);
  if (!collection.updateMember) throw new Error(`the members of type ${type} are immutable`);
  return collection.updateMember(target, original, entry);
}
