const SMART_SINGLE_QUOTE = /^[‘’‚‹›]$/;
/** The French keyboard puts a no-break space inside its guillemets. */
const SMART_DOUBLE_QUOTE = /^([“”„]|«[\u00A0\u202F]?|[\u00A0\u202F]?»)$/;
const SMART_DASH = /^[–—]$/;

function getTypedText(removedText: string, insertedText: string): string {
  if (SMART_SINGLE_QUOTE.test(insertedText)) return "'";
  if (SMART_DOUBLE_QUOTE.test(insertedText)) return '"';
  if (removedText === '-' && SMART_DASH.test(insertedText)) return '--';
  return insertedText;
}

/**
 * Returns `nextText` with the substitution undone that iOS Smart Punctuation made for the last key press.
 * Only a change of one key press matches, so existing and pasted text keeps its typographic characters.
 */
export function revertSmartPunctuation(previousText: string, nextText: string): string {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === nextText[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const insertionEnd = nextText.length - suffixLength;
  const removedText = previousText.slice(prefixLength, previousText.length - suffixLength);
  const typedText = getTypedText(removedText, nextText.slice(prefixLength, insertionEnd));
  return nextText.slice(0, prefixLength) + typedText + nextText.slice(insertionEnd);
}
