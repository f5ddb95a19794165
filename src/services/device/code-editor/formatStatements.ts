import { formatDialect, mariadb, mysql, postgresql, sqlite } from 'sql-formatter';
import type { SqlLanguageName } from '../../CodeEditor';

const DIALECTS = { postgresql, mysql, mariadb, sqlite };
const PHONE_EXPRESSION_WIDTH = 40;

/** Runs in the editor's page, which keeps the formatter out of the Hermes bundle and off the app's thread. */
export function formatStatements(statements: string[], languageName: SqlLanguageName): (string | null)[] {
  return statements.map((sql) => {
    try {
      return formatDialect(sql, { dialect: DIALECTS[languageName], expressionWidth: PHONE_EXPRESSION_WIDTH });
    } catch {
      return null;
    }
  });
}
