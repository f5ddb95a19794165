import type { SqlDialect } from '../sql/SqlDialect';
import { buildJsonCheckStatement } from './buildMysqlCatalogStatements';
import { createMysqlCatalogLoader } from './createMysqlCatalogLoader';
import { readMariadbDefault } from './mysqlColumns';
import { mysqlDialect } from './mysqlDialect';
import { mariadbPlan } from './mariadbPlan';
import { mariadbSyntax } from './mysqlSyntax';
import { formatMariadbLiteral } from './mysqlQuoting';

export const mariadbDialect: SqlDialect = {
  ...mysqlDialect,
  syntax: mariadbSyntax,
  plan: mariadbPlan,
  pageHints: { ...mysqlDialect.pageHints, sort: undefined },
  formatLiteral: formatMariadbLiteral,
  loadCatalog: createMysqlCatalogLoader({ readDefault: readMariadbDefault, buildJsonCheckStatement }),
};
