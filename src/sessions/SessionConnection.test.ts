import { createSqliteDatabase } from '../../test/setup/createSqliteDatabase';
import { openTestSession } from '../../test/setup/sessions/openTestSession';
import { queryRows } from '../../test/setup/sessions/queryRows';
import { waitUntil } from '../../test/setup/waitUntil';
import { commitTransaction } from './commitTransaction';

const ENDLESS_QUERY =
  'WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers) SELECT max(n) FROM numbers';

async function openLedger({ isReadOnly = false } = {}) {
  const database = await createSqliteDatabase();
  await database.runSql(
    'CREATE TABLE ledger(id INT PRIMARY KEY, parent_id INT REFERENCES ledger DEFERRABLE INITIALLY DEFERRED)',
  );
  const { session, services } = await openTestSession(database, { isReadOnly });
  const getSentText = () => JSON.stringify(services.driverTransport.sentRequests);
  return { session, services, getSentText };
}

test('no request runs inside an exclusive task', async () => {
  const { session } = await openLedger();

  const task = session.browse.runExclusive(async (connection) => {
    await queryRows(connection, 'INSERT INTO ledger(id) VALUES (1)');
    await queryRows(connection, 'INSERT INTO ledger(id) VALUES (2)');
  });

  expect(await queryRows(session.browse, 'SELECT count(*) FROM ledger')).toEqual([['2']]);
  await task;
});

test('a transaction that a failed browse task leaves open is rolled back', async () => {
  const { session } = await openLedger();

  const task = session.browse.runExclusive(async (connection) => {
    await connection.query([{ sql: 'BEGIN' }, { sql: 'INSERT INTO ledger(id) VALUES (1)' }]);
    throw new Error('task failed');
  });

  await expect(task).rejects.toThrow('task failed');
  expect(await queryRows(session.browse, 'SELECT id FROM ledger')).toEqual([]);
});

test('a request that is aborted while queued is never sent', async () => {
  const { session, getSentText } = await openLedger();
  const runningQuery = Promise.allSettled([session.browse.query([{ sql: ENDLESS_QUERY }])]);
  const controller = new AbortController();
  const queuedQuery = session.browse.query([{ sql: 'DROP TABLE ledger' }], { signal: controller.signal });

  controller.abort();

  await expect(queuedQuery).rejects.toMatchObject({ code: 'cancelled' });
  session.browse.cancel();
  await runningQuery;
  expect(getSentText()).not.toContain('DROP TABLE');
});

test('cancel stops the running query', async () => {
  const { session, getSentText } = await openLedger();
  const runningQuery = queryRows(session.editor, ENDLESS_QUERY);
  await waitUntil(() => getSentText().includes('RECURSIVE'));

  session.editor.cancel();

  await expect(runningQuery).rejects.toMatchObject({ code: 'cancelled' });
});

test('a COMMIT that fails and leaves the transaction open throws', async () => {
  const { session } = await openLedger();
  await session.editor.query([{ sql: 'BEGIN' }, { sql: 'INSERT INTO ledger VALUES (1, 99)' }]);

  await expect(commitTransaction(session.editor)).rejects.toThrow('FOREIGN KEY');

  expect(session.editor.transaction.getState().status).toBe('open');
});

test('a read-only session sends no part of a batch that holds a write', async () => {
  const { session, getSentText } = await openLedger({ isReadOnly: true });

  const query = session.editor.query([{ sql: 'SELECT id FROM ledger' }, { sql: 'DELETE FROM ledger' }]);

  await expect(query).rejects.toMatchObject({ code: 'readOnlyProfile' });
  expect(getSentText()).not.toContain('ledger');
});

test('a SQLite session stays connected without a network', async () => {
  const { session, services } = await openLedger();

  services.lifecycle.emitNetworkChange({ isConnected: false });

  expect(await queryRows(session.browse, 'SELECT 5')).toEqual([['5']]);
});

test('a closed session refuses requests', async () => {
  const { session } = await openLedger();

  await session.close();

  await expect(queryRows(session.editor, 'SELECT 1')).rejects.toMatchObject({ code: 'notConnected' });
});
