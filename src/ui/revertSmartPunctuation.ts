const SMART_SINGLE_QUOTES = /[‘’‚‹›]/g;
/** The French keyboard puts a no-break space inside its guillemets. */
const SMART_DOUBLE_QUOTES = /[“”„]|«[\u00A0\u202F]?|[\u00A0\u202F]?»/g;
const LEADING_SMART_DASH = /^[–—]/;

export function straightenQuotes(text: string): string {
  return text.replace(SMART_SINGLE_QUOTES, "'").replace(SMART_DOUBLE_QUOTES, '"');
}

function getTypedText(removedText: string, insertedText: string): string {
  const text = straightenQuotes(insertedText);
  return removedText.startsWith('-') ? text.replace(LEADING_SMART_DASH, '--') : text;
}

/**
 * Returns `nextText`, the result of a key press, without the substitutions of iOS Smart Punctuation. Only the part
 * that differs from `previousText` changes. That part spans several key presses when the user types faster than a
 * correction reaches the native input.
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
