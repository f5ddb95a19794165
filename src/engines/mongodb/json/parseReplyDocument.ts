import { JsonNumber, type JsonObject, type JsonValue } from './JsonValue';
import { parseJsonObject } from './parseJsonObject';

type PlainValue = null | boolean | string | number | PlainValue[] | PlainObject;

interface PlainObject {
  [key: string]: PlainValue;
}

function convertObject(plainObject: PlainObject): JsonObject {
  const object: JsonObject = new Map();
  for (const key in plainObject) object.set(key, convertValue(plainObject[key] ?? null));
  return object;
}

function convertValue(value: PlainValue): JsonValue {
  if (typeof value === 'number') return new JsonNumber(String(value));
  if (typeof value !== 'object' || value === null) return value;
  return Array.isArray(value) ? value.map(convertValue) : convertObject(value);
}

/**
 * Parses a document from the driver, which has checked its depth. The built-in parser is several times faster without
 * a JIT, and has lost no digit, key or key order if its result is written back as the same text.
 */
export function parseReplyDocument(text: string): JsonObject {
  const plainObject: PlainObject = JSON.parse(text);
  return JSON.stringify(plainObject) === text ? convertObject(plainObject) : parseJsonObject(text);
}
