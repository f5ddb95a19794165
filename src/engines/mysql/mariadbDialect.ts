import type { SqlDialect } from '../sql/SqlDialect';
import { createMysqlCatalogLoader } from './createMysqlCatalogLoader';
import { readMariadbDefault } from './mysqlColumns';
import { mysqlDialect } from './mysqlDialect';
import { formatMariadbLiteral } from './mysqlQuoting';

export const mariadbDialect: SqlDialect = {
  ...mysqlDialect,
  formatLiteral: formatMariadbLiteral,
  loadCatalog: createMysqlCatalogLoader(readMariadbDefault),
};
