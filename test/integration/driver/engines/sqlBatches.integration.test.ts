import { SQL_ENGINES } from '../../../servers/engines';
import { buildInsert, openItemsDatabase } from './sqlFixtures';

const DUPLICATE_KEY_CODES = { postgresql: '23505', mysql: '1062', mariadb: '1062', sqlite: '1555' };
const STATUSES_AFTER_ERROR = { postgresql: 'failed', mysql: 'open', mariadb: 'open', sqlite: 'open' };

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('returns one result for each statement', async () => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query(["SELECT 'a' -- comment", `${buildInsert('b')};`, 'SELECT name FROM items']);

    expect(results).toMatchObject([
      { statementIndex: 0, rows: [['a']], affectedRowCount: null },
      { statementIndex: 1, rows: [], columns: [], affectedRowCount: 1 },
      { statementIndex: 2, rows: [['b']], affectedRowCount: null },
    ]);
  });

  test('an empty batch has no results', async () => {
    const { query } = await openItemsDatabase(engine);

    expect(await query([])).toEqual({ results: [], errors: [], transactionStatus: 'idle' });
  });

  test('a result without rows has its columns', async () => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query(['SELECT name FROM items']);

    expect(results).toMatchObject([{ columns: [{ name: 'name' }], rows: [] }]);
  });

  test('keeps duplicate and numeric column names in order', async () => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query([`SELECT 'left' AS code, 'right' AS code, '30' AS "1"`]);

    expect(results).toMatchObject([
      { columns: [{ name: 'code' }, { name: 'code' }, { name: '1' }], rows: [['left', 'right', '30']] },
    ]);
  });

  test('keeps NULL, the empty string and Unicode text apart', async () => {
    const { queryRows } = await openItemsDatabase(engine);

    expect(await queryRows("SELECT NULL, '', 'NULL', '東京😀\u2028'")).toEqual([[null, '', 'NULL', '東京😀\u2028']]);
  });

  test.each([
    ["UPDATE items SET name = 'a'", 1],
    ["DELETE FROM items WHERE name = 'b'", 0],
    ['CREATE TABLE others (id INT)', null],
  ])('%s has the affected row count %s', async (sql, affectedRowCount) => {
    const { query } = await openItemsDatabase(engine);

    const { results } = await query([buildInsert('a'), sql]);

    expect(results[1]).toMatchObject({ affectedRowCount });
  });

  test("reports the failed statement with the engine's code", async () => {
    const { query } = await openItemsDatabase(engine);

    const { errors } = await query([buildInsert('a'), buildInsert('a')]);

    expect(errors).toMatchObject([{ statementIndex: 1, code: 'server', engineCode: DUPLICATE_KEY_CODES[engine] }]);
  });

  test('runs nothing after the first error', async () => {
    const { query, getCommittedNames } = await openItemsDatabase(engine);

    await query(['SELECT * FROM missing', buildInsert('a')]);

    expect(await getCommittedNames()).toEqual([]);
  });

  test('locates a syntax error in UTF-16 code units', async () => {
    const { query } = await openItemsDatabase(engine);

    const { errors } = await query(['SELECT 1', "\nSELECT 1,\n'😀' FROM FROM items", 'SELECT 2']);

    expect(errors).toMatchObject([{ statementIndex: 1, position: 21 }]);
  });

  test('runs neither of two statements in one text', async () => {
    const { query, getCommittedNames } = await openItemsDatabase(engine);
    await query(['SELECT 1', 'SELECT 2']);

    const { errors } = await query([`${buildInsert('a')}; ${buildInsert('b')}`]);

    expect(errors).toMatchObject([{ code: 'server' }]);
    expect(await getCommittedNames()).toEqual([]);
  });

  test('shouldContinueOnError runs each statement on its own', async () => {
    const { query, getCommittedNames } = await openItemsDatabase(engine);

    const outcome = await query(['a', 'a', 'b', 'b'].map(buildInsert), { shouldContinueOnError: true });

    expect(outcome).toMatchObject({
      results: [{ statementIndex: 0 }, { statementIndex: 2 }],
      errors: [{ statementIndex: 1 }, { statementIndex: 3 }],
    });
    expect(await getCommittedNames()).toEqual(['a', 'b']);
  });

  test.each([
    [['BEGIN'], 'open'],
    [['BEGIN', buildInsert('a'), 'COMMIT'], 'idle'],
    [['BEGIN', 'SAVEPOINT first', buildInsert('a'), 'ROLLBACK TO SAVEPOINT first'], 'open'],
    [['BEGIN', buildInsert('a'), buildInsert('a')], STATUSES_AFTER_ERROR[engine]],
    [['SELECT * FROM missing'], 'idle'],
  ])('after %j the transaction is %s', async (statements, expectedStatus) => {
    const { query } = await openItemsDatabase(engine);

    const { transactionStatus } = await query(statements);

    expect(transactionStatus).toBe(expectedStatus);
  });
});

describe.each(['postgresql', 'sqlite'] as const)('%s', (engine) => {
  test('a capped write fails when its implicit commit fails', async () => {
    const { query, database } = await openItemsDatabase(engine);
    await database.runSql('CREATE TABLE notes (name VARCHAR(20) REFERENCES items DEFERRABLE INITIALLY DEFERRED)');

    const outcome = await query(["INSERT INTO notes VALUES ('a'), ('b'), ('c') RETURNING name"], { rowLimit: 1 });

    expect(outcome).toMatchObject({ results: [], errors: [{ statementIndex: 0, code: 'server' }] });
  });
});
