import type { Token, TokenKind } from './Lexer';
import { isCodeToken } from './tokenizeSql';

const PLACEHOLDERS: Partial<Record<TokenKind, string>> = { string: "'", quotedIdentifier: '"' };

export function getOutlineTerms(tokens: Token[]): string[] {
  return tokens.filter(isCodeToken).map((token) => PLACEHOLDERS[token.kind] ?? token.text.toUpperCase());
}

/**
 * Returns the form of a statement that patterns are tested against: uppercase tokens joined by single spaces, with no
 * comments, and a lone quote in place of each quoted token. `select "a",'b'` becomes `SELECT " , '`.
 */
export function getOutline(tokens: Token[]): string {
  // These two are legal in a name, and `.` in a pattern would stop at them.
  return getOutlineTerms(tokens)
    .join(' ')
    .replace(/[\u2028\u2029]/g, '_');
}
