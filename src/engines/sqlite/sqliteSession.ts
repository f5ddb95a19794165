import type { SessionDialect } from '../sql/SessionDialect';

/** Needs no guard statements: the driver opens the file of a read-only profile with `SQLITE_OPEN_READONLY`. */
export const sqliteSession: SessionDialect = {
  setupSql: [],
  readOnlySetupSql: [],
  readOnlyGuard: { beforeSql: [], afterSql: [] },
  joinsBatches: false,
};
