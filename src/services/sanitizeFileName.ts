/** At four bytes a code point, this and an extension fit the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 56;

/**
 * Returns a name that is one path segment on every platform and needs no escaping of `%` or `#` in a URI.
 * expo-file-system leaves `[`, `]` and `^` unescaped, and Android's URI parser rejects them.
 */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\u0000-\u001f/\\:*?"<>|%#[\]^]/g, '_')
    .replace(/^[.\s]+/, '');
  return (Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') || 'untitled') + extension;
}
