import fc from 'fast-check';
import { mysqlSyntax } from '../../mysql/mysqlSyntax';
import { postgresqlSyntax } from '../../postgresql/postgresqlSyntax';
import { sqliteSyntax } from '../../sqlite/sqliteSyntax';
import { splitScript } from './splitScript';
import type { SqlSyntax } from './SqlSyntax';

function splitSql(text: string, syntax: SqlSyntax): string[] {
  return splitScript(text, syntax).statements.map((statement) => statement.sql);
}

describe.each([postgresqlSyntax, mysqlSyntax, sqliteSyntax])('$languageName', (syntax) => {
  test('drops empty statements and surrounding comments', () => {
    expect(splitSql("\ufeff;; /* a; */ SELECT 1 -- it's;\n; -- that's all;", syntax)).toEqual(['SELECT 1']);
  });

  test('does not treat a transaction as a block', () => {
    expect(splitSql('BEGIN; SELECT 1; COMMIT', syntax)).toEqual(['BEGIN', 'SELECT 1', 'COMMIT']);
  });

  test('ends a statement with an unclosed parenthesis at its semicolon', () => {
    expect(splitSql('SELECT (1; SELECT 2', syntax)).toEqual(['SELECT (1', 'SELECT 2']);
  });

  test.each([
    ["SELECT 1; SELECT 'a''; b", 'string'],
    ['SELECT 1; SELECT /* a; b', 'comment'],
  ])('reports where %s is unterminated', (text, kind) => {
    expect(splitScript(text, syntax).unterminated).toEqual({ kind, start: 17 });
  });

  test('recovers statements whose strings and comments hold arbitrary text', () => {
    const content = fc.string({ unit: fc.constantFrom(';', "'", '"', '`', '$$', '--', '#', ' ', 'END', '東', '(') });
    const fragment = fc.oneof(
      content.map((text) => `'${text.replaceAll("'", "''")}'`),
      content.map((text) => `"${text.replaceAll('"', '""')}"`),
      content.map((text) => `/* ${text} */ 1`),
      content.map((text) => `-- ${text}\n1`),
    );
    const statement = fc.array(fragment, { minLength: 1 }).map((fragments) => `SELECT ${fragments.join(', ')}`);

    fc.assert(
      fc.property(fc.array(statement), (statements) => {
        expect(splitSql(statements.join(';'), syntax)).toEqual(statements);
      }),
      { seed: 6 },
    );
  });
});

describe('PostgreSQL', () => {
  test.each([
    'CREATE FUNCTION f() RETURNS text LANGUAGE plpgsql AS $fn$ BEGIN RETURN $$a;b$$; END; $fn$',
    String.raw`SELECT /* outer /* inner; */ it's; */ 1 AS col$1$, E'c\';d', 'e\'`,
    "SELECT E'a'\n'b\\';c'",
    'SELECT 1 +-- a;\n2 */* b; */ 3',
    'CREATE FUNCTION f() RETURNS int BEGIN ATOMIC SELECT 1; SELECT CASE WHEN true THEN 2 END; END',
    'CREATE PROCEDURE p() BEGIN ATOMIC END',
    'CREATE RULE r AS ON INSERT TO t DO (DELETE FROM a; DELETE FROM b)',
  ])('keeps %s whole', (sql) => {
    expect(splitSql(`${sql}; SELECT 9`, postgresqlSyntax)).toEqual([sql, 'SELECT 9']);
  });

  test('follows a change of standard_conforming_strings', () => {
    const text = String.raw`SET standard_conforming_strings = off; SELECT 'a\';b'`;

    expect(splitSql(text, postgresqlSyntax)[1]).toBe(String.raw`SELECT 'a\';b'`);
  });

  test.each([
    ["1\tit's;\n2\t\\N\n", '\n'],
    ['1\r\n', '\r\n'],
    ['', '\n'],
  ])('reads the data %j of COPY FROM stdin', (copyData, lineEnd) => {
    const text = `COPY t (a, b) FROM stdin;${lineEnd}${copyData}\\.${lineEnd}SELECT 9`;

    expect(splitScript(text, postgresqlSyntax).statements).toMatchObject([
      { sql: 'COPY t (a, b) FROM stdin', copyData },
      { sql: 'SELECT 9' },
    ]);
  });

  test('reports COPY data without an end marker', () => {
    expect(splitScript('COPY t FROM stdin;\nSELECT 1;', postgresqlSyntax).unterminated?.kind).toBe('copyData');
  });

  test('skips the restrict commands of pg_dump', () => {
    expect(splitSql('\\restrict a1\nSELECT 1;\n\\unrestrict a1\n', postgresqlSyntax)).toEqual(['SELECT 1']);
  });

  test('does not skip a psql command that changes the database', () => {
    expect(splitSql('\\c shop;\nSELECT 1', postgresqlSyntax)).toEqual(['\\c shop', 'SELECT 1']);
  });
});

describe('MySQL', () => {
  test.each([
    String.raw`SELECT 'a\';b', "c\";d", ` + '`e;``f`',
    "SELECT 1 # it's;\n+ 2",
    'SELECT 1--1',
    '/*!40101 SET NAMES utf8 */',
    'BEGIN NOT ATOMIC SELECT 1; END',
    "CREATE DEFINER = 'a'@'b' PROCEDURE p() BEGIN IF 1 THEN BEGIN SELECT t.begin FROM t; END; END IF; SELECT 2; END",
    'CREATE TRIGGER t BEFORE INSERT ON a FOR EACH ROW SET NEW.b = 1',
  ])('keeps %s whole', (sql) => {
    expect(splitSql(`${sql}; SELECT 9`, mysqlSyntax)).toEqual([sql, 'SELECT 9']);
  });

  test.each(['$$', '//', ';;'])('consumes DELIMITER %s', (delimiter) => {
    const text = `DELIMITER ${delimiter}\nCREATE PROCEDURE p() BEGIN SELECT 1; END${delimiter}\ndelimiter ;\nCALL p();`;

    expect(splitSql(text, mysqlSyntax)).toEqual(['CREATE PROCEDURE p() BEGIN SELECT 1; END', 'CALL p()']);
  });

  test('follows a change to NO_BACKSLASH_ESCAPES', () => {
    const text = String.raw`SET sql_mode = 'NO_BACKSLASH_ESCAPES'; SELECT 'C:\'; SELECT 2`;

    expect(splitSql(text, mysqlSyntax)[1]).toBe(String.raw`SELECT 'C:\'`);
  });
});

describe('SQLite', () => {
  test.each([
    'SELECT [a;b], `c;d`',
    "CREATE TRIGGER t AFTER INSERT ON a BEGIN SELECT CASE WHEN 1 THEN 'x;' END; UPDATE b SET begin = 1; END",
  ])('keeps %s whole', (sql) => {
    expect(splitSql(`${sql}; SELECT 9`, sqliteSyntax)).toEqual([sql, 'SELECT 9']);
  });
});
