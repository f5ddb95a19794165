import { createTestDatabase } from '../../servers/createTestDatabase';
import { getResultRows, type TestRun } from '../../setup/editor/createTestEditor';
import { type LedgerEditor, openLedgerEditor } from '../../setup/editor/openLedgerEditor';

const INSERTS = 'INSERT INTO ledger VALUES (3); INSERT INTO ledger VALUES (4); INSERT INTO ledger VALUES (5)';
const UPDATE = 'UPDATE ledger SET id = id + 10 WHERE id > 0';

describe.each(['mysql', 'mariadb'] as const)('catalog lookups on a production %s profile', (engine) => {
  let editor: LedgerEditor;

  beforeEach(async () => {
    editor = await openLedgerEditor(engine, { environment: 'production' });
  });

  /** Runs each text on its own, and returns the last run. */
  async function runScripts(...texts: string[]): Promise<TestRun> {
    let run: TestRun = null;
    for (const text of texts) run = await editor.runScript(text);
    return run;
  }

  test.each(['INSERT INTO ledger VALUES (3)', 'SELECT sin(0)'])('do not start the snapshot at %s', async (sql) => {
    await runScripts('BEGIN', sql);

    await editor.database.runSql('INSERT INTO ledger VALUES (9)');

    expect(getResultRows(await editor.runScript('SELECT max(id) FROM ledger'))).toEqual([[['9']]]);
  });

  test.each([
    [UPDATE, 'INSERT INTO ledger VALUES (-ROW_COUNT()); SELECT min(id) FROM ledger', '-2'],
    [UPDATE, 'SELECT ROW_COUNT() + sin(0)', '2'],
    ['SELECT id FROM ledger', 'INSERT INTO ledger VALUES (-FOUND_ROWS()); SELECT min(id) FROM ledger', '-2'],
    ['INSERT IGNORE INTO ledger VALUES (1)', `SHOW WARNINGS; ${INSERTS}`, 'Warning'],
  ])('keep the diagnostics of %s for %s', async (sql, nextText, expected) => {
    const run = await runScripts('BEGIN', sql, nextText);

    expect(getResultRows(run).flat(2)[0]).toBe(expected);
  });

  test('leave SET TRANSACTION to the next transaction', async () => {
    const run = await runScripts('SET TRANSACTION READ ONLY', `BEGIN; ${INSERTS}`);

    expect(run?.failure?.error).toMatchObject({ engineCode: '1792' });
  });

  test('open no transaction with autocommit off', async () => {
    const run = await runScripts('SET autocommit = 0', `BEGIN; ${INSERTS}`);

    expect(run).toMatchObject({ failure: undefined, rowCount: 3 });
  });

  test('do not wait behind a request that waits for the transaction', async () => {
    await editor.runScript(UPDATE);
    const blockedRequest = editor.session.browse.query([{ sql: 'SELECT id FROM ledger FOR UPDATE' }]);

    const [run] = await Promise.all([editor.runScript('DELETE FROM ledger WHERE id = 11; COMMIT'), blockedRequest]);

    expect(run).toMatchObject({ failure: undefined, rowCount: 1 });
  });

  test('find a MyISAM table in the database of an earlier USE', async () => {
    const archive = await createTestDatabase(engine);
    await archive.runSql('CREATE TABLE ledger (id INT) ENGINE = MyISAM');
    await editor.runScript(`USE ${archive.database}`);

    expect(await editor.runScript(INSERTS, { shouldConfirm: false })).toBeNull();
  });

  test('run on the editor connection after SET ROLE', async () => {
    const browseQuery = jest.spyOn(editor.session.browse, 'query');

    await runScripts('SET ROLE NONE', INSERTS);

    expect(browseQuery).not.toHaveBeenCalled();
  });
});
