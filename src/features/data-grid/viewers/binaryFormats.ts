import { decodeBase64Range, encodeHex } from '../../../encoding/bytes';

export const HEX_LINE_BYTE_COUNT = 8;

/** Patterns of the first bytes in hexadecimal. SVG is absent, because it can load remote resources. */
const IMAGE_SIGNATURES: [RegExp, string][] = [
  [/^89504e470d0a1a0a/, 'image/png'],
  [/^ffd8ff/, 'image/jpeg'],
  [/^474946383[79]61/, 'image/gif'],
  [/^52494646.{8}57454250/, 'image/webp'],
  [/^424d.{8}00000000/, 'image/bmp'],
];

/** Returns a data URI when the bytes start like an image. */
export function findImageUri(base64: string): string | null {
  const header = encodeHex(decodeBase64Range(base64, 0, 12));
  const mimeType = IMAGE_SIGNATURES.find(([pattern]) => pattern.test(header))?.[1];
  return mimeType ? `data:${mimeType};base64,${base64}` : null;
}

export function formatHexLine(
  base64: string,
  lineIndex: number,
  baseOffset = 0,
): { offset: string; digits: string; ascii: string } {
  const byteOffset = lineIndex * HEX_LINE_BYTE_COUNT;
  const bytes = decodeBase64Range(base64, byteOffset, HEX_LINE_BYTE_COUNT);
  return {
    offset: (baseOffset + byteOffset).toString(16).toUpperCase().padStart(6, '0'),
    digits: encodeHex(bytes)
      .toUpperCase()
      .replace(/..(?=.)/g, '$& '),
    ascii: String.fromCharCode(...bytes).replace(/[^ -~]/g, '.'),
  };
}
