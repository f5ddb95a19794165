import type { SqlDialect } from '../sql/SqlDialect';
import { createMysqlCatalogLoader } from './createMysqlCatalogLoader';
import { readMariadbDefault } from './mysqlColumns';
import { mysqlDialect } from './mysqlDialect';
import { mariadbSyntax } from './mysqlSyntax';
import { formatMariadbLiteral } from './mysqlQuoting';

export const mariadbDialect: SqlDialect = {
  ...mysqlDialect,
  syntax: mariadbSyntax,
  formatLiteral: formatMariadbLiteral,
  loadCatalog: createMysqlCatalogLoader(readMariadbDefault),
};
