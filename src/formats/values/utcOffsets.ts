import { isCalendarDate } from '../../engines/sql/values/isCalendarDate';

/** Splits a canonical timestamp into its date and time, its fraction, and its UTC offset. */
const TIMESTAMP_WITH_OFFSET = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d:\d\d)(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const VALID_TIME_WITH_OFFSET = /^(?:(?:[01]\d|2[0-3])(?::[0-5]\d){2}|24:00:00)[+-](?:[01]\d|2[0-3]):[0-5]\d$/;

/** How a timestamp with a UTC offset goes into a column that stores none. */
export type OffsetHandling = 'convertToUtc' | 'keepLocalTime';
export const OFFSET_HANDLINGS: OffsetHandling[] = ['keepLocalTime', 'convertToUtc'];

export function hasUtcOffset(timestamp: string): boolean {
  return TIMESTAMP_WITH_OFFSET.test(timestamp);
}

export function isUtcTimestamp(timestamp: string): boolean {
  return timestamp.endsWith('Z') || timestamp.endsWith('+00:00');
}

/** Without `handling` only a zero offset is removed, where both handlings agree. */
export function removeUtcOffset(timestamp: string, handling: OffsetHandling | null): string {
  const [, date = '', time, fraction = '', offset] = TIMESTAMP_WITH_OFFSET.exec(timestamp) ?? [];
  if (!offset) return timestamp;
  if (handling === 'keepLocalTime' || isUtcTimestamp(timestamp)) return `${date} ${time}${fraction}`;
  // Date would roll a field that is out of range over into the next, and turn February 30 into March 1.
  if (handling === null || !isCalendarDate(date) || !VALID_TIME_WITH_OFFSET.test(`${time}${offset}`)) return timestamp;
  return new Date(`${date}T${time}${offset}`).toISOString().replace('T', ' ').replace('.000Z', fraction);
}
