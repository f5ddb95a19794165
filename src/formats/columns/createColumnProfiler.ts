import type { CsvField } from '../csv/CsvRecord';
import { readBoolean } from '../values/readBoolean';
import { findFirstReading } from '../values/Readings';
import { readNumber } from '../values/readNumber';
import { readTime } from '../values/readTime';
import { DATE_START, readTimestamp } from '../values/readTimestamp';
import { trimTypedValue } from '../values/trimTypedValue';
import { hasUtcOffset, isUtcTimestamp } from '../values/utcOffsets';
import { createNotationDetector, type NotationOptions } from './createNotationDetector';

export type ValueKind = 'number' | 'exponent' | 'boolean' | 'date' | 'timestamp' | 'time' | 'text';

/** What all the values of a file column have in common. */
export interface ColumnProfile {
  /** The first value that is not blank. */
  example: string | null;
  kinds: ValueKind[];
  /** The most digits after the decimal separator, for each number notation. */
  scales: number[];
  numberNotations: NotationOptions;
  dateNotations: NotationOptions;
  /** A canonical timestamp with a UTC offset, which is zero only if every offset is. */
  offsetExample: string | null;
}

export interface ColumnProfiler {
  addField(field: CsvField): void;
  getProfile(): ColumnProfile;
}

/** A number type would lose the leading zeros of a code, the plus of a phone number, or a currency. */
const NUMBER_WITH_MEANINGFUL_SPELLING = /^(?:-?0\d|\+)|[$€£¥￥₽₹]/;
/** SQLite stores more digits than these only as text. */
const MAX_INTEGER_DIGIT_COUNT = 18;
const MAX_DECIMAL_DIGIT_COUNT = 15;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Common spellings in which every value adds the same facts, so that a run of them needs only its first. */
const UNIFORM_SHAPES = [
  /^(?:0|-?[1-9]\d{0,14})$/,
  /^0\d+$/,
  /^-?(?:0|[1-9]\d{0,10})\.\d\d$/,
  /^\d{4}-\d\d-\d\d$/,
  /^\d{4}-\d\d-\d\d[ T]\d\d:\d\d:\d\d(?:\.\d+)?$/,
  /^\d{4}-\d\d-\d\d[ T]\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|\+00)$/,
  /^(?:true|false|t|f)$/,
];
/**
 * Text without digits, or ASCII text that starts with a letter and not like a date. It is neither a number nor a
 * date, so it adds nothing to a column that is known to hold text.
 */
const TEXT_SHAPE = new RegExp(`^(?:[^\\d０-９]*|(?!${DATE_START.source})[a-z][ -~]*)$`, 'i');

function getNumberKind(text: string, reading: string): ValueKind {
  if (NUMBER_WITH_MEANINGFUL_SPELLING.test(text)) return 'text';
  if (reading.includes('e') || reading.includes('E')) return /[.+-]/.test(reading) ? 'exponent' : 'text';
  const maxLength = reading.includes('.') ? MAX_DECIMAL_DIGIT_COUNT + 1 : MAX_INTEGER_DIGIT_COUNT;
  return reading.length <= maxLength || String(Number(reading)) === reading ? 'number' : 'text';
}

function getScale(reading: string | null): number {
  const pointIndex = reading?.indexOf('.') ?? -1;
  return reading && pointIndex !== -1 ? reading.length - pointIndex - 1 : 0;
}

export function createColumnProfiler(): ColumnProfiler {
  const kinds = new Set<ValueKind>();
  const scales: number[] = [];
  const numberDetector = createNotationDetector();
  const dateDetector = createNotationDetector();
  let lastShape: RegExp | undefined;
  let example: string | null = null;
  let offsetExample: string | null = null;

  function addNumber(text: string): ValueKind | null {
    const readings = readNumber(text);
    const firstReading = findFirstReading(readings);
    if (firstReading === null) return null;
    numberDetector.addValue(text, readings);
    readings.forEach((reading, index) => {
      scales[index] = Math.max(scales[index] ?? 0, getScale(reading));
    });
    return getNumberKind(text, firstReading);
  }

  function addTimestamp(text: string): ValueKind | null {
    const readings = readTimestamp(text);
    const timestamp = findFirstReading(readings);
    if (timestamp === null) return null;
    dateDetector.addValue(text, readings);
    if (timestamp.length === DATE_LENGTH) return 'date';
    const isBetterExample = offsetExample === null || (isUtcTimestamp(offsetExample) && !isUtcTimestamp(timestamp));
    if (isBetterExample && hasUtcOffset(timestamp)) offsetExample = timestamp;
    return 'timestamp';
  }

  function findOtherKind(text: string): ValueKind | null {
    if (kinds.has('text')) return null;
    if (readBoolean(text) !== null) return 'boolean';
    return /^[\d:.]+$/.test(readTime(text) ?? '') ? 'time' : null;
  }

  return {
    addField(field) {
      if (field === null || lastShape?.test(field)) return;
      const text = trimTypedValue(field);
      if (text === null) return;
      example ??= text;
      const parsedKind = addNumber(text) ?? addTimestamp(text) ?? findOtherKind(text);
      kinds.add(parsedKind ?? 'text');
      lastShape = parsedKind ? UNIFORM_SHAPES.find((shape) => shape.test(field)) : TEXT_SHAPE;
    },
    getProfile: () => ({
      example,
      kinds: [...kinds],
      scales,
      numberNotations: numberDetector.getOptions(),
      dateNotations: dateDetector.getOptions(),
      offsetExample,
    }),
  };
}
