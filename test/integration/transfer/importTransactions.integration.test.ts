import { SQL_ENGINES } from '../../servers/engines';
import { createNumberedCsv } from '../../setup/transfer/createNumberedCsv';
import { setUpTransfer } from '../../setup/transfer/setUpTransfer';

const SKIP_BAD_ROWS = { shouldSkipBadRows: true };
const CREATE_VISITS = 'CREATE TABLE visits(id INT PRIMARY KEY, day DATE)';
const VISITS = 'id,day\n1,2024-01-05\n2,2024-02-30\n3,2024-03-01\n1,2024-04-01\n5,2024-05-01';

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('the report has the line, column and reason of every bad row', async () => {
    const { importCsv } = await setUpTransfer(engine, CREATE_VISITS);

    expect(await importCsv('visits', VISITS)).toMatchObject({
      outcome: 'rolledBack',
      validRowCount: 3,
      failures: [
        { lineNumber: 3, columnName: 'day', value: '2024-02-30', problem: { code: 'notDate' } },
        { lineNumber: 5, columnName: 'id', problem: { code: 'duplicate' } },
      ],
    });
  });

  test('skipping bad rows commits the others', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, CREATE_VISITS);

    const report = await importCsv('visits', VISITS, SKIP_BAD_ROWS);

    expect(report).toMatchObject({ outcome: 'committed', insertedRowCount: 3, failedRowCount: 2 });
    expect(await runSql('SELECT * FROM visits ORDER BY id')).toEqual([
      ['1', '2024-01-05'],
      ['3', '2024-03-01'],
      ['5', '2024-05-01'],
    ]);
  });

  test('a bad row in a later batch keeps the earlier batches', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, 'CREATE TABLE notes(id INT PRIMARY KEY, body TEXT)');
    const content = createNumberedCsv('id,body', 400, (id) => `${id === 399 ? 1 : id},${'x'.repeat(10_000)}`);

    const report = await importCsv('notes', content, SKIP_BAD_ROWS);

    expect(report).toMatchObject({ insertedRowCount: 399, failures: [{ lineNumber: 400 }] });
    expect(await runSql('SELECT count(*) FROM notes')).toEqual([['399']]);
  });

  test('Cancel leaves the table unchanged', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, CREATE_VISITS);
    const controller = new AbortController();

    const report = await importCsv('visits', 'id\n1\n2', {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(report).toMatchObject({ outcome: 'rolledBack', insertedRowCount: 0, error: { code: 'cancelled' } });
    expect(await runSql('SELECT * FROM visits')).toEqual([]);
  });

  test('a failed import leaves no new table', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine);

    expect(await importCsv('visits', VISITS)).toMatchObject({ outcome: 'rolledBack', failedRowCount: 1 });
    await expect(runSql('SELECT * FROM visits')).rejects.toThrow(/exist|no such table/);
  });

  test('a row can refer to a row further down the file', async () => {
    const { importCsv } = await setUpTransfer(
      engine,
      'CREATE TABLE staff(id INT PRIMARY KEY, manager_id INT, FOREIGN KEY (manager_id) REFERENCES staff(id))',
    );

    expect(await importCsv('staff', 'id,manager_id\n1,2\n2,3\n3,\n4,99', SKIP_BAD_ROWS)).toMatchObject({
      insertedRowCount: 3,
      failures: [{ lineNumber: 5, problem: { code: 'missingReference' } }],
    });
  });
});

describe.each(['postgresql', 'sqlite'] as const)('a deferred foreign key on %s', (engine) => {
  const createPeople =
    'CREATE TABLE people(id INT PRIMARY KEY, spouse_id INT REFERENCES people DEFERRABLE INITIALLY DEFERRED)';
  const content = 'id,spouse_id\n1,\n2,99\n3,1';

  test('accepts rows that refer to each other', async () => {
    const { importCsv } = await setUpTransfer(engine, createPeople);

    expect(await importCsv('people', 'id,spouse_id\n1,2\n2,1')).toMatchObject({
      insertedRowCount: 2,
      failedRowCount: 0,
    });
  });

  test('is reported on the row that breaks it', async () => {
    const { importCsv } = await setUpTransfer(engine, createPeople);

    expect(await importCsv('people', content)).toMatchObject({
      outcome: 'rolledBack',
      validRowCount: 2,
      failures: [{ lineNumber: 3, columnName: 'spouse_id', problem: { code: 'missingReference' } }],
    });
  });

  test('lets the other rows commit when bad rows are skipped', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, createPeople);

    await importCsv('people', content, SKIP_BAD_ROWS);

    expect(await runSql('SELECT id FROM people ORDER BY id')).toEqual([['1'], ['3']]);
  });
});

test('PostgreSQL takes given values for an identity column and numbers the empty ones', async () => {
  const { importCsv, runSql } = await setUpTransfer(
    'postgresql',
    'CREATE TABLE tags(id int GENERATED ALWAYS AS IDENTITY, name text)',
  );

  await importCsv('tags', 'id,name\n50,given\n,numbered');

  expect(await runSql('SELECT * FROM tags ORDER BY id')).toEqual([
    ['1', 'numbered'],
    ['50', 'given'],
  ]);
});
