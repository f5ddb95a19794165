import { convertBase64ToHex } from '../../../encoding/bytes';
import { type BsonType, findNumber, findNumberText, getBsonType } from './BsonType';
import { formatIsoDate } from './dates';
import { formatExactJson } from './formatExactJson';
import { findString, type JsonValue } from './JsonValue';

/** Returns the shortest digits that identify the double. They never read as an integer. */
export function formatDouble(value: number): string {
  if (Object.is(value, -0)) return '-0.0';
  return /^-?\d+$/.test(String(value)) ? `${value}.0` : String(value);
}

function formatUuid(base64: string): string {
  return convertBase64ToHex(base64)
    .toLowerCase()
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const FORMATTERS: Partial<Record<BsonType, (value: JsonValue) => string | undefined>> = {
  String: (value) => findString(value),
  Int32: findNumberText,
  Int64: findNumberText,
  Decimal128: findNumberText,
  Double: (value) => formatDouble(Number(findNumberText(value))),
  Date: (value) => findString(value, '$date') ?? formatIsoDate(findNumber(value, '$date') ?? NaN),
  ObjectId: (value) => findString(value, '$oid'),
  UUID: (value) => findString(value, '$uuid') ?? formatUuid(findString(value, '$binary', 'base64') ?? ''),
  Regex: (value) =>
    `/${findString(value, '$regularExpression', 'pattern')}/${findString(value, '$regularExpression', 'options')}`,
};

/** Returns the exact text of a value, without quotes. A value that has no plainer form is written as Extended JSON. */
export function formatScalar(value: JsonValue): string {
  return FORMATTERS[getBsonType(value)]?.(value) ?? formatExactJson(value);
}
