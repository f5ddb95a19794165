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

test('a comment after the keys is not a predicate', () => {
  expect(parseIndexSql('CREATE INDEX i ON t (lower(a)) /* used where case is ignored */').predicate).toBeNull();
});

test('a direction directly after a parenthesis is not part of the key', () => {
  expect(parseIndexSql('CREATE INDEX i ON t (lower(a)DESC)').keyTexts).toEqual(['lower(a)']);
});
