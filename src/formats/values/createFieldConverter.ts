import type { Cell } from '../../../modules/database-driver/src';
import type { Column, TypeCategory } from '../../engines/sql/catalog/Catalog';
import { findValueProblem, type ValueProblem } from '../../engines/sql/values/findValueProblem';
import { parseColumnText } from '../../engines/sql/values/parseColumnText';
import type { ValueDialect } from '../../engines/sql/values/ValueDialect';
import type { CsvField } from '../csv/CsvRecord';
import { getPlainValuePattern } from './getPlainValuePattern';
import { readBoolean } from './readBoolean';
import { findFirstReading, type Readings, selectReading } from './Readings';
import { readNumber } from './readNumber';
import { readTime } from './readTime';
import { readTimestamp } from './readTimestamp';
import { trimTypedValue } from './trimTypedValue';
import { type OffsetHandling, removeUtcOffset } from './utcOffsets';

/** How to read a column whose values can mean more than one thing. Null where no choice was needed. */
export interface ColumnNotation {
  notationIndex: number | null;
  offsetHandling: OffsetHandling | null;
}

export type FieldProblem = ValueProblem | { code: 'required' | 'otherNotation' | 'timeNotStored' };

export function isCell(converted: Cell | FieldProblem): converted is Cell {
  return typeof converted === 'string' || converted === null || !('code' in converted);
}

/** Returns canonical text, or null for a value in another notation. Unreadable text is left for the column's check. */
type Normalizer = (text: string, notation: ColumnNotation, column: Column) => string | null;

const DATE_WITH_TIME = /^[\d-]{10}[ T]\d\d:/;
const MIDNIGHT = /[ T]00:00:00(?:\.0+)?(?:Z|\+00:00)?$/;

function normalizeReadings(text: string, readings: Readings, { notationIndex }: ColumnNotation): string | null {
  return selectReading(readings, notationIndex) ?? (findFirstReading(readings) === null ? text : null);
}

function normalizeNumber(text: string, notation: ColumnNotation): string | null {
  return normalizeReadings(text, readNumber(text), notation);
}

function normalizeTimestamp(text: string, notation: ColumnNotation): string | null {
  return normalizeReadings(text, readTimestamp(text), notation);
}

const NORMALIZERS: Partial<Record<TypeCategory, Normalizer>> = {
  integer: (text, notation) => normalizeNumber(text, notation)?.replace(/\.0+$/, '') ?? null,
  decimal: normalizeNumber,
  float: normalizeNumber,
  boolean(text) {
    const value = readBoolean(text);
    return value === null ? text : String(Number(value));
  },
  date: (text, notation) => normalizeTimestamp(text, notation)?.replace(MIDNIGHT, '') ?? null,
  time: (text) => readTime(text) ?? text,
  timestamp(text, notation, column) {
    const timestamp = normalizeTimestamp(text, notation);
    return timestamp === null || column.hasTimeZone ? timestamp : removeUtcOffset(timestamp, notation.offsetHandling);
  },
};

/** Removes padding and recognizes a missing value, except where either could be the value itself. */
function trimField(field: string, column: Column, values: ValueDialect): string | null {
  switch (column.category) {
    case 'text':
      return field;
    case 'other':
      return values.enforcesColumnTypes ? field.trim() : field;
    case 'json':
      return field.trim() === '' ? null : field;
    case 'enum':
      return [field, field.trim()].find((label) => column.enumValues?.includes(label)) ?? trimTypedValue(field);
    default:
      return trimTypedValue(field);
  }
}

/** Returns a function that turns a CSV field into the cell to insert, or finds why the column cannot hold it. */
export function createFieldConverter(
  column: Column,
  notation: ColumnNotation,
  values: ValueDialect,
): (field: CsvField) => Cell | FieldProblem {
  const normalize = NORMALIZERS[column.category];
  const acceptsNull = column.isNullable || column.identity !== null;
  const plainValuePattern = getPlainValuePattern(column, notation.notationIndex);

  return (field) => {
    if (field !== null && plainValuePattern?.test(field)) return values.parseText(column, field);
    const trimmedText = field === null ? null : trimField(field, column, values);
    if (trimmedText === null) return acceptsNull ? null : { code: 'required' };
    const text = normalize ? normalize(trimmedText, notation, column) : trimmedText;
    if (text === null) return { code: 'otherNotation' };
    const problem = findValueProblem(column, text);
    if (problem?.code === 'notDate' && DATE_WITH_TIME.test(text)) return { code: 'timeNotStored' };
    return problem ?? parseColumnText(values, column, text);
  };
}
