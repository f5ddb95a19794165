import type { SqlDialect } from '../sql/SqlDialect';
import { createMysqlCatalogLoader } from './createMysqlCatalogLoader';
import { readMysqlDefault } from './mysqlColumns';
import { mysqlEdit } from './mysqlEdit';
import { formatMysqlLiteral, quoteMysqlIdentifier } from './mysqlQuoting';
import { mysqlSession } from './mysqlSession';
import { getMysqlTypeCategory } from './mysqlTypes';
import { mysqlSyntax } from './mysqlSyntax';
import { mysqlImport } from './mysqlImport';
import { mysqlValues } from './mysqlValues';

export const mysqlDialect: SqlDialect = {
  quoteIdentifier: quoteMysqlIdentifier,
  formatLiteral: formatMysqlLiteral,
  formatPlaceholder: null,
  getTypeCategory: getMysqlTypeCategory,
  loadCatalog: createMysqlCatalogLoader(readMysqlDefault),
  syntax: mysqlSyntax,
  values: mysqlValues,
  import: mysqlImport,
  session: mysqlSession,
  edit: mysqlEdit,
};
