import type { DriverError } from '../../../../modules/database-driver/src';
import type { Lexer, Token } from './Lexer';
import { getIdentifierName, isIdentifierToken, tokenizeSql } from './tokenizeSql';

const NAME_PATTERN = /^(?:Unknown column|Column|Table) '(.+?)' (?:in|doesn't)|^no such \w+: (.+)|^FUNCTION (\S+) does/;

function findNamedToken(tokens: Token[], message: string): Token | undefined {
  const qualifiedName = NAME_PATTERN.exec(message)?.slice(1).find(Boolean);
  const [name, qualifier] = qualifiedName?.toLowerCase().split('.').reverse() ?? [];
  const names = tokens.map((token) => (isIdentifierToken(token) ? getIdentifierName(token).toLowerCase() : null));
  const qualifiedToken = tokens.find((_, index) => names[index] === name && names[index - 2] === qualifier);
  return qualifiedToken ?? tokens.find((_, index) => names[index] === name);
}

/** Returns the token of `sql` that the engine's error refers to, if the error tells. */
export function locateError(sql: string, error: DriverError, lexer: Lexer): Token | undefined {
  const tokens = tokenizeSql(sql, lexer);
  const offset = error.position;
  if (offset === undefined) return findNamedToken(tokens, error.message);
  return tokens.find((token) => token.end > offset) ?? tokens.at(-1);
}
