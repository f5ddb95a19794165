import { quoteStandardIdentifier } from '../sql/quoteText';
import type { SqlDialect } from '../sql/SqlDialect';
import { formatSqliteLiteral } from './formatSqliteLiteral';
import { loadSqliteCatalog } from './loadSqliteCatalog';
import { sqliteDefinition } from './sqliteDefinition';
import { sqliteSession } from './sqliteSession';
import { getSqliteTypeCategory } from './sqliteTypes';
import { sqlitePlan } from './sqlitePlan';
import { sqliteSyntax } from './sqliteSyntax';
import { sqliteImport } from './sqliteImport';
import { sqliteValues } from './sqliteValues';

export const sqliteDialect: SqlDialect = {
  quoteIdentifier: quoteStandardIdentifier,
  formatLiteral: formatSqliteLiteral,
  formatPlaceholder: (position) => `?${position}`,
  getTypeCategory: getSqliteTypeCategory,
  loadCatalog: loadSqliteCatalog,
  definition: sqliteDefinition,
  syntax: sqliteSyntax,
  plan: sqlitePlan,
  values: sqliteValues,
  import: sqliteImport,
  session: sqliteSession,
  edit: { beginSql: 'BEGIN IMMEDIATE', rowLockClause: '', defaultValuesClause: 'DEFAULT VALUES', warningCheck: null },
};
