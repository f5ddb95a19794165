import fc from 'fast-check';
import { redisStringArbitrary } from '../../../test/setup/redis/redisStringArbitrary';
import { formatName, parseName } from './redisStrings';

test.each([
  ['team name', 'team name'],
  ['', '""'],
  ['key ', '"key "'],
  ['a\u200bb', String.raw`"a\xe2\x80\x8bb"`],
])('the name %j is shown as %s', (name, expected) => {
  expect(formatName(name)).toBe(expected);
});

test('any name survives formatting and parsing', () => {
  const property = fc.property(redisStringArbitrary, (name) => {
    expect(parseName(formatName(name))).toEqual(name);
  });

  fc.assert(property, { seed: 8, numRuns: 1000 });
});
