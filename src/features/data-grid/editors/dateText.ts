import type { TypeCategory } from '../../../engines/sql/catalog/Catalog';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return (offsetMinutes < 0 ? '-' : '+') + hoursAndMinutes;
}

/** Formats `date` in the device's time zone for a date, time or timestamp column. */
export function formatLocalTime(date: Date, category: TypeCategory, hasOffset: boolean): string {
  const offsetMinutes = -date.getTimezoneOffset();
  const isoText = new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString();
  const dateText = isoText.slice(0, 10);
  const timeText = isoText.slice(11, 19) + (hasOffset ? formatUtcOffset(offsetMinutes) : '');
  if (category === 'date') return dateText;
  return category === 'time' ? timeText : `${dateText} ${timeText}`;
}

/** Changes only the date at the start of `text`, so the time, its fraction and its offset are kept. */
export function addDays(text: string, dayCount: number): string {
  return text.replace(/^\d{4}-\d\d-\d\d/, (dateText) => {
    const time = Date.parse(`${dateText}T00:00:00Z`) + dayCount * DAY_MS;
    return Number.isNaN(time) ? dateText : new Date(time).toISOString().replace(/T.*/, '');
  });
}
