import { getSqlDialect } from '../../../engines/getSqlDialect';
import { findStatementAt } from '../../../engines/sql/syntax/findStatementAt';
import { formatScript } from '../../../engines/sql/syntax/formatScript';
import { highlightSql } from '../../../engines/sql/syntax/highlightSql';
import { maskPasswords } from '../../../engines/sql/syntax/maskPasswords';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { EditorTextSupport } from '../EditorFamily';
import { readScript } from './readScript';

const SYMBOLS = Array.from(`*,'=();._<>%-+/!|:`);

type CatalogIndependentSupport = Omit<
  EditorTextSupport,
  'editorLabel' | 'placeholder' | 'templates' | 'getCompletions'
>;

export function createSqlTextSupport(session: DatabaseSession): CatalogIndependentSupport {
  const dialect = getSqlDialect(session.profile.engine);
  const { syntax } = dialect;
  return {
    language: { name: syntax.languageName, keywords: [...syntax.keywords], functionNames: [...syntax.functionNames] },
    symbols: [...SYMBOLS, dialect.quoteIdentifier('').charAt(0)],
    maskSecrets: (text) => maskPasswords(text, syntax),
    highlightText: (text) => highlightSql(text, syntax),
    formatText: (text, editor) =>
      formatScript(text, syntax, (statements) => editor.formatSql(statements, syntax.languageName)),
    async findStatementRange(text, cursorIndex) {
      const { statements } = await readScript(session, text);
      const statement = findStatementAt(text, statements, cursorIndex);
      if (!statement) return undefined;
      const nextStart = statements[statements.indexOf(statement) + 1]?.start ?? text.length;
      return { start: statement.start, end: statement.copyData === undefined ? statement.end : nextStart };
    },
  };
}
