import { AppError } from '../../../errors/AppError';
import { isIntegerText } from '../../sql/values/decimals';
import { findFields, getBsonType } from './BsonType';
import { JsonNumber, type JsonObject, type JsonValue } from './JsonValue';
import { parseJsonObject, parseJsonValue } from './parseJsonObject';
import { parseScalar } from './parseScalar';

function wrapNumber(number: JsonNumber): JsonValue {
  const { text } = number;
  const integerType = getBsonType(number) === 'Int32' ? 'Int32' : 'Int64';
  const value = parseScalar(isIntegerText(text) ? integerType : 'Double', text);
  if (value === undefined) throw new AppError('numberNotExact', `${text} fits neither Int64 nor Double`, { text });
  return value;
}

function wrapNumbers(value: JsonValue): JsonValue {
  if (value instanceof JsonNumber) return wrapNumber(value);
  if (Array.isArray(value)) return value.map(wrapNumbers);
  const fields = findFields(value);
  return fields ? wrapFieldNumbers(fields) : value;
}

function wrapFieldNumbers(document: JsonObject): JsonObject {
  return new Map(Array.from(document, ([name, value]) => [name, wrapNumbers(value)]));
}

/** Parses a document that a user typed. Each bare number gets its BSON type; one that would be rounded is an error. */
export function parseDocument(text: string): JsonObject {
  return wrapFieldNumbers(parseJsonObject(text));
}

/** Like `parseDocument`, for the value of one field. */
export function parseDocumentValue(text: string): JsonValue {
  return wrapNumbers(parseJsonValue(text));
}
