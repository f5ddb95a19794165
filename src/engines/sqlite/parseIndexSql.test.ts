import fc from 'fast-check';
import { sqlFragments } from '../../../test/setup/sqlFragments';
import { quoteStandardIdentifier } from '../sql/quoteText';
import { parseIndexSql } from './parseIndexSql';

test('the keys and the predicate are found among any quoted names', () => {
  const names = sqlFragments.map(quoteStandardIdentifier);
  const expressions = fc.oneof(
    names,
    names.map((name) => `coalesce(${name}, ')')`),
  );
  const property = fc.property(
    names,
    fc.array(expressions, { minLength: 1 }),
    expressions,
    (name, keyTexts, predicate) => {
      const sql = `CREATE INDEX ${name} ON ${name} (${keyTexts.join(' DESC, ')}) WHERE ${predicate}`;

      expect(parseIndexSql(sql)).toEqual({ keyTexts, predicate });
    },
  );

  fc.assert(property, { seed: 1 });
});
