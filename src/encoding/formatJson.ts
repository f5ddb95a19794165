import { format } from 'jsonc-parser';

/** Above MongoDB's limit of 200 levels, and far below the depth at which recursion overflows the stack. */
export const MAX_JSON_DEPTH = 256;

const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"/g;
/** Hermes's `JSON.parse` accepts `1.`, `-.5` and `-01`. */
const MALFORMED_NUMBER_PATTERN = /\.(?!\d)|-\.|(?<!e)-0\d/i;

export function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return !MALFORMED_NUMBER_PATTERN.test(removeJsonStrings(text));
  } catch {
    return false;
  }
}

export function isJsonContainer(text: string): boolean {
  return /^\s*[[{]/.test(text) && isValidJson(text);
}

export function removeJsonStrings(text: string): string {
  return text.replace(STRING_PATTERN, '');
}

function exceedsMaxDepth(text: string): boolean {
  let depth = 0;
  for (const bracket of removeJsonStrings(text).replace(/[^[\]{}]+/g, '')) {
    depth += bracket === '[' || bracket === '{' ? 1 : -1;
    if (depth > MAX_JSON_DEPTH) return true;
  }
  return false;
}

/**
 * Indents JSON text. Only whitespace changes, so digits, escapes, duplicate keys and key order are kept.
 * Text deeper than `MAX_JSON_DEPTH` is returned as it is, because its indentation grows with the square of the depth.
 */
export function formatJson(text: string): string {
  if (exceedsMaxDepth(text)) return text;
  // jsonc-parser's applyEdits copies the whole text for each edit.
  const parts: string[] = [];
  let offset = 0;
  for (const edit of format(text, undefined, { insertSpaces: true, tabSize: 2, eol: '\n' })) {
    parts.push(text.slice(offset, edit.offset), edit.content);
    offset = edit.offset + edit.length;
  }
  return parts.join('') + text.slice(offset);
}
