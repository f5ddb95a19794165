import type { SqlDialect } from '../sql/SqlDialect';
import { createMysqlCatalogLoader } from './createMysqlCatalogLoader';
import { readMysqlDefault } from './mysqlColumns';
import { mysqlEdit } from './mysqlEdit';
import { mysqlExport } from './mysqlExport';
import { formatMysqlLiteral, quoteMysqlIdentifier } from './mysqlQuoting';
import { mysqlDefinition } from './mysqlDefinition';
import { mysqlSession } from './mysqlSession';
import { getMysqlTypeCategory } from './mysqlTypes';
import { mysqlPlan } from './mysqlPlan';
import { mysqlSyntax } from './mysqlSyntax';
import { mysqlImport } from './mysqlImport';
import { mysqlValues } from './mysqlValues';

export const mysqlDialect: SqlDialect = {
  quoteIdentifier: quoteMysqlIdentifier,
  formatLiteral: formatMysqlLiteral,
  formatPlaceholder: null,
  getTypeCategory: getMysqlTypeCategory,
  loadCatalog: createMysqlCatalogLoader({ readDefault: readMysqlDefault }),
  definition: mysqlDefinition,
  syntax: mysqlSyntax,
  plan: mysqlPlan,
  values: mysqlValues,
  pageHints: {
    // With the default 256 KB, one large JSON or text value fails the sort. The buffer grows only as needed.
    sort: '/*+ SET_VAR(sort_buffer_size = 32M) */',
    storageOrder: 'USE INDEX ()',
  },
  import: mysqlImport,
  export: mysqlExport,
  session: mysqlSession,
  edit: mysqlEdit,
};
