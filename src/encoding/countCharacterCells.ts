const WIDE_CHARACTERS = /[\u1100-\u115f\u2190-\ud7ff\uf900-\uffef]/g;

/** Returns the width of `text` in a monospaced font, where a CJK character or a symbol takes two cells. */
export function countCharacterCells(text: string): number {
  return text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}
