import { commitTransaction } from '../../../src/sessions/commitTransaction';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES } from '../../servers/engines';
import { getOutput, type TestRun } from '../../setup/editor/createTestEditor';
import { type LedgerEditor, openLedgerEditor } from '../../setup/editor/openLedgerEditor';

const PRODUCTION = { environment: 'production' } as const;

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('sends no part of a script whose DELETE without WHERE is declined', async () => {
    const editor = await openLedgerEditor(engine);

    await editor.runScript('INSERT INTO ledger VALUES (3); DELETE FROM ledger', { shouldConfirm: false });

    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  describe('a production write', () => {
    let editor: LedgerEditor;
    let run: TestRun;
    beforeAll(async () => {
      editor = await openLedgerEditor(engine, PRODUCTION);
      run = await editor.runScript('UPDATE ledger SET id = id + 10 WHERE id > 0');
    });

    test('reports its row count', () => {
      expect(run?.rowCount).toBe(2);
    });

    test('stays uncommitted', async () => {
      expect(editor.getTransactionStatus()).toBe('open');
      expect(await editor.readCommittedIds()).toEqual(['1', '2']);
    });
  });

  test('Commit saves a production write', async () => {
    const editor = await openLedgerEditor(engine, PRODUCTION);
    await editor.runScript('DELETE FROM ledger WHERE id = 1');

    await commitTransaction(editor.session.editor);

    expect(await editor.readCommittedIds()).toEqual(['2']);
  });

  test('a production write after a typed COMMIT waits again', async () => {
    const editor = await openLedgerEditor(engine, PRODUCTION);

    await editor.runScript('BEGIN; INSERT INTO ledger VALUES (3); COMMIT; INSERT INTO ledger VALUES (4)');

    expect(await editor.readCommittedIds()).toEqual(['1', '2', '3']);
  });

  test('a typed BEGIN does not commit a waiting production write', async () => {
    const editor = await openLedgerEditor(engine, PRODUCTION);

    await editor.runScript('INSERT INTO ledger VALUES (3); BEGIN');

    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test.each([
    ['a failed write', 'INSERT INTO ledger VALUES (1)'],
    ['a read', "SELECT count(*), octet_length('a') FROM ledger"],
  ])('%s leaves no transaction open on production', async (_, sql) => {
    const editor = await openLedgerEditor(engine, PRODUCTION);

    await editor.runScript(sql);

    expect(editor.getTransactionStatus()).toBe('idle');
  });
});

test.each([
  ['postgresql', 'CREATE INDEX CONCURRENTLY by_id ON ledger (id)'],
  ['mysql', 'ALTER TABLE ledger ADD note TEXT'],
  ['mariadb', 'CREATE TABLE notes (id INT)'],
  ['sqlite', 'VACUUM'],
] as const)('%s asks before %s on production, then runs it', async (engine, sql) => {
  const editor = await openLedgerEditor(engine, PRODUCTION);

  const run = await editor.runScript(sql);

  expect(editor.shownRisks).toEqual([{ sql, destructiveAction: null, isIrreversible: true }]);
  expect(run?.failure).toBeUndefined();
});

describe.each(['mysql', 'mariadb'] as const)('%s on production', (engine) => {
  let editor: LedgerEditor;
  let archiveName: string;
  beforeAll(async () => {
    const archive = await createTestDatabase(engine);
    await archive.runSql('CREATE TABLE ledger (id INT) ENGINE = MyISAM');
    archiveName = archive.database;
    editor = await openLedgerEditor(engine, PRODUCTION);
    await editor.database.runSql('CREATE TABLE visits (id INT) ENGINE = MyISAM');
  });

  test('shows the warnings of a query', async () => {
    const run = await editor.runScript("SELECT CAST('x' AS SIGNED)");

    expect(getOutput(run).results[0]?.notices).toEqual([expect.stringContaining('Truncated incorrect')]);
  });

  test.each([
    'DELETE FROM `visits` WHERE id = 1',
    'INSERT INTO archive.ledger VALUES (1)',
    'USE archive; INSERT INTO ledger VALUES (1)',
  ])('asks before the MyISAM write %s', async (sql) => {
    expect(await editor.runScript(sql.replace('archive', archiveName), { shouldConfirm: false })).toBeNull();
  });

  test('does not ask about an InnoDB table that has the name of a MyISAM table in another schema', async () => {
    const run = await editor.runScript('INSERT INTO ledger VALUES (3); ROLLBACK', { shouldConfirm: false });

    expect(run?.rowCount).toBe(1);
  });
});

describe('a PostgreSQL routine on production', () => {
  async function openEditorWithProcedures() {
    const editor = await openLedgerEditor('postgresql', PRODUCTION);
    await editor.database.runSql(
      'CREATE PROCEDURE add_entry() LANGUAGE plpgsql AS $$ BEGIN INSERT INTO ledger VALUES (3); -- COMMIT;\n END $$',
      'CREATE PROCEDURE save_entry() LANGUAGE plpgsql AS $$ BEGIN CALL add_entry(); COMMIT; END $$',
      'CREATE PROCEDURE run_batch() LANGUAGE plpgsql AS $$ BEGIN CALL save_entry(); END $$',
    );
    return editor;
  }

  test.each([
    'CALL save_entry()',
    'DO $$ BEGIN CALL run_batch(); END $$',
    'DO $$ BEGIN INSERT INTO ledger VALUES (3); COMMIT; END $$',
  ])('that commits asks first, then runs: %s', async (sql) => {
    const editor = await openEditorWithProcedures();

    getOutput(await editor.runScript(sql));

    expect(editor.shownRisks).toEqual([{ sql, destructiveAction: null, isIrreversible: true }]);
    expect(await editor.readCommittedIds()).toEqual(['1', '2', '3']);
  });

  test('that does not commit waits for Commit', async () => {
    const editor = await openEditorWithProcedures();

    await editor.runScript('CALL add_entry()');

    expect(editor.getTransactionStatus()).toBe('open');
  });
});

describe.each([
  ['postgresql', 'LANGUAGE sql AS $$ DELETE FROM ledger; SELECT 1 $$'],
  ['mysql', 'DETERMINISTIC BEGIN DELETE FROM ledger; RETURN 1; END'],
  ['mariadb', 'DETERMINISTIC BEGIN DELETE FROM ledger; RETURN 1; END'],
] as const)('a %s function that writes on production', (engine, body) => {
  async function openEditorWithFunction() {
    const editor = await openLedgerEditor(engine, PRODUCTION);
    await editor.database.runSql(
      `CREATE FUNCTION clear_ledger() RETURNS INT ${body}`,
      'CREATE VIEW cleanup AS SELECT clear_ledger() AS n',
    );
    return editor;
  }

  test.each(['SELECT clear_ledger()', 'BEGIN; SELECT n FROM cleanup'])('waits for Commit after %s', async (sql) => {
    const editor = await openEditorWithFunction();

    getOutput(await editor.runScript(sql));

    expect(editor.getTransactionStatus()).toBe('open');
    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test('is stopped when a view calls it outside a transaction', async () => {
    const editor = await openEditorWithFunction();

    const run = await editor.runScript('SELECT n FROM cleanup');

    expect(run?.failure?.consequence).toBe('needsTransaction');
    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });
});
