import { getOutlineTerms } from './getOutline';
import { getPossibleLexers } from './getPossibleLexers';
import type { Lexer, Token } from './Lexer';
import type { SqlSyntax } from './SqlSyntax';
import { getIdentifierName, tokenizeSql } from './tokenizeSql';

export const PASSWORD_MASK = '********';

/** Enough terms for `SET PASSWORD FOR 'user' @ 'host' = 'new' REPLACE`. */
const CONTEXT_TERM_COUNT = 10;
const SECRET_HINT_PATTERN = /passw|secret|identified|:\/\//i;
const SECRET_CONTEXT_PATTERN =
  /(?:PASSWORD|PASSWD|SECRET)\w*(?: (?:=|:=|=>))?(?: \w+ \(| \(| _\w+)?$|IDENTIFIED (?:[^;]* )?(?:BY|AS|USING|REPLACE)$|SET PASSWORD [^;]*(?:=|REPLACE)$/;
/** Secrets inside a function body, a comment or a connection string. Group 1 is the text before the secret. */
const EMBEDDED_SECRET_PATTERNS = [
  /((?:password|identified\s+by)\s+E?\\?['"]+)(?:[^'"]|''(?=\w))+/gi,
  /(password\s*=\s*)(?:'+[^']+'+|[^\s']+)/gi,
  /(:\/\/[^\s:/@]*:)[^\s/]+(?=@)/g,
];

/** Replaces the passwords in `text`, as in CREATE USER, SET PASSWORD or a connection string, with asterisks. */
export function maskPasswords(text: string, syntax: SqlSyntax): string {
  if (!SECRET_HINT_PATTERN.test(text)) return text;
  const lexer = getPossibleLexers(text, syntax).find(
    (candidate) => !tokenizeSql(text, candidate).at(-1)?.isUnterminated,
  );
  return maskTokens(text, lexer ?? syntax.lexer);
}

function maskTokens(text: string, lexer: Lexer): string {
  const terms: string[] = [];
  let maskedText = '';
  let copiedEnd = 0;

  for (const token of tokenizeSql(text, lexer)) {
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
  return EMBEDDED_SECRET_PATTERNS.reduce((text, pattern) => text.replace(pattern, `$1${PASSWORD_MASK}`), token.text);
}
