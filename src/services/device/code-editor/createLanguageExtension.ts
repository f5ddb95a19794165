import { json } from '@codemirror/lang-json';
import { MariaSQL, MySQL, PostgreSQL, SQLDialect, type SQLDialectSpec, SQLite } from '@codemirror/lang-sql';
import { StreamLanguage } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import type { EditorLanguage, SqlLanguageName } from '../../CodeEditor';

const SQL_DIALECT_SPECS: Record<SqlLanguageName, SQLDialectSpec> = {
  postgresql: PostgreSQL.spec,
  mysql: { ...MySQL.spec, backslashEscapes: true },
  mariadb: { ...MariaSQL.spec, backslashEscapes: true },
  sqlite: SQLite.spec,
};

const commandLineLanguage = StreamLanguage.define({
  token(stream) {
    const isFirstWord = stream.string.slice(0, stream.pos).trim() === '';
    if (stream.eatSpace()) return null;
    if (stream.match(/^"(?:[^"\\]|\\.)*"?|^'(?:\\'|[^'])*'?/)) return 'string';
    if (stream.match(/^-?\d+(?:\.\d+)?(?!\S)/)) return 'number';
    stream.match(/^\S+/);
    return isFirstWord ? 'keyword' : null;
  },
});

export function createLanguageExtension({ name, keywords, functionNames }: EditorLanguage): Extension {
  if (name === 'json') return json();
  if (name === 'commandLine') return commandLineLanguage;
  // CodeMirror's own lists hold every unreserved keyword, which would color columns such as `id` and `name`.
  return SQLDialect.define({
    ...SQL_DIALECT_SPECS[name],
    keywords: keywords.join(' ').toLowerCase(),
    builtin: functionNames.join(' '),
    types: '',
  });
}
