import type { SqlSyntax } from '../syntax/SqlSyntax';
import { isCodeToken, tokenizeSql } from '../syntax/tokenizeSql';

/** Returns the text between the name and `ON` of a stored `CREATE TRIGGER name … ON table` statement. */
export function readTriggerEvent(sql: string, syntax: SqlSyntax): string {
  const tokens = tokenizeSql(sql, syntax.lexer).filter(isCodeToken);
  const texts = tokens.map((token) => token.text.toUpperCase());
  const firstToken = tokens[texts.indexOf('TRIGGER') + 2];
  const lastToken = tokens[texts.indexOf('ON') - 1];
  return firstToken && lastToken ? sql.slice(firstToken.start, lastToken.end).replace(/\s+/g, ' ') : '';
}
