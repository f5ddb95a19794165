import { getPossibleLexers } from './getPossibleLexers';
import type { Token } from './Lexer';
import { splitScript } from './splitScript';
import type { SqlSyntax } from './SqlSyntax';
import { tokenizeSql } from './tokenizeSql';

/** Returns a layout for each statement, or null for one that it cannot parse. */
type StatementFormatter = (statements: string[]) => Promise<(string | null)[]>;

/**
 * Changes only the whitespace between tokens. The formatter's output is a suggestion: the result is assembled from
 * the original tokens, and a statement whose tokens the formatter changed stays as it is.
 */
export async function formatScript(
  text: string,
  syntax: SqlSyntax,
  formatStatements: StatementFormatter,
): Promise<string> {
  const { statements, unterminated } = splitScript(text, syntax);
  if (unterminated) return text;
  const layouts = await formatStatements(statements.map((statement) => statement.sql));

  let formattedText = '';
  let copiedEnd = 0;
  statements.forEach((statement, index) => {
    const separator = text.slice(copiedEnd, statement.start);
    formattedText += separator.trim() === ';' ? ';\n\n' : separator;
    formattedText += applyLayout(statement.sql, layouts[index] ?? statement.sql, syntax);
    copiedEnd = statement.end;
  });
  formattedText += text.slice(copiedEnd);

  const keepsTokens = getPossibleLexers(text, syntax).every((lexer) => {
    const tokens = tokenizeSql(text, lexer);
    return tokens.at(-1)?.isUnterminated || haveSameTexts(tokens, tokenizeSql(formattedText, lexer));
  });
  return keepsTokens ? formattedText : text;
}

function haveSameTexts(tokens: Token[], otherTokens: Token[]): boolean {
  return (
    tokens.length === otherTokens.length && tokens.every((token, index) => token.text === otherTokens[index]?.text)
  );
}

function applyLayout(sql: string, layout: string, syntax: SqlSyntax): string {
  const tokens = tokenizeSql(sql, syntax.lexer);
  const layoutTokens = tokenizeSql(layout, syntax.lexer);
  const hasBody = tokens.some((token) => token.text === ';' || token.kind === 'executableComment');
  if (hasBody || !haveSameTexts(tokens, layoutTokens)) return sql;

  return tokens
    .map((token, index) => {
      const previousToken = tokens[index - 1];
      if (!previousToken) return token.text;
      const gap = isGapSignificant(previousToken, token, syntax)
        ? sql.slice(previousToken.end, token.start)
        : layout.slice(layoutTokens[index - 1]?.end, layoutTokens[index]?.start);
      return gap + token.text;
    })
    .join('');
}

function isGapSignificant(left: Token, right: Token, syntax: SqlSyntax): boolean {
  const isAdjacent = left.end === right.start;
  // PostgreSQL joins two strings only across a line break.
  if (left.kind === 'string' && right.kind === 'string') return true;
  // MySQL reads `count(` as a function and `count (` as a name, and allows no space in `'user'@'host'`.
  if (left.kind === 'word' && right.text === '(') return !syntax.keywords.has(left.text.toUpperCase());
  if (left.text === '@' || right.text === '@') return true;
  // The engine may read adjacent tokens as one: _utf8mb4'a', 1_000, 2fa_codes.
  return isAdjacent && left.kind !== 'symbol' && right.kind !== 'symbol';
}
