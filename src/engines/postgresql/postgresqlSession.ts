import type { SessionDialect } from '../sql/SessionDialect';

/** Changes no session setting, because PgBouncer hands the server connection to other clients. */
export const postgresqlSession: SessionDialect = {
  setupSql: [],
  readOnlySetupSql: [],
  // After its first query a transaction can no longer be switched to READ WRITE.
  readOnlyGuard: { beforeSql: ['BEGIN READ ONLY', 'SELECT 1 WHERE false'], afterSql: ['ROLLBACK'] },
  joinsBatches: false,
};
