import type { Statement } from '../../../modules/database-driver/src';
import { formatMysqlLiteral } from './mysqlQuoting';
import { HAS_TRANSACTIONS_SQL } from './namedObjectSql';

type StatementName = 'session' | 'databases' | 'tables' | 'columns' | 'indexKeys' | 'foreignKeyColumns' | 'actions';

function formatSchema(schemaName: string | null): string {
  return schemaName === null ? 'DATABASE()' : formatMysqlLiteral(schemaName);
}

/** The results are joined by the caller, because MariaDB runs a join of information_schema tables without indexes. */
export function buildMysqlCatalogStatements(schemaName: string | null): Record<StatementName, Statement> {
  const schema = formatSchema(schemaName);
  return {
    session: { sql: 'SELECT DATABASE() AS DATABASE_NAME' },
    databases: {
      sql: `SELECT SCHEMA_NAME FROM information_schema.SCHEMATA
        ORDER BY SCHEMA_NAME IN ('information_schema', 'mysql', 'performance_schema', 'sys'), SCHEMA_NAME`,
    },
    tables: {
      sql: `SELECT TABLE_NAME, TABLE_TYPE, TABLE_ROWS, ${HAS_TRANSACTIONS_SQL} AS HAS_TRANSACTIONS
        FROM information_schema.TABLES WHERE TABLE_SCHEMA = ${schema} ORDER BY LOWER(TABLE_NAME)`,
    },
    columns: {
      sql: `SELECT TABLE_NAME, COLUMN_NAME, DATA_TYPE, COLUMN_TYPE, IS_NULLABLE, COLUMN_DEFAULT, EXTRA,
          CHARACTER_MAXIMUM_LENGTH, NUMERIC_PRECISION, NUMERIC_SCALE, DATETIME_PRECISION
        FROM information_schema.COLUMNS WHERE TABLE_SCHEMA = ${schema} ORDER BY ORDINAL_POSITION`,
    },
    // The EXPRESSION column exists only on MySQL 8.0.13 and later, so it cannot be named.
    indexKeys: {
      sql: `SELECT * FROM information_schema.STATISTICS WHERE TABLE_SCHEMA = ${schema}
        ORDER BY INDEX_NAME <> 'PRIMARY', INDEX_NAME, SEQ_IN_INDEX`,
    },
    foreignKeyColumns: {
      sql: `SELECT CONSTRAINT_SCHEMA, TABLE_NAME, CONSTRAINT_NAME, COLUMN_NAME,
          REFERENCED_TABLE_SCHEMA, REFERENCED_TABLE_NAME, REFERENCED_COLUMN_NAME
        FROM information_schema.KEY_COLUMN_USAGE
        WHERE REFERENCED_TABLE_NAME IS NOT NULL AND (TABLE_SCHEMA = ${schema} OR REFERENCED_TABLE_SCHEMA = ${schema})
        ORDER BY TABLE_NAME, CONSTRAINT_NAME, ORDINAL_POSITION`,
    },
    actions: {
      sql: `SELECT CONSTRAINT_SCHEMA, TABLE_NAME, CONSTRAINT_NAME, UPDATE_RULE, DELETE_RULE
        FROM information_schema.REFERENTIAL_CONSTRAINTS WHERE CONSTRAINT_SCHEMA = ${schema}`,
    },
  };
}

export function buildJsonCheckStatement(schemaName: string | null): Statement {
  return {
    sql: `SELECT TABLE_NAME, CHECK_CLAUSE FROM information_schema.CHECK_CONSTRAINTS
      WHERE CONSTRAINT_SCHEMA = ${formatSchema(schemaName)} AND CHECK_CLAUSE LIKE 'json_valid(%'`,
  };
}
