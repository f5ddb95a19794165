/** How databases, R and spreadsheets write a missing value. */
const NULL_MARKERS = new Set(['', 'NULL', 'null', '\\N', 'NA', 'N/A', 'n/a', '#N/A']);

/** Returns a field of a non-text column without its padding, or null when it stands for a missing value. */
export function trimTypedValue(field: string): string | null {
  const text = field.trim();
  return text.length <= 4 && NULL_MARKERS.has(text) ? null : text;
}
