import { sqliteSyntax } from '../../sqlite/sqliteSyntax';
import { findStatementAt } from './findStatementAt';
import { splitScript } from './splitScript';

test.each([
  ['|\nSELECT 1;\nSELECT 2', 'SELECT 1'],
  ['SELECT\n|1\n; SELECT 2', 'SELECT\n1'],
  ['SELECT 1;| SELECT 2', 'SELECT 1'],
  ['SELECT 1;\n|\nSELECT 2', 'SELECT 1'],
  ['SELECT 1;\n|  SELECT 2', 'SELECT 2'],
  ['SELECT 1;\nSELECT 2;\n\n|', 'SELECT 2'],
])('with the cursor at | in %j the statement is %j', (markedText, expected) => {
  const text = markedText.replace('|', '');
  const { statements } = splitScript(text, sqliteSyntax);

  expect(findStatementAt(text, statements, markedText.indexOf('|'))?.sql).toBe(expected);
});
