import type { SqlEngine } from '../../../src/engines/getSqlDialect';
import type { ScriptResult } from '../../../src/features/query-editor/sql/SqlOutput';
import { SQL_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { createTestEditor, getMarkedText, getResultRows, type TestRun } from '../../setup/editor/createTestEditor';
import { type LedgerEditor, openLedgerEditor } from '../../setup/editor/openLedgerEditor';
import { SLEEPING_STATEMENTS } from '../../setup/editor/sleepingStatements';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { waitUntil } from '../../setup/waitUntil';

function formatInserts(...values: (number | string)[]): string {
  return values.map((value) => `INSERT INTO ledger VALUES (${value});`).join('\n');
}

/** Returns the results of the data changes that succeeded. */
function listChanges(run: TestRun): ScriptResult[] {
  return run?.output?.results.filter(({ statement }) => statement.kind === 'dataChange') ?? [];
}

function listBatchSizes(run: TestRun): number[] {
  return listChanges(run).map((result) => result.batchSize);
}

let editor: LedgerEditor;

function runInTransaction(text: string): Promise<TestRun> {
  return editor.runScript(`BEGIN; ${text}`);
}

/** Gives the enclosing tests one editor, and rolls back after each of them. */
function setUpEditor(engine: SqlEngine, ...setupSql: string[]): void {
  beforeAll(async () => {
    editor = await openLedgerEditor(engine);
    for (const sql of setupSql) await editor.database.runSql(sql);
  });
  afterEach(() => editor.runScript('ROLLBACK'));
}

describe.each(SQL_ENGINES)('%s in a transaction', (engine) => {
  setUpEditor(engine);

  test('each change of a batch has its own statement and row count', async () => {
    const run = await runInTransaction(
      'INSERT INTO ledger VALUES (3); UPDATE ledger SET id = -id WHERE id > 0; DELETE FROM ledger WHERE id < -1',
    );

    expect(listChanges(run)).toMatchObject([
      { batchSize: 3, statement: { sql: expect.stringMatching(/^INSERT/) }, affectedRowCount: 1 },
      { batchSize: 3, statement: { sql: expect.stringMatching(/^UPDATE/) }, affectedRowCount: 3 },
      { batchSize: 3, statement: { sql: expect.stringMatching(/^DELETE/) }, affectedRowCount: 2 },
    ]);
  });

  test('batches in the transaction of an earlier run', async () => {
    await editor.runScript('BEGIN');

    expect(listBatchSizes(await editor.runScript(formatInserts(3, 4, 5)))).toEqual([3, 3, 3]);
  });

  test('ROLLBACK TO undoes only the batch after its savepoint', async () => {
    await runInTransaction(`${formatInserts(3, 4, 5)} SAVEPOINT a; ${formatInserts(6, 1, 7)}`);

    const run = await editor.runScript('ROLLBACK TO a; SELECT max(id) FROM ledger');

    expect(getResultRows(run).at(-1)).toEqual([['5']]);
  });

  test('a failed batch reports the changes before its error', async () => {
    expect(listBatchSizes(await runInTransaction(formatInserts(3, 4, 1, 5)))).toEqual([4, 4]);
  });

  test('the error of a batch is marked in its own statement', async () => {
    expect(getMarkedText(await runInTransaction(formatInserts(3, 'totl', 4)))).toBe('totl');
  });

  test.each([
    'INSERT INTO ledger VALUES (1)',
    'UPDATE ledger\nSET id = 9\nWHERE ORDER id',
    'UPDATE ledger SET id = 9 WHERE',
  ])('%j fails in a batch as it does alone', async (sql) => {
    const text = `${formatInserts(3)} ${sql};`;
    const expected = (await runInTransaction(text))?.failure;
    await editor.runScript('ROLLBACK');

    const run = await runInTransaction(text + formatInserts(4));

    expect(run).toMatchObject({ output: { results: [{ batchSize: 1 }, { batchSize: 3 }] }, failure: expected });
  });
});

describe.each(SQL_ENGINES)('%s outside a transaction', (engine) => {
  test('sends each change alone', async () => {
    const { runScript } = await openLedgerEditor(engine);

    expect(listBatchSizes(await runScript(`BEGIN; COMMIT; ${formatInserts(3, 4, 5)}`))).toEqual([1, 1, 1]);
  });

  test('batches on production once the first change has opened a transaction', async () => {
    const { runScript } = await openLedgerEditor(engine, { environment: 'production' });

    expect(listBatchSizes(await runScript(formatInserts(3, 4, 5, 6)))).toEqual([1, 3, 3, 3]);
  });
});

describe.each(['mysql', 'mariadb', 'sqlite'] as const)('%s after an error in a batch', (engine) => {
  setUpEditor(engine);

  test('the later changes have not run', async () => {
    await runInTransaction(formatInserts(3, 1, 4));

    expect(getResultRows(await editor.runScript('SELECT max(id) FROM ledger'))).toEqual([[['3']]]);
  });
});

describe.each(SQL_SERVER_ENGINES)('%s Cancel', (engine) => {
  const { sql, activitySql } = SLEEPING_STATEMENTS[engine];
  setUpEditor(engine);

  test('stops a batch at its running statement', async () => {
    const pendingRun = runInTransaction(formatInserts(3, `(SELECT 4 FROM (${sql}) AS delay)`, 5));
    await waitUntil(async () => (await editor.database.runSql(activitySql)).length === 1);

    editor.cancelRun();

    expect(await pendingRun).toMatchObject({
      output: { results: [{ batchSize: 1 }, { batchSize: 3 }] },
      failure: { error: { code: 'cancelled' } },
    });
  });
});

describe('PostgreSQL', () => {
  setUpEditor(
    'postgresql',
    "CREATE FUNCTION log_id(id INT) RETURNS INT LANGUAGE plpgsql AS $$ BEGIN RAISE NOTICE '%', id; RETURN id; END $$",
  );

  test('a notice stays with its statement', async () => {
    const run = await runInTransaction(formatInserts('log_id(3)', 4, 'log_id(5)'));

    expect(listChanges(run).map((result) => result.notices)).toEqual([['NOTICE: 3'], [], ['NOTICE: 5']]);
  });
});

describe.each(['mysql', 'mariadb'] as const)('%s only', (engine) => {
  setUpEditor(
    engine,
    'CREATE TABLE visits (id INT) ENGINE = MyISAM',
    'CREATE VIEW recent_visits AS SELECT id FROM visits',
    'CREATE TABLE orders (id INT)',
    'CREATE TRIGGER log_order AFTER INSERT ON orders FOR EACH ROW INSERT INTO visits VALUES (NEW.id)',
    'CREATE FUNCTION log_visit() RETURNS INT DETERMINISTIC BEGIN INSERT INTO visits VALUES (1); RETURN 9; END',
    'CREATE TABLE notes (id INT)',
  );

  test('a warning stays with its statement', async () => {
    const run = await runInTransaction(formatInserts(1, 3, 2).replaceAll('INSERT', 'INSERT IGNORE'));

    expect(listChanges(run).map((result) => result.notices)).toEqual([
      [expect.stringContaining("Duplicate entry '1'")],
      [],
      [expect.stringContaining("Duplicate entry '2'")],
    ]);
  });

  test.each([
    'INSERT INTO visits VALUES (1)',
    'INSERT INTO recent_visits VALUES (1)',
    'INSERT INTO orders VALUES (1)',
    'INSERT INTO ledger VALUES (log_visit())',
  ])('the MyISAM write %s is not batched', async (sql) => {
    expect(listBatchSizes(await runInTransaction(formatInserts(3, 4) + sql))).toEqual([1, 1, 1]);
  });

  test.each([
    ['GET DIAGNOSTICS @count = NUMBER; SELECT @count', '1'],
    ['SELECT @@warning_count', '1'],
    ['SHOW WARNINGS', 'Warning'],
  ])('%s reports the warning of the last change', async (sql, expected) => {
    const run = await runInTransaction(`${formatInserts(3, 4, 5)} INSERT IGNORE INTO ledger VALUES (1); ${sql}`);

    expect(getResultRows(run).at(-1)?.[0]?.[0]).toBe(expected);
  });

  test('ROW_COUNT() counts the rows of the last change', async () => {
    const run = await runInTransaction(`${formatInserts(3, 4, 5)} DELETE FROM ledger WHERE id > 1; SELECT ROW_COUNT()`);

    expect(getResultRows(run).at(-1)).toEqual([['4']]);
  });

  test('ROW_COUNT() in the next run counts the rows of the last change of a batch', async () => {
    await runInTransaction(`${formatInserts(3, 4, 5)} DELETE FROM ledger WHERE id > 1`);

    expect(getResultRows(await editor.runScript('SELECT ROW_COUNT()'))).toEqual([[['4']]]);
  });

  test('a deadlock does not leave the rest of a batch to autocommit', async () => {
    const { session } = await openTestSession(editor.database);
    const otherEditor = createTestEditor(session);
    // InnoDB rolls back the transaction that has changed fewer rows.
    await otherEditor.runScript(`BEGIN; ${formatInserts(10, 11, 12, 13, 14, 15, 16, 17)}`);
    await runInTransaction(formatInserts(3));

    const [run] = await Promise.all([
      editor.runScript(formatInserts(4, 10, 5)),
      otherEditor.runScript(`${formatInserts(3)} ROLLBACK`),
    ]);

    expect(run?.failure).toMatchObject({ error: { engineCode: '1213' }, consequence: 'transactionEnded' });
    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test('a table that the script creates is not written in a batch', async () => {
    const inserts = formatInserts(3, 4, 5).replaceAll('ledger', 'events');

    const run = await editor.runScript(`CREATE TABLE events (id INT) ENGINE = MyISAM; BEGIN; ${inserts}`);

    expect(listBatchSizes(run)).toEqual([1, 1, 1]);
  });

  test.each([
    ['the script', [`BEGIN; ${formatInserts(3, 4, 5)}`]],
    ['an earlier run', ['BEGIN', formatInserts(3, 4, 5)]],
  ])('changes do not start the snapshot of a transaction that %s began', async (_description, texts) => {
    await editor.database.runSql('DELETE FROM notes');
    for (const text of texts) await editor.runScript(text);

    await editor.database.runSql('INSERT INTO notes VALUES (1)');

    expect(getResultRows(await editor.runScript('SELECT id FROM notes'))).toEqual([[['1']]]);
  });
});
