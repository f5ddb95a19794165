import { isIntegerInRange } from '../../sql/values/decimals';
import { findString, findValue, JsonNumber, type JsonObject, type JsonValue } from './JsonValue';

export const INT32_RANGE = { min: '-2147483648', max: '2147483647' };
export const INT64_RANGE = { min: '-9223372036854775808', max: '9223372036854775807' };

export type BsonType =
  | 'Array'
  | 'Binary'
  | 'Boolean'
  | 'Code'
  | 'Date'
  | 'DBPointer'
  | 'Decimal128'
  | 'Double'
  | 'Int32'
  | 'Int64'
  | 'MaxKey'
  | 'MinKey'
  | 'Null'
  | 'Object'
  | 'ObjectId'
  | 'Regex'
  | 'String'
  | 'Symbol'
  | 'Timestamp'
  | 'Undefined'
  | 'UUID';

/** Extended JSON writes these types as an object with one key, whose value is a string. */
const TYPES_BY_STRING_WRAPPER = new Map<string, BsonType>([
  ['$code', 'Code'],
  ['$numberDecimal', 'Decimal128'],
  ['$numberDouble', 'Double'],
  ['$numberInt', 'Int32'],
  ['$numberLong', 'Int64'],
  ['$oid', 'ObjectId'],
  ['$symbol', 'Symbol'],
  ['$uuid', 'UUID'],
]);

const TYPES_BY_OTHER_WRAPPER = new Map<string, BsonType>([
  ['$date', 'Date'],
  ['$dbPointer', 'DBPointer'],
  ['$maxKey', 'MaxKey'],
  ['$minKey', 'MinKey'],
  ['$regularExpression', 'Regex'],
  ['$timestamp', 'Timestamp'],
  ['$undefined', 'Undefined'],
]);

const UUID_SUBTYPE = '04';

function getBinaryType(wrapper: JsonObject): BsonType {
  const base64 = findString(wrapper, '$binary', 'base64');
  if (base64 === undefined) return 'Object';
  const hasSixteenBytes = /^[A-Za-z0-9+/]{21}[AQgw]==$/.test(base64);
  return hasSixteenBytes && findString(wrapper, '$binary', 'subType') === UUID_SUBTYPE ? 'UUID' : 'Binary';
}

function getObjectType(object: JsonObject): BsonType {
  if (object.size === 2 && object.has('$code') && object.has('$scope')) return 'Code';
  if (object.size !== 1) return 'Object';
  const [key = ''] = object.keys();
  if (key === '$binary') return getBinaryType(object);
  const stringType = typeof object.get(key) === 'string' ? TYPES_BY_STRING_WRAPPER.get(key) : undefined;
  return stringType ?? TYPES_BY_OTHER_WRAPPER.get(key) ?? 'Object';
}

export function getBsonType(value: JsonValue): BsonType {
  if (value === null) return 'Null';
  if (typeof value === 'string') return 'String';
  if (typeof value === 'boolean') return 'Boolean';
  if (Array.isArray(value)) return 'Array';
  if (value instanceof Map) return getObjectType(value);
  if (isIntegerInRange(value.text, INT32_RANGE)) return 'Int32';
  return isIntegerInRange(value.text, INT64_RANGE) ? 'Int64' : 'Double';
}

export const NUMBER_TYPES: BsonType[] = ['Int32', 'Int64', 'Double', 'Decimal128'];

export function isNumberType(type: BsonType): boolean {
  return NUMBER_TYPES.includes(type);
}

/** Returns `value` if it is a document, and undefined for any other value, a type wrapper included. */
export function findFields(value: JsonValue | undefined): JsonObject | undefined {
  return value instanceof Map && getObjectType(value) === 'Object' ? value : undefined;
}

/** Returns the digits of a number of any BSON type. */
export function findNumberText(value: JsonValue | undefined): string | undefined {
  if (value instanceof JsonNumber) return value.text;
  return value instanceof Map && isNumberType(getObjectType(value)) ? findString(value, ...value.keys()) : undefined;
}

/** For counts and statistics only: the result is rounded to a double. */
export function findNumber(...location: Parameters<typeof findValue>): number | undefined {
  const text = findNumberText(findValue(...location));
  return text === undefined ? undefined : Number(text);
}
