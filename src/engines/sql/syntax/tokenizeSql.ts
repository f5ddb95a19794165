import type { Lexer, Token } from './Lexer';

/** Returns every token of `text` in order. Only whitespace lies between them. */
export function tokenizeSql(text: string, lexer: Lexer): Token[] {
  const tokens: Token[] = [];
  for (let token = lexer.readToken(text, 0); token; token = lexer.readToken(text, token.end)) tokens.push(token);
  return tokens;
}

/** Returns the first unquoted word of `text` in uppercase, or an empty string if it has none. */
export function readFirstWord(text: string, lexer: Lexer): string {
  let token = lexer.readToken(text, 0);
  while (token && token.kind !== 'word') token = lexer.readToken(text, token.end);
  return token?.text.toUpperCase() ?? '';
}

export function isCodeToken(token: Token): boolean {
  return token.kind !== 'comment' && token.kind !== 'executableComment';
}

export function isIdentifierToken(token: Token | undefined): boolean {
  return token?.kind === 'word' || token?.kind === 'quotedIdentifier';
}

/** Returns the name that a word or quoted identifier denotes, without changing its case. */
export function getIdentifierName(token: Token): string {
  if (token.kind !== 'quotedIdentifier') return token.text;
  if (token.isUnterminated) return token.text.slice(1);
  const closingQuote = token.text.slice(-1);
  return token.text.slice(1, -1).replaceAll(closingQuote + closingQuote, closingQuote);
}

/** Returns the keywords and identifiers of `text`. */
export function listLowercaseNames(text: string, lexer: Lexer): string[] {
  return tokenizeSql(text, lexer)
    .filter(isIdentifierToken)
    .map((token) => getIdentifierName(token).toLowerCase());
}
