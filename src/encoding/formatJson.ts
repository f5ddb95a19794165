import { format } from 'jsonc-parser';

export function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

export function isJsonContainer(text: string): boolean {
  return /^\s*[[{]/.test(text) && isValidJson(text);
}

/** Indents JSON text. Only whitespace changes, so digits, escapes, duplicate keys and key order are kept. */
export function formatJson(text: string): string {
  // jsonc-parser's applyEdits copies the whole text for each edit.
  const parts: string[] = [];
  let offset = 0;
  for (const edit of format(text, undefined, { insertSpaces: true, tabSize: 2, eol: '\n' })) {
    parts.push(text.slice(offset, edit.offset), edit.content);
    offset = edit.offset + edit.length;
  }
  return parts.join('') + text.slice(offset);
}
