import { encodeUtf8 } from '../../../encoding/bytes';

/** Below the average of common tokenizers, so the estimate errs high. A CJK character counts as one token. */
const BYTES_PER_TOKEN = 3;

export function estimateTokenCount(text: string): number {
  return Math.ceil(encodeUtf8(text).length / BYTES_PER_TOKEN);
}

/** Returns the longest prefix of `items` whose texts fit in `tokenCount`. */
export function takeWithinTokenCount<Item>(items: Item[], getText: (item: Item) => string, tokenCount: number): Item[] {
  let usedTokenCount = 0;
  for (const [index, item] of items.entries()) {
    usedTokenCount += estimateTokenCount(getText(item));
    if (usedTokenCount > tokenCount) return items.slice(0, index);
  }
  return items;
}
