import fc from 'fast-check';
import { sqlFragments } from '../../../../test/setup/sqlFragments';
import { getSqlDialect, SQL_ENGINES } from '../../getSqlDialect';
import { mariadbSyntax, mysqlSyntax } from '../../mysql/mysqlSyntax';
import { postgresqlSyntax } from '../../postgresql/postgresqlSyntax';
import { sqliteSyntax } from '../../sqlite/sqliteSyntax';
import { isReadOnlyScript } from './isReadOnlyScript';

describe.each([postgresqlSyntax, mysqlSyntax, sqliteSyntax])('$languageName', (syntax) => {
  test.each([
    "/* update later */ WITH words AS (SELECT 'x; DELETE FROM y' AS created_text) SELECT REPLACE(created_text,'x','z') FROM words;",
    '(SELECT 1) UNION (SELECT 2)',
    'VALUES (1); SELECT 2',
    'EXPLAIN DELETE FROM jobs',
  ])('allows %s', (text) => {
    expect(isReadOnlyScript(text, syntax)).toBe(true);
  });

  test.each([
    'SELECT 1; /* cleanup */ delete from jobs',
    'WITH removed AS (DELETE FROM jobs RETURNING id) SELECT * FROM removed',
    'WITH a AS (SELECT 1) UPDATE jobs SET id = 1',
    'INSERT INTO jobs VALUES (1)',
    'REPLACE INTO jobs VALUES (1)',
    'CREATE TABLE t (a int)',
    'ALTER TABLE t ADD b int',
    'DROP TABLE t',
    'TRUNCATE t',
    'BEGIN',
    'COMMIT',
    'ANALYZE',
    'VACUUM',
    'UNHEARD OF',
  ])('refuses %s', (text) => {
    expect(isReadOnlyScript(text, syntax)).toBe(false);
  });
});

describe('PostgreSQL', () => {
  test.each([
    'SHOW search_path',
    'TABLE jobs',
    'EXPLAIN (ANALYZE, FORMAT JSON) SELECT 1',
    'EXPLAIN ANALYZE (SELECT 1)',
    'SELECT * FROM pg_catalog.pg_replication_slots',
    String.raw`SELECT 'pg_terminate_backend(1)', 'C:\'`,
  ])('allows %s', (text) => {
    expect(isReadOnlyScript(text, postgresqlSyntax)).toBe(true);
  });

  test.each([
    'SET default_transaction_read_only = off',
    'RESET ALL',
    'DISCARD ALL',
    'BEGIN READ WRITE',
    "SELECT pg_catalog.set_config('transaction_read_only', 'off', false)",
    'DO $$ BEGIN END $$',
    'SELECT 1 INTO t',
    'EXPLAIN ANALYZE SELECT 1 INTO t',
    'EXPLAIN ANALYSE VERBOSE CREATE TABLE t AS SELECT 1',
    'EXPLAIN (FORMAT JSON, "analyze") DELETE FROM jobs',
    'EXPLAIN ANALYZE SELECT 1 AS a\u2028 INTO t',
    'WITH RECURSIVE a AS (SELECT 1 AS n) CYCLE n SET c USING key DELETE FROM jobs',
    'SELECT lo_unlink(1)',
    'ALTER SYSTEM SET work_mem = 1',
    'REINDEX TABLE jobs',
    'CLUSTER jobs',
    "COPY jobs TO '/tmp/jobs'",
    "COPY (SELECT 1) TO PROGRAM 'true'",
    "SELECT dblink_exec('', 'DELETE FROM jobs')",
    'SELECT pg_terminate_backend /* pid */ (1)',
    'SELECT "pg_terminate_backend"(1)',
    String.raw`SELECT U&"pg_terminate_backen\0064"(1)`,
    'SELECT (1).pg_cancel_backend',
    "SELECT query_to_xml('SELECT pg_reload_conf()', true, true, '')",
    String.raw`SELECT 'a\'', pg_terminate_backend(1) --'`,
    String.raw`SELECT 'a\', pg_terminate_backend(1) --'`,
  ])('refuses %s', (text) => {
    expect(isReadOnlyScript(text, postgresqlSyntax)).toBe(false);
  });
});

describe.each([mysqlSyntax, mariadbSyntax])('$languageName only', (syntax) => {
  test.each([
    'SHOW CREATE TABLE jobs',
    'DESCRIBE `jobs`',
    'ANALYZE FORMAT=JSON SELECT 1',
    "SELECT INSERT('abc', 1, 1, 'x')",
    String.raw`SELECT 'it\'s'`,
  ])('allows %s', (text) => {
    expect(isReadOnlyScript(text, syntax)).toBe(true);
  });

  test.each([
    'START TRANSACTION READ WRITE',
    '/*! DELETE FROM jobs */',
    "SELECT 1 /*M! INTO OUTFILE '/tmp/a' */",
    'SELECT 1 /*!99999 \' */ INTO OUTFILE "/tmp/a" -- \'',
    'SET STATEMENT tx_read_only = 0 FOR DELETE FROM jobs',
    'CALL clear_jobs()',
    'BEGIN NOT ATOMIC DELETE FROM jobs; END',
    'SET GLOBAL read_only = 0',
    'SET PERSIST read_only = 0',
    "SELECT 1 INTO OUTFILE '/tmp/a'",
    "SELECT 1e0INTO DUMPFILE '/tmp/a'",
    'KILL 1',
    'FLUSH TABLES',
    'LOCK TABLES jobs WRITE',
    'ANALYZE TABLE jobs',
    'ANALYZE DELETE FROM jobs',
    'SELECT 1--1; DELETE FROM jobs',
    'SELECT 1;\nDELIMITER $$\nSELECT 2; DELETE FROM jobs',
    String.raw`SELECT 'a\'; DELETE FROM jobs; -- '`,
    String.raw`SELECT '\'' AS "a\"; DELETE FROM jobs; -- "'`,
  ])('refuses %s', (text) => {
    expect(isReadOnlyScript(text, syntax)).toBe(false);
  });
});

describe('SQLite', () => {
  test.each(['PRAGMA table_info(jobs)', 'PRAGMA main.index_list("jobs")', 'PRAGMA user_version'])(
    'allows %s',
    (text) => {
      expect(isReadOnlyScript(text, sqliteSyntax)).toBe(true);
    },
  );

  test.each([
    'PRAGMA query_only = off',
    'PRAGMA query_only(0)',
    'EXPLAIN PRAGMA query_only = off',
    'PRAGMA main.optimize',
    "ATTACH 'other.db' AS other",
    "VACUUM INTO 'copy.db'",
  ])('refuses %s', (text) => {
    expect(isReadOnlyScript(text, sqliteSyntax)).toBe(false);
  });
});

test.each(SQL_ENGINES)('%s: no literal or name hides the write after it', (engine) => {
  const { formatLiteral, quoteIdentifier, syntax } = getSqlDialect(engine);
  const property = fc.property(sqlFragments, sqlFragments, (value, name) => {
    const script = `SELECT ${formatLiteral(value)} AS ${quoteIdentifier(name)}; DELETE FROM orders`;

    expect(isReadOnlyScript(script, syntax)).toBe(false);
  });

  fc.assert(property, { seed: 1 });
});
