import type { QueryOutcome } from '../../../../modules/database-driver/src';
import { createTestDatabase } from '../../../servers/createTestDatabase';
import { getSharedServers } from '../../../servers/getSharedServers';
import { type DatabaseServer, startDatabaseServer } from '../../../servers/startDatabaseServer';
import { startPgbouncer } from '../../../servers/startPgbouncer';
import { openMeteredConnection, openTestConnection, type TestConnection } from './openTestConnection';
import { buildInsert, buildRowsQuery, openItemsDatabase } from './sqlFixtures';

const server = getSharedServers().postgresql;

describe('statements', () => {
  test('COMMIT in a failed transaction has the tag ROLLBACK', async () => {
    const { query } = await openTestConnection(server);
    await query(['BEGIN', 'SELECT 1 / 0']);

    expect(await query(['COMMIT'])).toMatchObject({ results: [{ commandTag: 'ROLLBACK' }], transactionStatus: 'idle' });
  });

  test('ping leaves a failed transaction as it is', async () => {
    const { query, driver, connectionId } = await openTestConnection(server);
    await query(['BEGIN', 'SELECT 1 / 0']);

    await driver.ping(connectionId);

    expect(await query(['SELECT 1'])).toMatchObject({ errors: [{ engineCode: '25P02' }] });
  });

  test('the isolation level can be set after a BEGIN in the first request', async () => {
    const { query } = await openTestConnection(server);
    await query(['BEGIN']);

    expect(await query(['SET TRANSACTION ISOLATION LEVEL SERIALIZABLE'])).toMatchObject({ errors: [] });
  });

  test('VACUUM runs as the first request', async () => {
    const { query } = await openItemsDatabase('postgresql');

    expect(await query(['VACUUM items'], { rowLimit: 10 })).toMatchObject({ results: [{ commandTag: 'VACUUM' }] });
  });

  test('a notice belongs to its statement', async () => {
    const { query } = await openTestConnection(server);

    const { results } = await query(['SELECT 1', "DO $$ BEGIN RAISE WARNING 'low stock'; END $$", 'SELECT 2']);

    expect(results.map((result) => result.notices)).toEqual([[], ['WARNING: low stock'], []]);
  });

  test('an error has its detail and hint', async () => {
    const { query } = await openTestConnection(server);

    const { errors } = await query(["DO $$ BEGIN RAISE 'failed' USING DETAIL = 'cause', HINT = 'remedy'; END $$"]);

    expect(errors).toMatchObject([{ message: 'failed', detail: 'cause', hint: 'remedy' }]);
  });

  test('a statement timeout is not reported as a cancellation', async () => {
    const { query } = await openTestConnection(server);

    const { errors } = await query(['SET statement_timeout = 20', 'SELECT pg_sleep(120)']);

    expect(errors).toMatchObject([{ code: 'server', engineCode: '57014' }]);
  });

  test("the rows of a failed statement do not join the next statement's result", async () => {
    const { query } = await openTestConnection(server);
    const failingQuery = 'SELECT 1 / (50000 - n) FROM generate_series(1, 50000) n';

    const { results } = await query([failingQuery, "SELECT 'next'"], { shouldContinueOnError: true });

    expect(results).toMatchObject([{ statementIndex: 1, rows: [['next']] }]);
  });

  test('no part of a batch with a NUL character is sent', async () => {
    const { query, queryRows } = await openItemsDatabase('postgresql');

    await expect(query([buildInsert('a'), buildInsert('\0')])).rejects.toMatchObject({ code: 'invalidRequest' });

    expect(await queryRows('SELECT name FROM items')).toEqual([]);
  });

  test('a notification leaves an idle connection usable', async () => {
    const { queryRows, database } = await openItemsDatabase('postgresql');
    await queryRows('LISTEN changes');

    await database.runSql('NOTIFY changes');

    expect(await queryRows('SELECT 5')).toEqual([['5']]);
  });
});

