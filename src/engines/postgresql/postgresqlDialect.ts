import { quoteStandardIdentifier } from '../sql/quoteText';
import type { SqlDialect } from '../sql/SqlDialect';
import { formatPostgresqlLiteral } from './formatPostgresqlLiteral';
import { loadPostgresqlCatalog } from './loadPostgresqlCatalog';
import { postgresqlSession } from './postgresqlSession';
import { getPostgresqlTypeCategory } from './postgresqlTypes';
import { postgresqlSyntax } from './postgresqlSyntax';
import { postgresqlImport } from './postgresqlImport';
import { postgresqlValues } from './postgresqlValues';

export const postgresqlDialect: SqlDialect = {
  quoteIdentifier: quoteStandardIdentifier,
  formatLiteral: formatPostgresqlLiteral,
  formatPlaceholder: (position) => `$${position}`,
  getTypeCategory: getPostgresqlTypeCategory,
  loadCatalog: loadPostgresqlCatalog,
  syntax: postgresqlSyntax,
  values: postgresqlValues,
  import: postgresqlImport,
  session: postgresqlSession,
  edit: {
    beginSql: 'BEGIN',
    rowLockClause: 'FOR NO KEY UPDATE',
    defaultValuesClause: 'DEFAULT VALUES',
    warningCheck: null,
  },
};
