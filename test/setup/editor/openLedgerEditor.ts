import type { SqlEngine } from '../../../src/engines/getSqlDialect';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { openTestSession, type TestSessionOptions } from '../sessions/openTestSession';
import { createTestEditor } from './createTestEditor';

export const CREATE_LEDGER = ['CREATE TABLE ledger (id INT PRIMARY KEY)', 'INSERT INTO ledger VALUES (1), (2)'];

/** Opens an editor on a new database whose table `ledger` holds the ids 1 and 2. */
export async function openLedgerEditor(engine: SqlEngine, options?: TestSessionOptions) {
  const database = await createTestDatabase(engine);
  await database.runSql(...CREATE_LEDGER);
  const { session } = await openTestSession(database, options);
  return {
    ...createTestEditor(session),
    database,
    /** Reads through a second session, which sees only committed rows. */
    readCommittedIds: async () => (await database.runSql('SELECT id FROM ledger ORDER BY id')).flat(),
  };
}

export type LedgerEditor = Awaited<ReturnType<typeof openLedgerEditor>>;
