import { JsonNumber } from './JsonValue';

/** A parsed value, or a literal that contains some. Keys that come from users or from data belong in a Map. */
export type JsonInput =
  | null
  | boolean
  | number
  | string
  | JsonNumber
  | JsonInput[]
  | Map<string, JsonInput>
  | { [key: string]: JsonInput | undefined };

/** Writes compact JSON. An entry whose value is undefined is left out. */
export function formatExactJson(value: JsonInput): string {
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  if (value instanceof JsonNumber) return value.text;
  if (Array.isArray(value)) return `[${value.map(formatExactJson).join(',')}]`;
  const entries = value instanceof Map ? Array.from(value) : Object.entries(value);
  const members = entries.flatMap(([key, child]) =>
    child === undefined ? [] : `${JSON.stringify(key)}:${formatExactJson(child)}`,
  );
  return `{${members.join(',')}}`;
}
