import type { Token } from './Lexer';
import type { SqlSyntax } from './SqlSyntax';
import { tokenizeSql } from './tokenizeSql';

interface SqlSpan {
  text: string;
  color?: 'syntaxKeyword' | 'syntaxString' | 'syntaxNumber' | 'syntaxFunction' | 'textMuted';
}

/** Returns spans whose texts concatenate to `sql`. */
export function highlightSql(sql: string, syntax: SqlSyntax): SqlSpan[] {
  const spans: SqlSpan[] = [];
  let plainStart = 0;
  tokenizeSql(sql, syntax.lexer).forEach((token, index, tokens) => {
    const color = getColor(token, tokens[index - 1], tokens[index + 1], syntax);
    if (!color) return;
    spans.push({ text: sql.slice(plainStart, token.start) }, { text: token.text, color });
    plainStart = token.end;
  });
  spans.push({ text: sql.slice(plainStart) });
  return spans.filter((span) => span.text !== '');
}

function getColor(
  token: Token,
  previousToken: Token | undefined,
  nextToken: Token | undefined,
  syntax: SqlSyntax,
): SqlSpan['color'] {
  if (token.kind === 'string') return 'syntaxString';
  if (token.kind === 'number') return 'syntaxNumber';
  if (token.kind === 'comment') return 'textMuted';
  if (token.kind !== 'word' || previousToken?.text === '.') return undefined;
  if (nextToken?.text === '(' && syntax.functionNames.has(token.text.toLowerCase())) return 'syntaxFunction';
  return syntax.keywords.has(token.text.toUpperCase()) ? 'syntaxKeyword' : undefined;
}
