import { mariadbDialect } from './mysql/mariadbDialect';
import { mysqlDialect } from './mysql/mysqlDialect';
import { postgresqlDialect } from './postgresql/postgresqlDialect';
import type { SqlDialect } from './sql/SqlDialect';
import { sqliteDialect } from './sqlite/sqliteDialect';

export const SQL_ENGINES = ['postgresql', 'mysql', 'mariadb', 'sqlite'] as const;

export type SqlEngine = (typeof SQL_ENGINES)[number];

const DIALECTS: Record<SqlEngine, SqlDialect> = {
  postgresql: postgresqlDialect,
  mysql: mysqlDialect,
  mariadb: mariadbDialect,
  sqlite: sqliteDialect,
};

function isSqlEngine(engine: string): engine is SqlEngine {
  return SQL_ENGINES.some((sqlEngine) => sqlEngine === engine);
}

export function getSqlDialect(engine: string): SqlDialect {
  if (!isSqlEngine(engine)) throw new Error(`engine must be one of ${SQL_ENGINES.join(', ')}, received ${engine}`);
  return DIALECTS[engine];
}
