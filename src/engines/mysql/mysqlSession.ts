import type { SessionDialect } from '../sql/SessionDialect';
import { canBatchChanges } from './canBatchChanges';

export const mysqlSession: SessionDialect = {
  // A server's `init_connect` or global settings can turn it off.
  setupSql: ['SET autocommit = 1'],
  readOnlySetupSql: ['SET SESSION TRANSACTION READ ONLY'],
  // A stored function can change the session's mode, but not that of the transaction that it runs in.
  readOnlyGuard: { beforeSql: ['START TRANSACTION READ ONLY'], afterSql: ['ROLLBACK'] },
  joinsBatches: true,
  canBatchChanges,
};
