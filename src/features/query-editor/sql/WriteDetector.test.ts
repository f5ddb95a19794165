import { getSqlDialect } from '../../../engines/getSqlDialect';
import { classifyStatement } from '../../../engines/sql/syntax/classifyStatement';
import { splitScript } from '../../../engines/sql/syntax/splitScript';
import { WriteDetector } from './WriteDetector';

test.each([
  ['SELECT count(*) FROM jobs', 0],
  ['SELECT get_total(); SELECT get_total()', 1],
  ['SELECT get_total(); ALTER FUNCTION get_total VOLATILE; SELECT get_total()', 2],
])('%s costs %i lookups', async (text, expectedCount) => {
  const dialect = getSqlDialect('postgresql');
  const detector = new WriteDetector(dialect);
  const query = jest.fn().mockResolvedValue({ results: [{ rows: [] }], errors: [] });

  for (const statement of splitScript(text, dialect.syntax).statements) {
    await detector.checkIsWrite({ query }, { ...statement, ...classifyStatement(statement.sql, dialect.syntax) });
  }

  expect(query).toHaveBeenCalledTimes(expectedCount);
});
