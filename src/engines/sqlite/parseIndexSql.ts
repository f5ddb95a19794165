/** Matches quoted text and comments, so that the parentheses and commas matched last are outside them. */
const TOKEN_PATTERN = /'[^']*'|"[^"]*"|`[^`]*`|\[[^\]]*\]|--.*|\/\*[\s\S]*?\*\/|[(),]/g;

/** Reads key expressions and the predicate from CREATE INDEX. SQLite's pragmas report neither. */
export function parseIndexSql(sql: string): { keyTexts: string[]; predicate: string | null } {
  const keyTexts: string[] = [];
  let depth = 0;
  let keyStartIndex = 0;
  for (const { 0: token, index } of sql.matchAll(TOKEN_PATTERN)) {
    if (depth === 1 && (token === ',' || token === ')')) {
      keyTexts.push(
        sql
          .slice(keyStartIndex, index)
          .trim()
          .replace(/\s+(ASC|DESC)$/i, ''),
      );
      keyStartIndex = index + 1;
      if (token === ')') break;
    }
    if (token === '(' && depth === 0) keyStartIndex = index + 1;
    if (token === '(') depth += 1;
    if (token === ')') depth -= 1;
  }
  return { keyTexts, predicate: /\bWHERE\b([\s\S]+)/i.exec(sql.slice(keyStartIndex))?.[1]?.trim() ?? null };
}
