import { createTestDatabase, type TestDatabase } from '../../../servers/createTestDatabase';
import { getSharedServers } from '../../../servers/getSharedServers';
import { registerCleanup } from '../../../setup/registerCleanup';
import { openMeteredConnection, openTestConnection } from './openTestConnection';
import { buildInsert, openItemsDatabase } from './sqlFixtures';

const CREATE_PROCEDURE = "CREATE PROCEDURE list_values() BEGIN SELECT 'a;b'; SELECT 2; END";

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  const server = getSharedServers()[engine];

  test('the login takes three round trips including TCP and the greeting', async () => {
    expect((await openMeteredConnection(server)).connectRoundTripCount).toBeLessThanOrEqual(3);
  });

  describe.each([false, true])('with shouldContinueOnError %s', (shouldContinueOnError) => {
    test.each(['CALL list_values()', 'EXECUTE prepared_call'])('the result sets of %s belong to it', async (sql) => {
      const { query, queryRows } = await openItemsDatabase(engine);
      await queryRows(CREATE_PROCEDURE, "PREPARE prepared_call FROM 'CALL list_values()'");

      const { results } = await query([sql, 'SELECT 3', sql], { shouldContinueOnError });

      expect(results).toMatchObject([
        { statementIndex: 0, rows: [['a;b']] },
        { statementIndex: 0, rows: [['2']] },
        { statementIndex: 1, rows: [['3']] },
        { statementIndex: 2, rows: [['a;b']] },
        { statementIndex: 2, rows: [['2']] },
      ]);
    });

    test('a warning belongs to its statement', async () => {
      const { query } = await openTestConnection(server);

      const { results } = await query(['SELECT 1 / 0', 'SELECT 1', 'DO 1 / 0'], { shouldContinueOnError });

      const notices = ['Warning 1365: Division by 0'];
      expect(results.map((result) => result.notices)).toEqual([notices, [], notices]);
    });
  });

  test('ROW_COUNT() describes the previous statement of the batch', async () => {
    const { queryRows } = await openItemsDatabase(engine);

    expect(await queryRows(buildInsert('a'), 'SELECT ROW_COUNT()')).toEqual([['1']]);
  });

  test('ROW_COUNT() describes the previous request', async () => {
    const { queryRows } = await openItemsDatabase(engine);
    await queryRows(buildInsert('a'));

    expect(await queryRows('SELECT ROW_COUNT()')).toEqual([['1']]);
  });

  test('failed DDL reports that it has committed the transaction', async () => {
    const { query } = await openItemsDatabase(engine);

    const outcome = await query(['BEGIN', buildInsert('a'), 'CREATE TABLE items (id INT)']);

    expect(outcome).toMatchObject({ errors: [{ engineCode: '1050' }], transactionStatus: 'idle' });
  });

  test.each([
    ['two statements', 'DO 1; DO 2'],
    ['an unterminated comment', 'DO 1 /*'],
  ])('a batch whose text holds %s fails instead of mixing up results', async (_name, sql) => {
    const { query } = await openTestConnection(server);

    await expect(query([sql, 'DO 3 /**/'])).rejects.toThrow('exactly one complete statement');
  });

  test.each([
    'SELECT 1\nFROM FROM customers',
    'SELECT 1 FROM',
    'CREATE PROCEDURE broken() BEGIN SELECT 1 FROM; END',
    `CREATE PROCEDURE broken() BEGIN SELECT 1 FROM; ${'DO 1; '.repeat(20)} END`,
  ])('%j has the same syntax error in a batch as alone', async (sql) => {
    const { query } = await openTestConnection(server);

    const outcomes = await Promise.all([query([sql, 'DO 1']), query([sql])]);

    const [batchError, loneError] = outcomes.map(({ errors: [error] }) => [error!.message, error!.position]);
    expect(batchError).toEqual(loneError);
  });

  test('the server cannot read a local file', async () => {
    const { query } = await openItemsDatabase(engine);

    const { errors } = await query([`LOAD DATA LOCAL INFILE '${__filename}' INTO TABLE items`]);

    expect(errors).toMatchObject([{ message: expect.stringMatching(/local/i) }]);
  });

  test('parameters are refused', async () => {
    const { query } = await openTestConnection(server);

    await expect(query([{ sql: 'SELECT ?', parameters: ['a'] }])).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

test('a statement above max_allowed_packet fails without ending the transaction', async () => {
  const { query } = await openTestConnection(getSharedServers().mariadb);

  const outcome = await query(['BEGIN', `SELECT '${'x'.repeat(17_000_000)}'`]);

  expect(outcome).toMatchObject({ errors: [{ statementIndex: 1, engineCode: '1153' }], transactionStatus: 'open' });
});

describe.each(['disable', 'require'] as const)('authentication with TLS mode %s', (mode) => {
  test.each([
    ['mysql', "caching_sha2_password BY 'grün 7'"],
    ['mysql', "sha256_password BY 'grün 7'"],
    ['mariadb', "mysql_native_password USING PASSWORD('grün 7')"],
  ] as const)('%s logs in with %s', async (engine, identification) => {
    const database: TestDatabase<typeof engine> = await createTestDatabase(engine);
    const username = database.database;
    await database.runSql(`CREATE USER ${username} IDENTIFIED WITH ${identification}`);
    registerCleanup(() => database.runSql(`DROP USER ${username}`));
    const tls = { mode, caCertificate: getSharedServers().certificate.caPem };

    const { queryRows } = await openTestConnection(database, { username, password: 'grün 7', database: '', tls });

    expect(await queryRows('SELECT CURRENT_USER()')).toEqual([[`${username}@%`]]);
  });
});
