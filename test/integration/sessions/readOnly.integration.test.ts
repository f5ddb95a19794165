import { getSqlDialect } from '../../../src/engines/getSqlDialect';
import { commitTransaction } from '../../../src/sessions/commitTransaction';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES } from '../../servers/engines';
import { getSharedServers } from '../../servers/getSharedServers';
import { startPgbouncer } from '../../servers/startPgbouncer';
import { createTestServices } from '../../setup/createTestServices';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';

const JOBS_SQL = ['CREATE TABLE jobs(id INT PRIMARY KEY)', 'INSERT INTO jobs VALUES (1), (2)'];

const MYSQL_ROUTINES = [
  'CREATE PROCEDURE delete_jobs() DELETE FROM jobs',
  'CREATE FUNCTION clear_jobs() RETURNS INT DETERMINISTIC BEGIN DELETE FROM jobs; RETURN 1; END',
  'CREATE FUNCTION allow_writes() RETURNS INT DETERMINISTIC BEGIN SET SESSION TRANSACTION READ WRITE; RETURN 1; END',
];
const ROUTINES = {
  postgresql: [
    'CREATE FUNCTION clear_jobs() RETURNS void LANGUAGE sql AS $$ DELETE FROM jobs $$',
    `CREATE FUNCTION allow_writes() RETURNS text LANGUAGE sql
     AS $$ SELECT set_config('default_transaction_read_only', 'off', false) $$`,
  ],
  mysql: MYSQL_ROUTINES,
  mariadb: MYSQL_ROUTINES,
  sqlite: [],
};

const STANDARD_WRITES = [
  'INSERT INTO jobs VALUES (3)',
  'UPDATE jobs SET id = id + 10',
  'DELETE FROM jobs',
  'DROP TABLE jobs',
  'ALTER TABLE jobs ADD note TEXT',
  'CREATE TABLE copy(id INT)',
  'TRUNCATE jobs',
  'REPLACE INTO jobs VALUES (3)',
  'SELECT 1; /* cleanup */ delete from jobs',
];
const MYSQL_WRITES = [
  'START TRANSACTION READ WRITE',
  '/*! DELETE FROM jobs */',
  '/*M! DELETE FROM jobs */',
  'SET STATEMENT tx_read_only = 0 FOR DELETE FROM jobs',
  'CALL delete_jobs()',
  'BEGIN NOT ATOMIC DELETE FROM jobs; END',
  'SET GLOBAL long_query_time = 10',
  'SET PERSIST long_query_time = 10',
  "SELECT * FROM jobs INTO OUTFILE 'jobs.txt'",
  'KILL 0',
  'FLUSH STATUS',
  'LOCK TABLES jobs WRITE',
];
const ENGINE_WRITES = {
  postgresql: [
    'WITH removed AS (DELETE FROM jobs RETURNING id) SELECT * FROM removed',
    'EXPLAIN ANALYZE DELETE FROM jobs',
    'EXPLAIN ANALYZE SELECT * INTO copy FROM jobs',
    'EXPLAIN ANALYZE CREATE TABLE copy AS SELECT 1',
    'SET default_transaction_read_only = off',
    'RESET ALL',
    'DISCARD ALL',
    'BEGIN READ WRITE',
    "SELECT set_config('default_transaction_read_only', 'off', false)",
    'DO $$ BEGIN DELETE FROM jobs; END $$',
    'SELECT lo_unlink(1)',
    'VACUUM jobs',
    'ALTER SYSTEM RESET work_mem',
    'ANALYZE jobs',
    'REINDEX TABLE jobs',
    'CLUSTER jobs USING jobs_pkey',
    "COPY jobs TO '/dev/null'",
    "COPY jobs TO PROGRAM 'true'",
    "SELECT dblink_exec('link', 'DELETE FROM jobs')",
    'SELECT pg_terminate_backend(0)',
  ],
  mysql: MYSQL_WRITES,
  mariadb: MYSQL_WRITES,
  sqlite: ['PRAGMA query_only = off', "ATTACH ':memory:' AS other", "VACUUM INTO ':memory:'"],
};

