/** How databases, R and spreadsheets write a missing value. */
const NULL_MARKERS = new Set(['', 'NULL', 'null', '\\N', 'NA', 'N/A', 'n/a', '#N/A']);

/** The digits and signs that a Japanese or Chinese keyboard types. */
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/;

function convertFullWidthCharacters(text: string): string {
  return Array.from(text, (character) =>
    FULL_WIDTH_CHARACTER.test(character) ? character.normalize('NFKC') : character,
  ).join('');
}

/** Returns a field of a non-text column without its padding, or null when it stands for a missing value. */
export function trimTypedValue(field: string): string | null {
  const text = (FULL_WIDTH_CHARACTER.test(field) ? convertFullWidthCharacters(field) : field).trim();
  return text.length <= 4 && NULL_MARKERS.has(text) ? null : text;
}
