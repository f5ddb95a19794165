import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import { commitTransaction } from '../../../src/sessions/commitTransaction';
import { SQL_ENGINES } from '../../servers/engines';
import { openLedgerEditor } from '../../setup/editor/openLedgerEditor';

const PRODUCTION = { environment: 'production' } as const;

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('sends no part of a script whose DELETE without WHERE is declined', async () => {
    const editor = await openLedgerEditor(engine);

    await editor.runScript('INSERT INTO ledger VALUES (3); DELETE FROM ledger', { shouldConfirm: false });

    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test('a production write reports its row count and stays uncommitted', async () => {
    const editor = await openLedgerEditor(engine, PRODUCTION);

    const run = await editor.runScript('UPDATE ledger SET id = id + 10 WHERE id > 0');

    expect([run?.rowCount, editor.getTransactionStatus()]).toEqual([2, 'open']);
    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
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

test.each(['mysql', 'mariadb'] as const)('%s asks before a production write to a MyISAM table', async (engine) => {
  const editor = await openLedgerEditor(engine, PRODUCTION);
  await editor.database.runSql('ALTER TABLE ledger ENGINE = MyISAM');
  const catalog = await getSqlDialect(engine).loadCatalog(editor.session.browse, null);

  await editor.runScript('DELETE FROM `ledger` WHERE id = 1', { catalog, shouldConfirm: false });

  expect(await editor.readCommittedIds()).toEqual(['1', '2']);
});

test.each([
  ['postgresql', 'LANGUAGE sql AS $$ DELETE FROM ledger; SELECT 1 $$'],
  ['mysql', 'DETERMINISTIC BEGIN DELETE FROM ledger; RETURN 1; END'],
  ['mariadb', 'DETERMINISTIC BEGIN DELETE FROM ledger; RETURN 1; END'],
] as const)('%s holds back a production SELECT of a function that writes', async (engine, body) => {
  const editor = await openLedgerEditor(engine, PRODUCTION);
  await editor.database.runSql(`CREATE FUNCTION clear_ledger() RETURNS INT ${body}`);

  await editor.runScript('SELECT clear_ledger()');

  expect(editor.getTransactionStatus()).toBe('open');
  expect(await editor.readCommittedIds()).toEqual(['1', '2']);
});
