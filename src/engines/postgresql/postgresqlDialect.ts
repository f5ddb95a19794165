import { quoteStandardIdentifier } from '../sql/quoteText';
import type { SqlDialect } from '../sql/SqlDialect';
import { formatPostgresqlLiteral } from './formatPostgresqlLiteral';
import { loadPostgresqlCatalog } from './loadPostgresqlCatalog';
import { postgresqlDefinition } from './postgresqlDefinition';
import { postgresqlSession } from './postgresqlSession';
import { getPostgresqlTypeCategory } from './postgresqlTypes';
import { postgresqlPlan } from './postgresqlPlan';
import { postgresqlSyntax } from './postgresqlSyntax';
import { postgresqlImport } from './postgresqlImport';
import { postgresqlValues } from './postgresqlValues';

export const postgresqlDialect: SqlDialect = {
  quoteIdentifier: quoteStandardIdentifier,
  formatLiteral: formatPostgresqlLiteral,
  formatPlaceholder: (position) => `$${position}`,
  getTypeCategory: getPostgresqlTypeCategory,
  loadCatalog: loadPostgresqlCatalog,
  definition: postgresqlDefinition,
  syntax: postgresqlSyntax,
  plan: postgresqlPlan,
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
