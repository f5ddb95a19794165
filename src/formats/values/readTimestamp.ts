import { readDate } from './readDate';
import type { Readings } from './Readings';
import { readTime } from './readTime';

const MAX_TIMESTAMP_LENGTH = 64;
const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d(?:[ T]\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d(?::\d\d)?)?)?$/;
const HOUR_OFFSET = /:[\d.]+[+-]\d\d$/;
const TIME_SEPARATOR = /(?:T|,?\s+(?:at\s)?)(?=\d\d?:\d\d)/;
/** Up to two words, then a date's first number. Checking this first keeps ordinary text cheap. */
export const DATE_START = /^(?:[a-z]{3,9}[-.,\s]+){0,2}(?:\d{8}\b|\d{1,4}(?:st|nd|rd|th|er)?[-/.,\s年])/i;

/**
 * Reads a date with an optional time as `YYYY-MM-DD` or `YYYY-MM-DD HH:MM:SS`, with the time's fraction and offset.
 * ISO 8601 text keeps its spelling, which SQLite stores, and is left for the column's check to validate.
 */
export function readTimestamp(text: string): Readings {
  if (ISO_TIMESTAMP.test(text)) {
    return [HOUR_OFFSET.test(text) ? `${text}:00` : text];
  }
  if (text.length > MAX_TIMESTAMP_LENGTH || !DATE_START.test(text)) {
    return [];
  }
  const separator = TIME_SEPARATOR.exec(text);
  if (!separator) {
    return readDate(text);
  }
  const time = readTime(text.slice(separator.index + separator[0].length));
  return time ? readDate(text.slice(0, separator.index)).map((date) => date && `${date} ${time}`) : [];
}
