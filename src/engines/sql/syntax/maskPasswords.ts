import { getOutlineTerms } from './getOutline';
import { getPossibleLexers } from './getPossibleLexers';
import type { Token } from './Lexer';
import type { SqlSyntax } from './SqlSyntax';
import { getIdentifierName, tokenizeSql } from './tokenizeSql';

export const PASSWORD_MASK = '********';

/** Enough terms for `SET PASSWORD FOR 'user' @ 'host' = 'new' REPLACE`. */
const CONTEXT_TERM_COUNT = 10;
const SECRET_HINT_PATTERN = /passw|secret|identified|:\/\/[^\s/@]+@/i;
const SECRET_CONTEXT_PATTERN =
  /(?:PASSWORD|PASSWD|SECRET)(?:_?(?:HASH|DIGEST|(?:ACCESS_)?KEY))?(?: (?:=|:=|=>))?(?: \w+ \(| \(| _\w+)?$|IDENTIFIED (?:[^;]* )?(?:BY|AS|USING|REPLACE)$|SET PASSWORD [^;]*(?:=|REPLACE)$/;
/** Secrets inside a function body, a comment or a connection string. Group 1 is the text before the secret. */
const EMBEDDED_SECRET_PATTERNS = [
  /((?:password|identified\s+by)\s+E?\\?['"]+)(?:[^'"]|''(?=\w))+/gi,
  /(password\s*=\s*)(?:'+[^']+'+|[^\s']+)/gi,
  /(:\/\/[^\s:/@]*:)[^\s/]+(?=@)/g,
];

/** Replaces the passwords in `text`, as in CREATE USER, SET PASSWORD or a connection string, with asterisks. */
export function maskPasswords(text: string, syntax: SqlSyntax): string {
  if (!SECRET_HINT_PATTERN.test(text)) return text;
  for (const lexer of getPossibleLexers(text, syntax)) {
    const tokens = tokenizeSql(text, lexer);
    if (!tokens.at(-1)?.isUnterminated) return maskTokens(text, tokens);
  }
  // After a stray quote, the passwords that follow lie outside the strings.
  const maskedText = maskEmbeddedSecrets(text);
  return maskTokens(maskedText, tokenizeSql(maskedText, syntax.lexer));
}

function maskTokens(text: string, tokens: Token[]): string {
  const terms: string[] = [];
  let maskedText = '';
  let copiedEnd = 0;

  for (const token of tokens) {
    if (token.kind === 'string' || token.kind === 'quotedIdentifier' || token.kind === 'comment') {
      maskedText += text.slice(copiedEnd, token.start) + maskToken(token, terms.slice(-CONTEXT_TERM_COUNT).join(' '));
      copiedEnd = token.end;
    }
    if (token.kind === 'quotedIdentifier') terms.push(getIdentifierName(token).toUpperCase());
    else terms.push(...getOutlineTerms([token]));
  }
  return maskedText + text.slice(copiedEnd);
}

function maskToken(token: Token, context: string): string {
  if (token.kind !== 'comment' && SECRET_CONTEXT_PATTERN.test(context)) return `'${PASSWORD_MASK}'`;
  return maskEmbeddedSecrets(token.text);
}

function maskEmbeddedSecrets(text: string): string {
  return EMBEDDED_SECRET_PATTERNS.reduce((result, pattern) => result.replace(pattern, `$1${PASSWORD_MASK}`), text);
}