describe.each(['directly', 'through PgBouncer'])('COPY %s', (route) => {
  async function openDatabase(): ReturnType<typeof openItemsDatabase> {
    const items = await openItemsDatabase('postgresql');
    return route === 'directly'
      ? items
      : { ...items, ...(await openTestConnection(await startPgbouncer(items.database))) };
  }

  test('FROM STDIN reads copyData', async () => {
    const { query } = await openDatabase();
    const copyData = Array.from({ length: 20_000 }, (_, index) => `東京${index}\n`).join('');

    const { results } = await query([{ sql: 'COPY items FROM STDIN', copyData }, 'SELECT max(name) FROM items']);

    expect(results).toMatchObject([{ affectedRowCount: 20_000 }, { rows: [['東京9999']] }]);
  });

  describe.each([
    ['a bad row', 'a\na\nb\n', '23505'],
    ['no copyData', undefined, '57014'],
  ])('FROM STDIN with %s', (_name, copyData, engineCode) => {
    let connection: TestConnection;
    let outcome: QueryOutcome;

    beforeAll(async () => {
      connection = await openDatabase();
      outcome = await connection.query([{ sql: 'COPY items FROM STDIN', copyData }], { rowLimit: 10 });
    });

    test('fails', () => {
      expect(outcome.errors).toMatchObject([{ code: 'server', engineCode }]);
    });

    test('leaves the connection usable', async () => {
      expect(await connection.queryRows('SELECT count(*) FROM items')).toEqual([['0']]);
    });
  });

  test('TO STDOUT returns a row for each line', async () => {
    const { queryRows } = await openDatabase();

    expect(await queryRows("COPY (VALUES (1, 'a'), (2, NULL)) TO STDOUT (FORMAT csv)")).toEqual([['1,a'], ['2,']]);
  });
});

describe('PgBouncer in transaction mode', () => {
  test('two clients share one server connection', async () => {
    const pool = await startPgbouncer(server);
    const connections = await Promise.all([openTestConnection(pool), openTestConnection(pool)]);

    const requests = ['a', 'b', 'c'].flatMap((letter) =>
      connections.map(({ queryRows }, index) => queryRows({ sql: 'SELECT $1', parameters: [letter + index] })),
    );

    expect((await Promise.all(requests)).flat(2)).toEqual(['a0', 'a1', 'b0', 'b1', 'c0', 'c1']);
  });

  test('cancel reaches the server', async () => {
    const { query, driver, connectionId } = await openTestConnection(await startPgbouncer(server));

    const { errors } = await query([buildRowsQuery(10)], { onRows: () => driver.cancel(connectionId) });

    expect(errors).toMatchObject([{ code: 'cancelled', engineCode: '57014' }]);
  });

  test('a wrong password is an authentication failure', async () => {
    const pool = await startPgbouncer(server);

    await expect(openTestConnection(pool, { password: 'wrong' })).rejects.toMatchObject({
      code: 'authenticationFailed',
    });
  });
});

describe('authentication', () => {
  const METHODS = ['trust', 'password', 'md5'];
  let privateServer: DatabaseServer<'postgresql'>;

  beforeAll(async () => {
    const hbaRules = METHODS.map((method) => `host all ${method}_user all ${method}`);
    privateServer = await startDatabaseServer('postgresql', { hbaRules });
    const { runSql } = await createTestDatabase('postgresql', { server: privateServer });
    await runSql(
      'SET password_encryption = md5',
      ...METHODS.map((method) => `CREATE USER ${method}_user PASSWORD 'grün 7'`),
    );
  });

  test.each(METHODS)('logs in with the method %s', async (method) => {
    const { queryRows } = await openTestConnection(privateServer, { username: `${method}_user`, password: 'grün 7' });

    expect(await queryRows('SELECT current_user')).toEqual([[`${method}_user`]]);
  });

  test('SCRAM takes four round trips including TCP', async () => {
    expect((await openMeteredConnection(server)).connectRoundTripCount).toBe(4);
  });
});
