import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { runStatement, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { type ClassifiedStatement, isWriteKind } from '../../../engines/sql/syntax/classifyStatement';
import {
  getIdentifierName,
  isCodeToken,
  isIdentifierToken,
  tokenizeSql,
} from '../../../engines/sql/syntax/tokenizeSql';

/** Recognizes a write before it is sent, including one such as `SELECT clear_jobs()`. */
export class WriteDetector {
  private readonly dialect: SqlDialect;
  private readonly readingFunctionNames = new Set<string>();

  constructor(dialect: SqlDialect) {
    this.dialect = dialect;
  }

  /** Asks the server only about function names that it has not yet reported as reading. */
  async checkIsWrite(executor: SqlExecutor, statement: ClassifiedStatement): Promise<boolean> {
    if (isWriteKind(statement.kind)) {
      // The statement may create or replace a function.
      this.readingFunctionNames.clear();
      return true;
    }
    const { writingFunctionsSql } = this.dialect.syntax;
    const names = new Set(this.listUnknownFunctionNames(statement));
    if (!writingFunctionsSql || names.size === 0) return false;

    const nameList = Array.from(names, (name) => this.dialect.formatLiteral(name)).join(', ');
    const { rows } = await runStatement(executor, {
      sql: `SELECT 1 FROM (${writingFunctionsSql}) AS f WHERE lower(function_name) IN (${nameList}) LIMIT 1`,
    });
    if (rows.length > 0) return true;
    names.forEach((name) => this.readingFunctionNames.add(name));
    return false;
  }

  private listUnknownFunctionNames({ sql, lexer }: ClassifiedStatement): string[] {
    const { functionNames, keywords } = this.dialect.syntax;
    return tokenizeSql(sql, lexer)
      .filter(isCodeToken)
      .filter((token, index, tokens) => isIdentifierToken(token) && tokens[index + 1]?.text === '(')
      .map((token) => getIdentifierName(token).toLowerCase())
      .filter((name) => !functionNames.has(name) && !keywords.has(name.toUpperCase()))
      .filter((name) => !this.readingFunctionNames.has(name));
  }
}
