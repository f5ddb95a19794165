import { isInputSafeText } from '../../../encoding/isInputSafeText';
import { getBsonType } from '../../../engines/mongodb/json/BsonType';
import { formatIndentedJson } from '../../../engines/mongodb/json/formatReadableJson';
import { formatScalar } from '../../../engines/mongodb/json/formatScalar';
import { findValue, type JsonObject, type JsonPath, replaceValue } from '../../../engines/mongodb/json/JsonValue';
import { parseDocument, parseDocumentValue } from '../../../engines/mongodb/json/parseDocument';
import { isParsableType, type ParsableType, parseScalar } from '../../../engines/mongodb/json/parseScalar';
import { AppError } from '../../../errors/AppError';

/** Returns the type of the value at `path` if it is edited as plain text, and undefined if it is edited as JSON. */
export function findPlainTextType(original: JsonObject | null, path: JsonPath): ParsableType | undefined {
  const value = findValue(original, ...path) ?? null;
  const type = getBsonType(value);
  if (!isParsableType(type)) return undefined;
  const text = formatScalar(value);
  return isInputSafeText(text) && parseScalar(type, text) !== undefined ? type : undefined;
}

/** Returns the text that an edit of the value at `path` starts from. The empty path is the whole document. */
export function formatDraftText(original: JsonObject, path: JsonPath): string {
  const value = findValue(original, ...path) ?? null;
  return findPlainTextType(original, path) ? formatScalar(value) : formatIndentedJson(value);
}

/** Returns the document that results from typing `text` at `path`. */
export function parseDraftText(original: JsonObject | null, path: JsonPath, text: string): JsonObject {
  if (original === null || path.length === 0) return parseDocument(text);
  const type = findPlainTextType(original, path);
  if (!type) return replaceValue(original, path, parseDocumentValue(text));
  const value = parseScalar(type, text);
  if (value === undefined) throw new AppError('bsonValueInvalid', `text is not an exact ${type} value`, { type });
  return replaceValue(original, path, value);
}
