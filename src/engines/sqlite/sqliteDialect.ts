import { quoteStandardIdentifier } from '../sql/quoteText';
import type { SqlDialect } from '../sql/SqlDialect';
import { formatSqliteLiteral } from './formatSqliteLiteral';
import { loadSqliteCatalog } from './loadSqliteCatalog';
import { sqliteSession } from './sqliteSession';
import { getSqliteTypeCategory } from './sqliteTypes';
import { sqliteSyntax } from './sqliteSyntax';
import { sqliteImport } from './sqliteImport';
import { sqliteValues } from './sqliteValues';

export const sqliteDialect: SqlDialect = {
  quoteIdentifier: quoteStandardIdentifier,
  formatLiteral: formatSqliteLiteral,
  formatPlaceholder: (position) => `?${position}`,
  getTypeCategory: getSqliteTypeCategory,
  loadCatalog: loadSqliteCatalog,
  syntax: sqliteSyntax,
  values: sqliteValues,
  import: sqliteImport,
  session: sqliteSession,
  edit: { beginSql: 'BEGIN IMMEDIATE', rowLockClause: '', defaultValuesClause: 'DEFAULT VALUES', warningCheck: null },
};
