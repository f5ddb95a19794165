import { isAwaitingCommit } from '../../../src/features/query-editor/sql/SqlOutput';
import { commitTransaction } from '../../../src/sessions/commitTransaction';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES, SQL_SERVER_ENGINES, type SqlServerEngine } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { startProxy } from '../../servers/startProxy';
import { createTestEditor, getOutput, getResultRows } from '../../setup/editor/createTestEditor';
import { CREATE_LEDGER, openLedgerEditor } from '../../setup/editor/openLedgerEditor';
import { SLEEPING_STATEMENTS } from '../../setup/editor/sleepingStatements';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { waitUntil } from '../../setup/waitUntil';

describe.each(SQL_ENGINES)('%s after ROLLBACK TO a savepoint', (engine) => {
  async function rollBackToSavepoint() {
    const editor = await openLedgerEditor(engine);
    for (const sql of [
      'BEGIN',
      'INSERT INTO ledger VALUES (10)',
      'SAVEPOINT before_second',
      'INSERT INTO ledger VALUES (20)',
      'ROLLBACK TO SAVEPOINT before_second',
    ]) {
      getOutput(await editor.runScript(sql));
    }
    return editor;
  }

  test('the transaction is still open', async () => {
    const editor = await rollBackToSavepoint();

    expect(editor.getTransactionStatus()).toBe('open');
    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test('Commit saves only the rows before the savepoint', async () => {
    const editor = await rollBackToSavepoint();

    await commitTransaction(editor.session.editor);

    expect(await editor.readCommittedIds()).toEqual(['1', '2', '10']);
  });
});

test('PostgreSQL reports a typed COMMIT of a failed transaction as a rollback', async () => {
  const editor = await openLedgerEditor('postgresql');
  await editor.runScript('BEGIN; SELECT 1/0');

  const run = await editor.runScript('COMMIT');

  expect(getOutput(run).results[0]?.transactionEvent).toBe('rolledBackInstead');
});

test.each(['mysql', 'mariadb'] as const)('%s reports the implicit commit of DDL', async (engine) => {
  const editor = await openLedgerEditor(engine);

  const run = await editor.runScript('BEGIN; INSERT INTO ledger VALUES (3); CREATE TABLE notes (id INT)');

  expect(getOutput(run).results.map((result) => result.transactionEvent)).toEqual([null, null, 'committedImplicitly']);
});

test.each([
  ['postgresql', 'COMMIT AND CHAIN'],
  ['mysql', 'BEGIN'],
] as const)('on %s a change is not awaiting Commit after %s has committed it', async (engine, sql) => {
  const editor = await openLedgerEditor(engine);

  const run = await editor.runScript(`BEGIN; INSERT INTO ledger VALUES (3); ${sql}`);

  expect(isAwaitingCommit(getOutput(run).results)).toBe(false);
});

test('SQLite reports that OR ROLLBACK ended the transaction', async () => {
  const editor = await openLedgerEditor('sqlite');

  const run = await editor.runScript('BEGIN; INSERT OR ROLLBACK INTO ledger VALUES (1)');

  expect(run?.failure?.consequence).toBe('transactionEnded');
});

async function cancelSleepThroughTunnel(engine: SqlServerEngine) {
  const { sql, activitySql } = SLEEPING_STATEMENTS[engine];
  const editor = await openLedgerEditor(engine, { tunnel: getSharedServers().openssh });
  const countSleepers = async () => (await editor.database.runSql(activitySql)).length;
  const pendingRun = editor.runScript(`${sql}; INSERT INTO ledger VALUES (3)`);
  await waitUntil(async () => (await countSleepers()) === 1);
  editor.cancelRun();
  return { editor, countSleepers, run: await pendingRun };
}

describe.each(SQL_SERVER_ENGINES)('%s Cancel through a tunnel', (engine) => {
  let cancelled: Awaited<ReturnType<typeof cancelSleepThroughTunnel>>;
  beforeAll(async () => {
    cancelled = await cancelSleepThroughTunnel(engine);
  });

  test('ends the run as cancelled, with no result', () => {
    expect(cancelled.run).toMatchObject({ output: undefined, failure: { error: { code: 'cancelled' } } });
  });

  test('stops the statement on the server', async () => {
    expect(await cancelled.countSleepers()).toBe(0);
  });

  test('skips the rest of the script', async () => {
    expect(await cancelled.editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test('leaves the connection usable', async () => {
    expect(getResultRows(await cancelled.editor.runScript('SELECT 5'))).toEqual([[['5']]]);
  });
});

test('a cancelled PostgreSQL statement has SQLSTATE 57014', async () => {
  const { run } = await cancelSleepThroughTunnel('postgresql');

  expect(run?.failure?.error).toMatchObject({ engineCode: '57014' });
});

async function openEditorThatDisconnectsAt(engine: SqlServerEngine, pattern: RegExp) {
  const database = await createTestDatabase(engine);
  await database.runSql(...CREATE_LEDGER);
  const proxy = await startProxy(database);
  const { session } = await openTestSession(database, { port: proxy.port });
  proxy.setRequestTrigger({ pattern, shouldDeliver: true, action: proxy.resetConnections });
  return { ...createTestEditor(session), database };
}

test('connection loss during a SELECT of a writing function is an unknown outcome', async () => {
  const editor = await openEditorThatDisconnectsAt('postgresql', /SELECT clear_ledger/);
  await editor.runScript('CREATE FUNCTION clear_ledger() RETURNS void LANGUAGE sql AS $$ DELETE FROM ledger $$');

  const run = await editor.runScript('SELECT clear_ledger()');

  expect(run?.failure?.consequence).toBe('outcomeUnknown');
});

describe.each(SQL_SERVER_ENGINES)('%s connection loss', (engine) => {
  test('during an autocommitted write is an unknown outcome', async () => {
    const editor = await openEditorThatDisconnectsAt(engine, /INSERT/);

    const run = await editor.runScript('INSERT INTO ledger VALUES (3)');

    expect(run?.failure).toMatchObject({ error: { code: 'connectionLost' }, consequence: 'outcomeUnknown' });
  });

  test.each([
    [/INSERT/, undefined, true],
    [/COMMIT/, 'outcomeUnknown', false],
  ])('at %s in a transaction has consequence %s and isLost %s', async (pattern, consequence, isLost) => {
    const editor = await openEditorThatDisconnectsAt(engine, pattern);

    const run = await editor.runScript('BEGIN; INSERT INTO ledger VALUES (3); COMMIT');

    expect(run?.failure?.consequence).toBe(consequence);
    expect(editor.session.editor.transaction.getState()).toEqual({ status: 'idle', isLost });
  });

  test('during a batch rolls back all of its changes', async () => {
    const editor = await openEditorThatDisconnectsAt(engine, /INSERT/);

    const run = await editor.runScript(
      'BEGIN; INSERT INTO ledger VALUES (3); DELETE FROM ledger WHERE id = 1; DELETE FROM ledger WHERE id = 2; COMMIT',
    );

    expect(run?.failure).toMatchObject({ error: { code: 'connectionLost' }, consequence: undefined });
    expect(await editor.database.runSql('SELECT id FROM ledger ORDER BY id')).toEqual([['1'], ['2']]);
  });

  test('refuses the next run when it discarded session settings', async () => {
    const editor = await openEditorThatDisconnectsAt(engine, /SELECT 7/);
    await editor.runScript("SET NAMES 'utf8'; SELECT 7");
    await editor.session.reconnect();

    const run = await editor.runScript('DELETE FROM ledger WHERE id = 1');

    expect(run?.failure?.error).toMatchObject({ code: 'sessionSettingsLost' });
  });
});
