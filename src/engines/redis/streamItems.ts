import type { PageFetcher, ScanPage } from './ScanPage';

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