async function openReadOnlyJobs(engine: (typeof SQL_ENGINES)[number]) {
  const database = await createTestDatabase(engine);
  await database.runSql(...JOBS_SQL, ...ROUTINES[engine]);
  return { database, ...(await openTestSession(database, { isReadOnly: true })) };
}

describe.each(SQL_ENGINES)('%s', (engine) => {
  let jobs: Awaited<ReturnType<typeof openReadOnlyJobs>>;
  beforeAll(async () => {
    jobs = await openReadOnlyJobs(engine);
  });

  test.each([...STANDARD_WRITES, ...ENGINE_WRITES[engine]])('refuses without sending: %s', async (sql) => {
    const { sentRequests } = jobs.services.driverTransport;
    const requestCount = sentRequests.length;

    await expect(queryRows(jobs.session.editor, sql)).rejects.toMatchObject({ code: 'readOnlyProfile' });

    expect(sentRequests).toHaveLength(requestCount);
  });

  test('write keywords in a comment, a string or a function name do not block a read', async () => {
    const sql = `/* update later */ WITH words AS (SELECT 'x; DELETE FROM y' AS created_text)
      SELECT REPLACE(created_text,'x','z') FROM words;`;

    expect(await queryRows(jobs.session.editor, sql)).toEqual([['z; DELETE FROM y']]);
  });

  test('the catalog loads', async () => {
    const catalog = await getSqlDialect(engine).loadCatalog(jobs.session.browse, null);

    expect(catalog.tables).toMatchObject([{ name: 'jobs' }]);
  });

  test('a failed read reports its own index and leaves no transaction open', async () => {
    const outcome = await jobs.session.editor.query([{ sql: 'SELECT 1' }, { sql: 'SELECT missing FROM jobs' }]);

    expect(outcome).toMatchObject({ errors: [{ statementIndex: 1 }], transactionStatus: 'idle' });
  });
});

test.each([
  ['postgresql', '25006'],
  ['mysql', '1792'],
  ['mariadb', '1792'],
] as const)('%s refuses a writing function after another has reset the session’s mode', async (engine, engineCode) => {
  const { session, database } = await openReadOnlyJobs(engine);
  await queryRows(session.editor, 'SELECT allow_writes()');

  await expect(queryRows(session.editor, 'SELECT clear_jobs()')).rejects.toMatchObject({ engineCode });

  expect(await database.runSql('SELECT count(*) FROM jobs')).toEqual([['2']]);
});

test.each(['mysql', 'mariadb'] as const)('%s is read-only again after KILL and Reconnect', async (engine) => {
  const { session, database } = await openReadOnlyJobs(engine);
  await database.runSql(`KILL ${await queryRows(session.editor, 'SELECT connection_id()')}`);

  await session.reconnect();

  await expect(queryRows(session.editor, 'SELECT clear_jobs()')).rejects.toMatchObject({ engineCode: '1792' });
});

test('a read-only profile leaves a PgBouncer server connection writable', async () => {
  const database = await createTestDatabase('postgresql');
  await database.runSql(...JOBS_SQL);
  const pool = await startPgbouncer(database);
  const reader = await openTestSession(pool, { isReadOnly: true });
  for (let count = 0; count < 10; count++) await queryRows(reader.session.browse, 'SELECT * FROM jobs');
  await reader.session.close();
  const { session } = await openTestSession(pool);

  await session.editor.query([{ sql: 'BEGIN' }, { sql: 'DELETE FROM jobs WHERE id = $1', parameters: ['1'] }]);
  await commitTransaction(session.editor);

  expect(await database.runSql('SELECT id FROM jobs')).toEqual([['2']]);
});

test('a database behind a read-only SSH profile refuses writes', async () => {
  const services = createTestServices();
  const bastion = await saveTestProfile(services, getSharedServers().openssh, { isReadOnly: true });
  const database = await createTestDatabase('postgresql');

  const { session } = await openTestSession(database, { services, tunnelProfileId: bastion.id });

  await expect(queryRows(session.editor, 'CREATE TABLE jobs()')).rejects.toMatchObject({ code: 'readOnlyProfile' });
});
