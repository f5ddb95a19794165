import type { RedisString } from '../../../modules/database-driver/src';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../encoding/bytes';

const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', a: '\x07' };
const CHARACTER_ESCAPES: Record<string, string> = { '\n': '\\n', '\r': '\\r', '\t': '\\t', '\\': '\\\\' };

/** Control characters, spaces other than U+0020, and characters that have no width or that reorder text. */
const INVISIBLE_CHARACTERS = /[\x00-\x1f\x7f-\xa0\xad\u2000-\u200b\u200e\u200f\u2028-\u202f\u205f-\u2069\ufeff]/g;

export function getBytes(value: RedisString): Uint8Array {
  return typeof value === 'string' ? encodeUtf8(value) : decodeBase64(value.bytes);
}

/** Uses the driver's representation, text for valid UTF-8, so that equal bytes compare as equal. */
export function createRedisString(bytes: Uint8Array): RedisString {
  return decodeUtf8(bytes) ?? { bytes: encodeBase64(bytes) };
}

function hasInvisibleCharacters(text: string): boolean {
  return text.search(INVISIBLE_CHARACTERS) >= 0;
}

function escapeByte(byte: number): string {
  const character = String.fromCharCode(byte);
  const isPrintable = byte >= 0x20 && byte < 0x7f;
  return CHARACTER_ESCAPES[character] ?? (isPrintable ? character : `\\x${byte.toString(16).padStart(2, '0')}`);
}

function escapeBytes(value: RedisString): string {
  return Array.from(getBytes(value), escapeByte).join('');
}

/** Writes `value` with the backslash escapes of redis-cli. Readable Unicode text stays as it is. */
export function escapeString(value: RedisString): string {
  if (typeof value !== 'string') return escapeBytes(value);
  return value.replace(/\\/g, escapeBytes).replace(INVISIBLE_CHARACTERS, escapeBytes);
}

function unescapePart(part: string): Iterable<number> {
  if (/^\\x[0-9a-fA-F]{2}$/.test(part)) return [parseInt(part.slice(2), 16)];
  if (!part.startsWith('\\')) return encodeUtf8(part);
  const character = part.slice(1);
  return encodeUtf8(ESCAPED_CHARACTERS[character] ?? character);
}

/** As in redis-cli, a backslash that starts no known escape is dropped. */
export function unescapeString(text: string): RedisString {
  const parts = text.match(/\\x[0-9a-fA-F]{2}|\\[^]|[^\\]+/gu) ?? [];
  return createRedisString(Uint8Array.from(parts.flatMap((part) => Array.from(unescapePart(part)))));
}

export function hasUnknownEscape(text: string): boolean {
  return text.replace(/\\(?:x[0-9a-fA-F]{2}|[nrtba"\\])/g, '').includes('\\');
}

function quoteString(value: RedisString): string {
  return `"${escapeString(value).replaceAll('"', '\\"')}"`;
}

/** Writes `value` as one argument of a command line. */
export function formatArgument(value: RedisString): string {
  const isPlain = typeof value === 'string' && /^[^\s"']+$/.test(value) && !hasInvisibleCharacters(value);
  return isPlain ? value : quoteString(value);
}

/** Writes a key or a field, in quotes only where plain text would be ambiguous. Each name has its own text. */
export function formatName(name: RedisString): string {
  const isPlain = typeof name === 'string' && !/^$|^["\s]|\s$/.test(name) && !hasInvisibleCharacters(name);
  return isPlain ? name : quoteString(name);
}

/** The inverse of `formatName`. */
export function parseName(text: string): RedisString {
  const quotedText = /^"((?:[^"\\]|\\[^])*)"$/.exec(text)?.[1];
  return quotedText === undefined ? text : unescapeString(quotedText);
}
