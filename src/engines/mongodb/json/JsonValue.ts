/** A number as it was written. */
export class JsonNumber {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

/** A Map, because a plain object moves integer-like keys to the front. */
export type JsonObject = Map<string, JsonValue>;

export type JsonValue = null | boolean | string | JsonNumber | JsonValue[] | JsonObject;

/** Object keys and array indexes, from the root down. */
export type JsonPath = readonly (string | number)[];

export function findValue(value: JsonValue | undefined, ...path: JsonPath): JsonValue | undefined {
  const [key, ...remainingPath] = path;
  if (key === undefined) return value;
  if (typeof key === 'number') return Array.isArray(value) ? findValue(value[key], ...remainingPath) : undefined;
  return value instanceof Map ? findValue(value.get(key), ...remainingPath) : undefined;
}

export function findString(value: JsonValue | undefined, ...path: JsonPath): string | undefined {
  const match = findValue(value, ...path);
  return typeof match === 'string' ? match : undefined;
}

/** Returns the elements of the array at `path`, or none when there is no array. */
export function listElements(value: JsonValue | undefined, ...path: JsonPath): JsonValue[] {
  const match = findValue(value, ...path);
  return Array.isArray(match) ? match : [];
}

function replaceNestedValue(value: JsonValue, path: JsonPath, replacement: JsonValue): JsonValue {
  if (path.length === 0) return replacement;
  if (value instanceof Map) return replaceValue(value, path, replacement);
  return listElements(value).map((element, index) =>
    index === path[0] ? replaceNestedValue(element, path.slice(1), replacement) : element,
  );
}

/** Returns a copy of `object` with `replacement` at `path`, which must exist. */
export function replaceValue(object: JsonObject, path: JsonPath, replacement: JsonValue): JsonObject {
  const key = String(path[0]);
  return new Map(object).set(key, replaceNestedValue(object.get(key) ?? null, path.slice(1), replacement));
}
