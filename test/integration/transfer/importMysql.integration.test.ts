import { createTestDatabase } from '../../servers/createTestDatabase';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { createTransferClient } from '../../setup/transfer/createTransferClient';
import { createNumberedCsv } from '../../setup/transfer/createNumberedCsv';
import { setUpTransfer } from '../../setup/transfer/setUpTransfer';

const CREATE_MYISAM_TABLE = 'CREATE TABLE visits(id INT PRIMARY KEY) ENGINE = MyISAM';

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  test('a table that cannot roll back gets no row of a file with an invalid value', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, CREATE_MYISAM_TABLE);

    expect(await importCsv('visits', 'id\n1\ntwo\n3')).toMatchObject({ outcome: 'rolledBack', failedRowCount: 1 });
    expect(await runSql('SELECT * FROM visits')).toEqual([]);
  });

  test('a table that cannot roll back stops at a duplicate and reports the rows that it keeps', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, CREATE_MYISAM_TABLE);

    expect(await importCsv('visits', 'id\n1\n2\n1\n3')).toMatchObject({
      outcome: 'partial',
      insertedRowCount: 2,
      failedRowCount: 1,
    });
    expect(await runSql('SELECT * FROM visits')).toEqual([['1'], ['2']]);
  });

  test('a table that cannot roll back skips exactly the duplicate on request', async () => {
    const { importCsv } = await setUpTransfer(engine, CREATE_MYISAM_TABLE);

    const report = await importCsv('visits', 'id\n1\n2\n1\n3', { shouldSkipBadRows: true });

    expect(report).toMatchObject({ outcome: 'committed', insertedRowCount: 3, failures: [{ lineNumber: 4 }] });
  });

  test('a session without strict mode does not replace a character that the column lacks', async () => {
    const { importCsv, session } = await setUpTransfer(engine, 'CREATE TABLE cities(name TEXT CHARACTER SET latin1)');
    await session.browse.query([{ sql: "SET sql_mode = ''" }]);

    expect(await importCsv('cities', 'name\n東京')).toMatchObject({ outcome: 'rolledBack', failedRowCount: 1 });
  });

  test('an AUTO_INCREMENT id of 0 stays 0', async () => {
    const { importCsv, runSql } = await setUpTransfer(engine, 'CREATE TABLE visits(id INT AUTO_INCREMENT PRIMARY KEY)');

    await importCsv('visits', 'id\n0\n5');

    expect(await runSql('SELECT * FROM visits')).toEqual([['0'], ['5']]);
  });

  test('a TIMESTAMP gets the instant of a value with a UTC offset in any session time zone', async () => {
    const { importCsv, runSql, session } = await setUpTransfer(
      engine,
      'CREATE TABLE visits(seen_at TIMESTAMP(1) NULL)',
    );
    await session.browse.query([{ sql: "SET time_zone = '+09:00'" }]);

    await importCsv('visits', 'seen_at\n2024-01-01T00:00:00.5Z\n2023-12-31 20:30:00.5-03:30\n2024-01-01 14:00:00.5+14');

    expect(await runSql('SELECT count(*) FROM visits WHERE UNIX_TIMESTAMP(seen_at) = 1704067200.5')).toEqual([['3']]);
  });

  test('the session settings are restored afterwards', async () => {
    const { importCsv, exportResult, session } = await setUpTransfer(engine, 'CREATE TABLE visits(id INT)');
    await session.browse.query([{ sql: "SET sql_mode = 'ANSI_QUOTES'" }]);

    await importCsv('visits', 'id\n1');

    expect(await exportResult('SELECT @@sql_mode AS a, @@autocommit + 0 AS b', 'csv')).toBe('a,b\r\nANSI_QUOTES,1\r\n');
  });
});

test('with a small max_allowed_packet, only a row that cannot fit fails', async () => {
  const server = await startDatabaseServer('mariadb', { extraArguments: ['--max-allowed-packet=65536'] });
  const database = await createTestDatabase('mariadb', { server });
  await database.runSql('CREATE TABLE notes(id INT, body LONGTEXT CHARACTER SET utf8mb4)');
  const { importCsv } = createTransferClient(await openTestSession(database));
  const content = createNumberedCsv('id,body', 100, (id) => `${id},\\${'東'.repeat(id === 50 ? 20_000 : 2000)}`);

  const report = await importCsv('notes', content, { shouldSkipBadRows: true });

  expect(report).toMatchObject({
    insertedRowCount: 99,
    failures: [{ lineNumber: 51, problem: { code: 'rowTooLarge' } }],
  });
});
