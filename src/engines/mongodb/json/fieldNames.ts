import type { JsonPath } from './JsonValue';

const WRAPPER_NAMES = new Set(
  `binary code date dbPointer maxKey minKey numberDecimal numberDouble numberInt numberLong oid regularExpression symbol
  timestamp undefined uuid`.split(/\s+/),
);

function isReservedName(name: string): boolean {
  return name.startsWith('$') && WRAPPER_NAMES.has(name.replace(/^\$+/, ''));
}

/** As in the driver, a stored name that Extended JSON would read as a type wrapper gets one more dollar sign. */
export function escapeFieldName(storedName: string): string {
  return isReservedName(storedName) ? `$${storedName}` : storedName;
}

/** Returns the stored name of a key of a `JsonObject`, or the text of an array index. */
export function unescapeFieldName(key: string | number): string {
  const storedName = String(key).slice(1);
  return escapeFieldName(storedName) === key ? storedName : String(key);
}

/** For display only: a name may itself contain a dot. */
export function formatFieldPath(path: JsonPath): string {
  return path.map(unescapeFieldName).join('.');
}

/** Dot notation cannot name a field that is empty, contains a dot or starts with a dollar sign. */
export function isQueryablePath(path: JsonPath): boolean {
  return path.every((key) => /^[^.$][^.]*$/.test(String(key)));
}
