import fc from 'fast-check';
import { sqlFragments } from '../../../../test/setup/sqlFragments';
import { getSqlDialect, SQL_ENGINES } from '../../getSqlDialect';
import { mysqlSyntax } from '../../mysql/mysqlSyntax';
import { postgresqlSyntax } from '../../postgresql/postgresqlSyntax';
import { maskPasswords } from './maskPasswords';

test('replaces only the password', () => {
  expect(maskPasswords("CREATE USER 'ann'@'%' IDENTIFIED BY 'hunter2'; SELECT 'kept'", mysqlSyntax)).toBe(
    "CREATE USER 'ann'@'%' IDENTIFIED BY '********'; SELECT 'kept'",
  );
});

test.each([
  "CREATE USER ann WITH ENCRYPTED PASSWORD 'it''s hunter2'",
  'ALTER ROLE ann PASSWORD $p$hunter2$p$',
  "ALTER ROLE ann PASSWORD /* new */ E'hunter2'",
  "ALTER ROLE ann PASSWORD 'hunter2",
  "SELECT 'stray; ALTER ROLE ann PASSWORD 'hunter2'",
  "CREATE USER MAPPING FOR ann SERVER s OPTIONS (user 'a', password 'hunter2')",
  "CREATE SUBSCRIPTION s CONNECTION 'host=a password=hunter2' PUBLICATION p",
  "SELECT dblink_connect('postgresql://ann:hunter2@db/shop')",
  "DO $$ BEGIN CREATE ROLE ann PASSWORD 'hunter2'; END $$",
  "-- CREATE ROLE ann PASSWORD 'hunter2'\nSELECT 1",
  `UPDATE users SET "password_hash" = crypt('hunter2', gen_salt('bf'))`,
])('PostgreSQL: masks %s', (text) => {
  expect(maskPasswords(text, postgresqlSyntax)).not.toContain('hunter2');
});

test.each([
  'CREATE USER ann IDENTIFIED WITH caching_sha2_password BY "hunter2"',
  String.raw`CREATE USER ann IDENTIFIED BY 'it\'s hunter2'`,
  "ALTER USER ann IDENTIFIED BY 'new' REPLACE 'hunter2'",
  "CREATE USER ann IDENTIFIED VIA ed25519 USING PASSWORD('hunter2')",
  "SET PASSWORD FOR 'ann'@'%' = 'hunter2'",
  "CHANGE REPLICATION SOURCE TO SOURCE_PASSWORD = 'hunter2'",
])('MySQL: masks %s', (text) => {
  expect(maskPasswords(text, mysqlSyntax)).not.toContain('hunter2');
});

test.each([
  "SELECT password FROM users WHERE name = 'ann'",
  "SELECT id FROM users WHERE password_changed_on = '2026-01-05' AND secretary = 'Ann'",
])('keeps %s', (text) => {
  expect(maskPasswords(text, postgresqlSyntax)).toBe(text);
});

test.each(SQL_ENGINES)('%s: masks any password', (engine) => {
  const { formatLiteral, syntax } = getSqlDialect(engine);
  const property = fc.property(sqlFragments, (prefix) => {
    expect(maskPasswords(`ALTER USER ann PASSWORD ${formatLiteral(`${prefix}hunter2`)}`, syntax)).not.toContain(
      'hunter2',
    );
  });

  fc.assert(property, { seed: 1 });
});
