import type { SqlEngine } from '../../../src/engines/getSqlDialect';
import type { SqlAdmin } from '../../servers/admin/SqlAdmin';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { openTestSession } from '../sessions/openTestSession';
import { createTransferClient, type TransferClient } from './createTransferClient';

/** Opens a session on a new database in which `statements` have run. SQLite needs no server. */
export async function setUpTransfer(engine: SqlEngine, ...statements: string[]): Promise<TransferClient & SqlAdmin> {
  const database = await createTestDatabase(engine);
  await database.runSql(...statements);
  return { ...createTransferClient(await openTestSession(database)), runSql: database.runSql };
}
