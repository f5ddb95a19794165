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
