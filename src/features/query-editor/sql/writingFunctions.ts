import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { runStatement, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import type { SqlSyntax } from '../../../engines/sql/syntax/SqlSyntax';
import {
  getIdentifierName,
  isCodeToken,
  isIdentifierToken,
  tokenizeSql,
} from '../../../engines/sql/syntax/tokenizeSql';
import type { ClassifiedStatement } from './findRisks';

function listUnknownFunctionNames({ sql, lexer }: ClassifiedStatement, syntax: SqlSyntax): string[] {
  return tokenizeSql(sql, lexer)
    .filter(isCodeToken)
    .filter((token, index, tokens) => isIdentifierToken(token) && tokens[index + 1]?.text === '(')
    .map((token) => getIdentifierName(token).toLowerCase())
    .filter((name) => !syntax.functionNames.has(name) && !syntax.keywords.has(name.toUpperCase()));
}

export function mayWrite(statement: ClassifiedStatement, syntax: SqlSyntax): boolean {
  return statement.kind !== 'read' || listUnknownFunctionNames(statement, syntax).length > 0;
}

/** Also recognizes a write such as `SELECT clear_jobs()`. It asks the server only about names that are not built in. */
export async function checkIsWrite(
  executor: SqlExecutor,
  dialect: SqlDialect,
  statement: ClassifiedStatement,
): Promise<boolean> {
  if (['dataChange', 'definition', 'other'].includes(statement.kind)) return true;
  const { writingFunctionsSql } = dialect.syntax;
  const names = new Set(listUnknownFunctionNames(statement, dialect.syntax));
  if (!writingFunctionsSql || names.size === 0) return false;

  const nameList = Array.from(names, (name) => dialect.formatLiteral(name)).join(', ');
  const { rows } = await runStatement(executor, {
    sql: `SELECT 1 FROM (${writingFunctionsSql}) AS f WHERE lower(function_name) IN (${nameList}) LIMIT 1`,
  });
  return rows.length > 0;
}
