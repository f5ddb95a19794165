import { getSqlDialect, type SqlEngine } from '../../../engines/getSqlDialect';
import { highlightSql } from '../../../engines/sql/syntax/highlightSql';
import { isReadOnlyScript } from '../../../engines/sql/syntax/isReadOnlyScript';
import { PROFILE_TYPE_NAMES } from '../../connections/profiles/profileLabels';
import { getCatalogQuery } from '../../data-grid/catalogQuery';
import type { AiFamily } from './AiFamily';
import { describeCatalog } from './describeCatalog';

export function createSqlAiFamily(engine: SqlEngine): AiFamily {
  const dialect = getSqlDialect(engine);
  return {
    name: 'sql',
    dialectName: PROFILE_TYPE_NAMES[engine],
    commandInstruction: 'Write SQL in that dialect, without placeholders or client commands.',
    fenceLanguages: ['sql', engine, 'postgres', 'pgsql', 'plpgsql', 'mysql'],
    isReadOnly: (command) => isReadOnlyScript(command, dialect.syntax),
    highlightCommand: (command) => highlightSql(command, dialect.syntax),
    async loadSchema({ queryClient, session, databaseName, schemaName }) {
      const catalog = await queryClient.fetchQuery(getCatalogQuery({ session, databaseName, dialect }, schemaName));
      return describeCatalog(catalog, dialect);
    },
  };
}
