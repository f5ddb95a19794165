import type { CodeSpan } from '../../../ui/CodeText';
import type { ColorName } from '../../../ui/theme/colors';

const TOKEN_PATTERN = /("[^"\\\n]*(?:\\.[^"\\\n]*)*"?|-?\d[\d.e+-]*|true|false|null)/i;

function getTokenColor(token: string, followingText: string): ColorName {
  if (token.startsWith('"')) return /^\s*:/.test(followingText) ? 'syntaxKeyword' : 'syntaxString';
  return /^[-\d]/.test(token) ? 'syntaxNumber' : 'syntaxFunction';
}

/** Colors JSON text, or a part of it that starts between two tokens. The spans add up to `text`. */
export function highlightJson(text: string): CodeSpan[] {
  // With a capturing group, split returns the tokens at the odd indexes.
  return text
    .split(TOKEN_PATTERN)
    .map((part, index, parts) =>
      index % 2 === 0 ? { text: part } : { text: part, color: getTokenColor(part, parts[index + 1] ?? '') },
    );
}
