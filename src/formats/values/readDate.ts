import { isCalendarDate } from '../../engines/sql/values/isCalendarDate';
import type { Readings } from './Readings';

interface DateNotation {
  yearIndex: number;
  monthIndex: number;
  dayIndex: number;
  /** Whether a two-digit year that would lie in the future belongs to the 1900s. */
  isInPast: boolean;
}

const FIELD_ORDERS = [
  { dayIndex: 0, monthIndex: 1, yearIndex: 2 },
  { monthIndex: 0, dayIndex: 1, yearIndex: 2 },
  { yearIndex: 0, monthIndex: 1, dayIndex: 2 },
];
const NOTATIONS: DateNotation[] = FIELD_ORDERS.flatMap((order) => [
  { ...order, isInPast: true },
  { ...order, isInPast: false },
]);

/** English, German, French, Spanish and Russian. Any prefix of three or more letters that names one month counts. */
const MONTH_NAMES = [
  'january januar janvier enero января январь',
  'february februar février fevrier febrero февраля февраль',
  'march märz mrz mars marzo марта',
  'april avril abril апреля апрель',
  'may mai mayo мая май',
  'june juni juin junio июня июнь',
  'july juli juillet julio июля июль',
  'august août aout agosto августа',
  'september septembre septiembre сентября сентябрь',
  'october oktober octobre octubre октября октябрь',
  'november novembre noviembre ноября ноябрь',
  'december dezember décembre diciembre декабря декабрь',
].map((names) => names.split(' '));

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th|er)\b/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const SEPARATOR = /\sde\s|\sг\.$|[-/.,\s年月日]+/;

function findMonthByName(word: string): number | null {
  const months = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(word)));
  return word.length >= 3 && months[0] && months.length === 1 ? MONTH_NAMES.indexOf(months[0]) + 1 : null;
}

function readYear(text: string, isInPast: boolean): number | null {
  if (/^\d\d$/.test(text)) {
    const year = 2000 + Number(text);
    return isInPast && year > new Date().getFullYear() ? year - 100 : year;
  }
  return /^\d{4}$/.test(text) ? Number(text) : null;
}

function readDayOrMonth(text: string): number | null {
  return /^\d\d?$/.test(text) ? Number(text) : null;
}

/** A four-digit year in front, or a month's name, fixes the order in every notation. */
function getFieldOrder(fields: string[], notation: DateNotation): Omit<DateNotation, 'isInPast'> {
  const [first = '', second = '', third = ''] = fields;
  if (/^\d{4}$/.test(first)) {
    return { yearIndex: 0, monthIndex: 1, dayIndex: 2 };
  }
  if (/^\D/.test(first)) {
    return { monthIndex: 0, dayIndex: 1, yearIndex: 2 };
  }
  return /^\D/.test(second) && third.length > 1 ? { dayIndex: 0, monthIndex: 1, yearIndex: 2 } : notation;
}

function readFields(fields: string[], notation: DateNotation): string | null {
  const { yearIndex, monthIndex, dayIndex } = getFieldOrder(fields, notation);
  const monthText = fields[monthIndex] ?? '';
  const year = readYear(fields[yearIndex] ?? '', notation.isInPast);
  const month = readDayOrMonth(monthText) ?? findMonthByName(monthText);
  const day = readDayOrMonth(fields[dayIndex] ?? '');
  if (!year || !month || !day) {
    return null;
  }
  const date = `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** Reads a date as `YYYY-MM-DD`. `03/04/2024` has one reading with the day first and one with the month first. */
export function readDate(text: string): Readings {
  const fields = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .split(SEPARATOR)
    .filter((field) => field !== '');
  return fields.length === 3 ? NOTATIONS.map((notation) => readFields(fields, notation)) : [];
}
