import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

export { fromBase64 as decodeBase64, toBase64 as encodeBase64, toHex as encodeHex };

/** Encodes an unpaired surrogate as U+FFFD, as `TextEncoder` does. */
export function encodeUtf8(text: string): Uint8Array {
  return utf8fromStringLoose(text);
}

/** Returns null when `bytes` is not valid UTF-8. A byte-order mark is kept. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}

/** Parses hexadecimal digits, ignoring whitespace and a `0x` or `\x` prefix. Returns null for any other text. */
export function parseHex(text: string): Uint8Array | null {
  const digits = text.replace(/\s+/g, '').replace(/^[0\\]x/i, '');
  return digits.length % 2 === 0 && !/[^0-9a-f]/i.test(digits) ? fromHex(digits) : null;
}

export function convertBase64ToHex(base64: string): string {
  return toHex(fromBase64(base64)).toUpperCase();
}

export function getBase64ByteCount(base64: string): number {
  const paddingCount = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  return (base64.length / 4) * 3 - paddingCount;
}

/** Decodes at most `byteCount` bytes from `byteOffset` without decoding the rest of `base64`. */
export function decodeBase64Range(base64: string, byteOffset: number, byteCount: number): Uint8Array {
  const groups = base64.slice(Math.floor(byteOffset / 3) * 4, Math.ceil((byteOffset + byteCount) / 3) * 4);
  const startIndex = byteOffset % 3;
  return fromBase64(groups).subarray(startIndex, startIndex + byteCount);
}
