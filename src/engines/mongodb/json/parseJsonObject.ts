import { visit } from 'jsonc-parser';
import { MAX_JSON_DEPTH } from '../../../encoding/formatJson';
import { getLineAndColumn } from '../../../encoding/getLineAndColumn';
import { AppError } from '../../../errors/AppError';
import { JsonNumber, type JsonObject, type JsonValue } from './JsonValue';

function createSyntaxError(text: string, offset: number): AppError {
  const values = { offset, ...getLineAndColumn(text, offset) };
  return new AppError('jsonInvalid', `text is not valid JSON at offset ${offset}`, values);
}

/** Parses strict JSON, keeping every digit and the order of keys. A repeated key is an error. */
export function parseJsonValue(text: string): JsonValue {
  const roots: JsonValue[] = [];
  const openContainers: (JsonObject | JsonValue[])[] = [];
  let key = '';

  function addValue(value: JsonValue): void {
    const container = openContainers.at(-1) ?? roots;
    if (Array.isArray(container)) container.push(value);
    else if (container.has(key)) throw new AppError('jsonDuplicateKey', `key ${key} is repeated`, { name: key });
    else container.set(key, value);
  }

  function openContainer(container: JsonObject | JsonValue[]): void {
    if (openContainers.length === MAX_JSON_DEPTH) {
      throw new AppError('jsonTooDeep', `text has more than ${MAX_JSON_DEPTH} levels`, { limit: MAX_JSON_DEPTH });
    }
    addValue(container);
    openContainers.push(container);
  }

  visit(
    text,
    {
      onObjectBegin: () => openContainer(new Map()),
      onArrayBegin: () => openContainer([]),
      onObjectEnd: () => openContainers.pop(),
      onArrayEnd: () => openContainers.pop(),
      onObjectProperty(name) {
        key = name;
      },
      onLiteralValue(value: string | number | boolean | null, offset, length) {
        addValue(typeof value === 'number' ? new JsonNumber(text.slice(offset, offset + length)) : value);
      },
      onError(_code, offset) {
        throw createSyntaxError(text, offset);
      },
    },
    { disallowComments: true },
  );
  return roots[0] ?? null;
}

export function parseJsonObject(text: string): JsonObject {
  const value = parseJsonValue(text);
  if (value instanceof Map) return value;
  throw new AppError('jsonObjectExpected', 'text is JSON but not an object');
}
