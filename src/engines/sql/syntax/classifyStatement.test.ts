import fc from 'fast-check';
import { sqlFragments } from '../../../../test/setup/sqlFragments';
import { getSqlDialect, SQL_ENGINES } from '../../getSqlDialect';
import { classifyStatement } from './classifyStatement';

test.each([
  ['postgresql', 'DELETE FROM jobs', 'deleteAll'],
  ['postgresql', 'DELETE FROM jobs -- WHERE id = 1', 'deleteAll'],
  ['postgresql', 'WITH d AS (DELETE FROM jobs RETURNING id) SELECT * FROM d WHERE id = 1', 'deleteAll'],
  ['postgresql', 'WITH a AS (SELECT 1 WHERE true) DELETE FROM jobs', 'deleteAll'],
  ['postgresql', 'EXPLAIN ANALYZE DELETE FROM jobs', 'deleteAll'],
  ['postgresql', 'UPDATE jobs SET a = (SELECT 1 FROM b WHERE true)', 'updateAll'],
  ['postgresql', "UPDATE jobs SET a = 'WHERE'", 'updateAll'],
  ['sqlite', 'UPDATE OR REPLACE jobs SET a = 1', 'updateAll'],
  ['postgresql', 'DROP TABLE jobs', 'drop'],
  ['postgresql', 'ALTER TABLE jobs DROP COLUMN a', 'drop'],
  ['mysql', '/*!50001 DROP VIEW v */', 'drop'],
  ['mysql', 'CREATE OR REPLACE TABLE jobs (a int)', 'drop'],
  ['mysql', 'TRUNCATE jobs', 'truncate'],
  ['postgresql', 'DELETE FROM jobs WHERE id = 1', null],
  ['postgresql', 'EXPLAIN DELETE FROM jobs', null],
  ['postgresql', 'INSERT INTO jobs VALUES (1) ON CONFLICT (id) DO UPDATE SET a = 1', null],
  ['mysql', 'INSERT INTO jobs VALUES (1) ON DUPLICATE KEY UPDATE a = 1', null],
  ['postgresql', 'WITH a AS (SELECT 1 FROM jobs FOR UPDATE) SELECT 1', null],
  ['postgresql', 'CREATE TABLE t (a int REFERENCES b ON DELETE CASCADE)', null],
  ['postgresql', 'ALTER TABLE jobs ALTER a DROP NOT NULL', null],
] as const)('%s: the destructive action of %s is %s', (engine, sql, expected) => {
  expect(classifyStatement(sql, getSqlDialect(engine).syntax).destructiveAction).toBe(expected);
});

test.each([
  ['postgresql', 'UPDATE jobs SET a = 1', 'dataChange', true],
  ['postgresql', 'COPY jobs FROM stdin', 'dataChange', true],
  ['postgresql', 'TRUNCATE jobs', 'definition', true],
  ['postgresql', 'CREATE INDEX CONCURRENTLY i ON jobs (a)', 'other', false],
  ['postgresql', 'DROP DATABASE shop', 'other', false],
  ['postgresql', "SELECT setval('s', 1)", 'other', false],
  ['postgresql', 'ROLLBACK TO SAVEPOINT a', 'transactionControl', true],
  ['postgresql', 'SET search_path = a', 'session', true],
  ['mysql', 'TRUNCATE jobs', 'definition', false],
  ['mysql', 'CALL clear_jobs()', 'other', false],
  ['mysql', 'SET @a = 1, @@GLOBAL.read_only = 1', 'other', false],
  ['mysql', 'SELECT 1 INTO @a', 'session', true],
  ['sqlite', 'DROP TABLE jobs', 'definition', true],
  ['sqlite', 'VACUUM', 'other', false],
] as const)('%s: %s is %s with canRollBack %s', (engine, sql, kind, canRollBack) => {
  expect(classifyStatement(sql, getSqlDialect(engine).syntax)).toMatchObject({ kind, canRollBack });
});

test.each(SQL_ENGINES)('%s: no literal, name or subquery counts as the WHERE of an UPDATE', (engine) => {
  const { formatLiteral, quoteIdentifier, syntax } = getSqlDialect(engine);
  const operands = fc.oneof(sqlFragments.map(formatLiteral), sqlFragments.map(quoteIdentifier));
  const property = fc.property(operands, operands, (first, second) => {
    const sql = `UPDATE jobs SET a = ${first}, b = (SELECT ${second} WHERE true)`;

    expect(classifyStatement(sql, syntax).destructiveAction).toBe('updateAll');
  });

  fc.assert(property, { seed: 1 });
});
