import type { TypeCategory } from '../../../engines/sql/catalog/Catalog';
import { isCalendarDate } from '../../../engines/sql/values/isCalendarDate';

const MINUTE_MS = 60_000;
const LEADING_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return (offsetMinutes < 0 ? '-' : '+') + hoursAndMinutes;
}

/** Formats `date` in the device's time zone for a date, time or timestamp column. */
export function formatLocalTime(date: Date, category: TypeCategory, hasOffset = false): string {
  const offsetMinutes = -date.getTimezoneOffset();
  const isoText = new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString();
  const dateText = isoText.slice(0, 10);
  const timeText = isoText.slice(11, 19) + (hasOffset ? formatUtcOffset(offsetMinutes) : '');
  if (category === 'date') return dateText;
  return category === 'time' ? timeText : `${dateText} ${timeText}`;
}

/** Returns local noon of the date at the start of `text`. Daylight saving can skip midnight, but not noon. */
export function parseLocalDate(text: string): Date | null {
  const dateText = LEADING_DATE_PATTERN.exec(text)?.[0];
  return dateText && isCalendarDate(dateText) ? new Date(`${dateText}T12:00:00`) : null;
}

/** Replaces only the date at the start of `text`, so the time, its fraction and its offset are kept. */
export function replaceDate(text: string, date: Date): string {
  const dateText = formatLocalTime(date, 'date');
  return LEADING_DATE_PATTERN.test(text) ? text.replace(LEADING_DATE_PATTERN, dateText) : dateText;
}
