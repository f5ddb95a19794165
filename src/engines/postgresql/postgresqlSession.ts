import type { SessionDialect } from '../sql/SessionDialect';
import { readFirstWord } from '../sql/syntax/tokenizeSql';
import { postgresqlSyntax } from './postgresqlSyntax';

const QUERY_KEYWORDS = ['SELECT', 'WITH', 'VALUES', 'TABLE', 'FETCH'];
/** A server with `extra_float_digits` below 1 rounds floats. The setting lasts until the transaction ends. */
const EXACT_FLOATS_SQL =
  "SELECT set_config('extra_float_digits', '3', true) WHERE current_setting('extra_float_digits')::int < 1";

/** Changes no session setting, because PgBouncer hands the server connection to other clients. */
export const postgresqlSession: SessionDialect = {
  setupSql: [],
  readOnlySetupSql: [],
  // After its first query a transaction can no longer be switched to READ WRITE.
  readOnlyGuard: { beforeSql: ['BEGIN READ ONLY', 'SELECT 1 WHERE false'], afterSql: ['ROLLBACK'] },
  // Only queries get it: VACUUM, SET TRANSACTION and others must be the first statement of their transaction.
  getExactOutputSql: (sql) =>
    QUERY_KEYWORDS.includes(readFirstWord(sql, postgresqlSyntax.lexer)) ? [EXACT_FLOATS_SQL] : [],
  joinsBatches: false,
};
