import { createSqliteDatabase } from '../../../../test/setup/createSqliteDatabase';
import { createTestEditor, getOutput } from '../../../../test/setup/editor/createTestEditor';
import { OVER_BUDGET_SQL } from '../../../../test/setup/editor/overBudgetSql';
import { openTestSession } from '../../../../test/setup/sessions/openTestSession';
import { isAwaitingCommit, type ScriptResult } from './SqlOutput';

const INSERT = 'INSERT INTO ledger VALUES (1)';

async function openEditor(profileFields = {}) {
  const database = await createSqliteDatabase();
  await database.runSql('CREATE TABLE ledger (id INT)');
  return createTestEditor((await openTestSession(database, profileFields)).session);
}

test('Cancel between two statements skips the rest of the script', async () => {
  const editor = await openEditor();
  editor.session.editor.transaction.subscribe(({ status }) => status === 'open' && editor.cancelRun());

  const run = await editor.runScript(`BEGIN; ${INSERT}; COMMIT`);

  expect(run?.failure?.error).toMatchObject({ code: 'cancelled' });
  expect(run?.output?.results.map((result) => result.statement.sql)).toEqual(['BEGIN']);
});

test.each([
  [`BEGIN; ${INSERT}`, 'SELECT 1', true],
  [INSERT, 'BEGIN', false],
  [`BEGIN; ${INSERT}`, 'ROLLBACK; BEGIN', false],
  [`SAVEPOINT a; ${INSERT}`, 'ROLLBACK TO a', false],
  [`${INSERT}; BEGIN; ${INSERT}`, 'SELECT 1', false],
  [`SAVEPOINT a; ${INSERT}; ROLLBACK TO a`, 'SELECT 1', false],
])('isAwaitingCommit of "%s" after "%s" is %s', async (text, laterText, expected) => {
  const editor = await openEditor();
  const { results } = getOutput(await editor.runScript(text));

  getOutput(await editor.runScript(laterText));

  expect(isAwaitingCommit(results)).toBe(expected);
});

test('the write that opens a transaction on production is awaiting Commit', async () => {
  const editor = await openEditor({ environment: 'production' });

  const { results } = getOutput(await editor.runScript(INSERT));

  expect(isAwaitingCommit(results)).toBe(true);
});

test('a script of more than 10 million characters is refused', async () => {
  const editor = await openEditor();

  const run = await editor.runScript(INSERT.padEnd(10_000_001));

  expect(run?.failure?.error).toMatchObject({ code: 'scriptTooLarge' });
});

test('a result of more than 32 MB is truncated', async () => {
  const editor = await openEditor();

  const { results } = getOutput(await editor.runScript("VALUES ('a'), (zeroblob(33 * 1024 * 1024))"));

  expect(results).toMatchObject([{ rows: [['a']], isTruncated: true }]);
});

describe('a script whose results exceed 128 MB', () => {
  let results: ScriptResult[];

  beforeAll(async () => {
    const editor = await openEditor();
    const text = `${OVER_BUDGET_SQL}; ${INSERT} RETURNING zeroblob(40000); SELECT count(*) FROM ledger`;
    ({ results } = getOutput(await editor.runScript(text)));
  });

  test('keeps the rows up to the limit', () => {
    expect(results.map(({ rows }) => rows.length)).toEqual([4194, 0, 1]);
  });

  test('marks each result that lost rows as truncated', () => {
    expect(results.map(({ isTruncated }) => isTruncated)).toEqual([true, true, false]);
  });

  test('still runs a write whose rows are dropped', () => {
    expect(results.at(-1)?.rows).toEqual([[{ integer: '1' }]]);
  });
});

test('a SQLite value of more than 64 MB is an error', async () => {
  const editor = await openEditor();

  const run = await editor.runScript('INSERT INTO ledger VALUES (zeroblob(65 * 1024 * 1024))');

  expect(run?.failure?.error).toMatchObject({ message: 'string or blob too big' });
});
