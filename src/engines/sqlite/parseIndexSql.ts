import type { Token } from '../sql/syntax/Lexer';
import { isCodeToken, tokenizeSql } from '../sql/syntax/tokenizeSql';
import { sqliteSyntax } from './sqliteSyntax';

function getSourceText(sql: string, tokens: Token[]): string {
  return sql.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}

/** Reads key expressions and the predicate from CREATE INDEX. SQLite's pragmas report neither. */
export function parseIndexSql(sql: string): { keyTexts: string[]; predicate: string | null } {
  const tokens = tokenizeSql(sql, sqliteSyntax.lexer).filter(isCodeToken);
  const keyTexts: string[] = [];
  let depth = 0;
  let keyStartIndex = 0;
  for (const [index, { text }] of tokens.entries()) {
    if (text.toUpperCase() === 'WHERE') return { keyTexts, predicate: getSourceText(sql, tokens.slice(index + 1)) };
    if (depth === 1 && (text === ',' || text === ')')) {
      keyTexts.push(getSourceText(sql, tokens.slice(keyStartIndex, index)).replace(/\s*\b(ASC|DESC)$/i, ''));
      keyStartIndex = index + 1;
    }
    if (text === '(' && depth === 0) keyStartIndex = index + 1;
    if (text === '(') depth += 1;
    if (text === ')') depth -= 1;
  }
  return { keyTexts, predicate: null };
}
