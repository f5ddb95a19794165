import { formatStatements } from '../../../services/device/code-editor/formatStatements';
import { mysqlSyntax } from '../../mysql/mysqlSyntax';
import { postgresqlSyntax } from '../../postgresql/postgresqlSyntax';
import { formatScript } from './formatScript';
import type { SqlSyntax } from './SqlSyntax';

function formatSql(text: string, syntax: SqlSyntax): Promise<string> {
  return formatScript(text, syntax, async (statements) => formatStatements(statements, syntax.languageName));
}

test('lays out each statement and keeps the comments', async () => {
  expect(await formatSql('-- report\nselect a,b from t;select 1;', postgresqlSyntax)).toBe(
    '-- report\nselect\n  a,\n  b\nfrom\n  t;\n\nselect\n  1;',
  );
});

test.each([
  ["SELECT 'a'\n'b'", "'a'\n'b'", postgresqlSyntax],
  ['SELECT $$a,   b$$', '$$a,   b$$', postgresqlSyntax],
  ['COPY t FROM stdin;\n1\ta,b\n\\.\n', '\n1\ta,b\n\\.\n', postgresqlSyntax],
  ['CREATE TABLE count (i INT)', 'count (', mysqlSyntax],
  ["SELECT _utf8mb4'a', 2fa_code FROM t", '2fa_code', mysqlSyntax],
  ["GRANT SELECT ON t TO 'a'@'%'", "'a'@'%'", mysqlSyntax],
  ['SELECT 1--1, 2', '--1', mysqlSyntax],
  ['DELIMITER $$\nSELECT 1$$\nDELIMITER ;\n', '$$\nDELIMITER ;\n', mysqlSyntax],
])('keeps the significant whitespace of %j', async (text, expected, syntax) => {
  expect(await formatSql(text, syntax)).toContain(expected);
});

test.each([
  ['changes a literal', "SELECT 'a b' -- c\nFROM t"],
  ['moves code into a comment', "SELECT 'a  b' -- c FROM t"],
  ['drops a token', "SELECT 'a  b' -- c\nFROM"],
])('ignores a layout that %s', async (_, layout) => {
  const text = "SELECT 'a  b' -- c\nFROM t";

  expect(await formatScript(text, postgresqlSyntax, async () => [layout])).toBe(text);
});

test('leaves text that is part of a string in another quoting mode', async () => {
  const text = String.raw`SELECT 'a\',1,2 -- '`;

  expect(await formatSql(text, postgresqlSyntax)).toBe(text);
});
