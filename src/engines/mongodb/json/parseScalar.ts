import { isExactAsFloat, isIntegerInRange, parseDecimal } from '../../sql/values/decimals';
import { type BsonType, INT32_RANGE, INT64_RANGE } from './BsonType';
import { parseIsoDate } from './dates';
import { formatDouble } from './formatScalar';
import type { JsonObject, JsonValue } from './JsonValue';

const DECIMAL128 = { maxDigitCount: 34, minExponent: -6176, maxIntegerDigitCount: 6145 };

function wrapValue(key: string, value: JsonValue): JsonObject {
  return new Map([[key, value]]);
}

function isExactDouble(text: string): boolean {
  const decimal = parseDecimal(text);
  return formatDouble(Number(text)) === text || (decimal !== null && isExactAsFloat(decimal, 64));
}

function isExactDecimal128(text: string): boolean {
  const decimal = parseDecimal(text);
  if (!decimal) return /^(NaN|-?Infinity)$/.test(text);
  return (
    decimal.digits.length <= DECIMAL128.maxDigitCount &&
    decimal.exponent >= DECIMAL128.minExponent &&
    decimal.exponent + decimal.digits.length <= DECIMAL128.maxIntegerDigitCount
  );
}

function parseDate(text: string): JsonValue | undefined {
  const epochMs = parseIsoDate(text);
  return epochMs === undefined ? undefined : wrapValue('$date', wrapValue('$numberLong', String(epochMs)));
}

const PARSERS = {
  String: (text) => text,
  Boolean: (text) => (text === 'true' || text === 'false' ? text === 'true' : undefined),
  Int32: (text) => (isIntegerInRange(text, INT32_RANGE) ? wrapValue('$numberInt', String(BigInt(text))) : undefined),
  Int64: (text) => (isIntegerInRange(text, INT64_RANGE) ? wrapValue('$numberLong', String(BigInt(text))) : undefined),
  Double: (text) => (isExactDouble(text) ? wrapValue('$numberDouble', text) : undefined),
  Decimal128: (text) => (isExactDecimal128(text) ? wrapValue('$numberDecimal', text) : undefined),
  Date: parseDate,
  ObjectId: (text) => (/^[\da-f]{24}$/i.test(text) ? wrapValue('$oid', text.toLowerCase()) : undefined),
  UUID: (text) =>
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text) ? wrapValue('$uuid', text.toLowerCase()) : undefined,
} satisfies Partial<Record<BsonType, (text: string) => JsonValue | undefined>>;

export type ParsableType = keyof typeof PARSERS;

export function isParsableType(type: BsonType): type is ParsableType {
  return type in PARSERS;
}

/** The inverse of `formatScalar`. Returns undefined when `type` cannot hold `text` exactly. */
export function parseScalar(type: ParsableType, text: string): JsonValue | undefined {
  return PARSERS[type](type === 'String' ? text : text.trim());
}
