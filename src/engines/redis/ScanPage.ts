import type { RedisString } from '../../../modules/database-driver/src';
import { parseName } from './redisStrings';

/** A page may be empty although more follow, and an item may be on several pages. */
export interface ScanPage<Item, Cursor> {
  items: Item[];
  /** Null after the last page. */
  nextCursor: Cursor | null;
}

/** Resolves to the first page for a null cursor. */
export type PageFetcher<Item, Cursor> = (
  cursor: Cursor | null,
  signal?: AbortSignal,
) => Promise<ScanPage<Item, Cursor>>;

/** Text without a glob character matches anywhere in a name. Text in double quotes may hold `\xNN` escapes. */
export function parsePattern(text: string): RedisString | null {
  if (text === '' || text === '*') return null;
  const pattern = parseName(text);
  return pattern === text && !/[*?[\\]/.test(text) ? `*${text}*` : pattern;
}

/** Delivers each item of a whole scan once. */
export async function streamItems<Item extends { id: string }, Cursor>(
  fetchPage: PageFetcher<Item, Cursor>,
  onItems: (items: Item[]) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  const seenIds = new Set<string>();
  let cursor: Cursor | null = null;
  do {
    const page: ScanPage<Item, Cursor> = await fetchPage(cursor, signal);
    const newItems: Item[] = [];
    for (const item of page.items) {
      if (!seenIds.has(item.id)) newItems.push(item);
      seenIds.add(item.id);
    }
    await onItems(newItems);
    cursor = page.nextCursor;
  } while (cursor !== null);
}
