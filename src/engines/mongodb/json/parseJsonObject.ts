import { visit } from 'jsonc-parser';
import { AppError } from '../../../errors/AppError';
import { JsonNumber, type JsonObject, type JsonValue } from './JsonValue';

/** Above the server's limit of 200 levels, and far below the depth at which recursion overflows the stack. */
const MAX_DEPTH = 256;

function createSyntaxError(text: string, offset: number): AppError {
  const lines = text.slice(0, offset).split('\n');
  const values = { offset, line: lines.length, column: (lines.at(-1)?.length ?? 0) + 1 };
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

  function openContainer(container: JsonObject | JsonValue[], offset: number): void {
    if (openContainers.length === MAX_DEPTH) throw createSyntaxError(text, offset);
    addValue(container);
    openContainers.push(container);
  }

  visit(
    text,
    {
      onObjectBegin: (offset) => openContainer(new Map(), offset),
      onArrayBegin: (offset) => openContainer([], offset),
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
