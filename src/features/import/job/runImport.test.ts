import { createNumberedCsv } from '../../../../test/setup/transfer/createNumberedCsv';
import { setUpTransfer } from '../../../../test/setup/transfer/setUpTransfer';

const SKIP_BAD_ROWS = { shouldSkipBadRows: true };
const CREATE_PAIRS = 'CREATE TABLE pairs(a TEXT, b TEXT)';

test.each(['ROLLBACK', 'IGNORE', 'REPLACE', 'FAIL'])(
  'a duplicate is a failed row despite ON CONFLICT %s',
  async (resolution) => {
    const { importCsv, runSql } = await setUpTransfer(
      'sqlite',
      `CREATE TABLE tags(id INT UNIQUE ON CONFLICT ${resolution}, name TEXT)`,
    );

    const report = await importCsv('tags', 'id,name\n1,first\n1,second\n2,third', SKIP_BAD_ROWS);

    expect(report).toMatchObject({
      insertedRowCount: 2,
      failures: [{ lineNumber: 3, problem: { code: 'duplicate' } }],
    });
    expect(await runSql('SELECT name FROM tags ORDER BY id')).toEqual([['first'], ['third']]);
  },
);

describe.each(['ROLLBACK', 'FAIL', 'ABORT'])('a trigger with RAISE(%s)', (action) => {
  const statements = [
    'CREATE TABLE scores(points INT)',
    `CREATE TRIGGER check_points AFTER INSERT ON scores WHEN new.points < 0 BEGIN SELECT RAISE(${action}, 'negative'); END`,
  ];
  const content = 'points\n1\n-2\n3\n-4\n5';

  test('leaves the table unchanged by default', async () => {
    const { importCsv, runSql } = await setUpTransfer('sqlite', ...statements);

    expect(await importCsv('scores', content)).toMatchObject({
      outcome: 'rolledBack',
      validRowCount: 3,
      failedRowCount: 2,
    });
    expect(await runSql('SELECT * FROM scores')).toEqual([]);
  });

  test('loses only its own rows when bad rows are skipped', async () => {
    const { importCsv, runSql } = await setUpTransfer('sqlite', ...statements);

    expect(await importCsv('scores', content, SKIP_BAD_ROWS)).toMatchObject({ insertedRowCount: 3, failedRowCount: 2 });
    expect(await runSql('SELECT * FROM scores')).toEqual([['1'], ['3'], ['5']]);
  });
});

test('duplicates in later batches are skipped, and every other row is inserted once', async () => {
  const { importCsv, runSql } = await setUpTransfer('sqlite', 'CREATE TABLE notes(id INT UNIQUE, body TEXT)');
  const fieldsById: Record<number, string> = { 25: '1', 26: 'none', 45: '1', 99: '1' };
  const content = createNumberedCsv('id,body', 100, (id) => `${fieldsById[id] ?? id},${'x'.repeat(10_000)}`);

  const { failures } = await importCsv('notes', content, SKIP_BAD_ROWS);

  expect(failures.map(({ lineNumber }) => lineNumber)).toEqual([26, 27, 46, 100]);
  expect(await runSql('SELECT count(*), sum(id) FROM notes')).toEqual([['96', '4855']]);
});

test('a row that a trigger drops is not counted as inserted', async () => {
  const trigger = "CREATE TRIGGER drop_x BEFORE INSERT ON pairs WHEN new.a = 'x' BEGIN SELECT RAISE(IGNORE); END";
  const { importCsv } = await setUpTransfer('sqlite', CREATE_PAIRS, trigger);

  expect(await importCsv('pairs', 'a,b\nx,1\ny,2')).toMatchObject({ insertedRowCount: 1, validRowCount: 2 });
});

test('a row with too many or too few fields is a failed row', async () => {
  const { importCsv } = await setUpTransfer('sqlite', CREATE_PAIRS);

  const { failures } = await importCsv('pairs', 'a,b\n1,2\n1,2,3\n1\n1,2,\n1,2');

  expect(failures).toMatchObject([
    { lineNumber: 3, problem: { code: 'fieldCount', fieldCount: 3 } },
    { lineNumber: 4, problem: { code: 'fieldCount', fieldCount: 1 } },
  ]);
});

test('a short row is filled with NULL on request', async () => {
  const { importCsv, runSql } = await setUpTransfer('sqlite', CREATE_PAIRS);

  await importCsv('pairs', 'a,b\n1', { shouldPadShortRows: true });

  expect(await runSql('SELECT * FROM pairs')).toEqual([['1', null]]);
});

test('an empty row is inserted as NULLs on request', async () => {
  const { importCsv, runSql } = await setUpTransfer('sqlite', CREATE_PAIRS);

  await importCsv('pairs', 'a,b\n1,2\n,\n\n', { shouldSkipEmptyRows: false });

  expect(await runSql('SELECT * FROM pairs')).toEqual([
    ['1', '2'],
    [null, null],
  ]);
});

test('a file without a header is matched by position, leaving out the identity column', async () => {
  const { importCsv, runSql } = await setUpTransfer(
    'sqlite',
    'CREATE TABLE ages(id INTEGER PRIMARY KEY, name TEXT, age INT)',
  );

  await importCsv('ages', 'Ada,36');

  expect(await runSql('SELECT * FROM ages')).toEqual([['1', 'Ada', '36']]);
});

test('every failed row is counted, and the first 10,000 are listed', async () => {
  const { importCsv } = await setUpTransfer('sqlite', 'CREATE TABLE scores(points INT)');

  const report = await importCsv(
    'scores',
    createNumberedCsv('points', 10_001, () => 'none'),
  );

  expect([report.failedRowCount, report.failures.length]).toEqual([10_001, 10_000]);
});
