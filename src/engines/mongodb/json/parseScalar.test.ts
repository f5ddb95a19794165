import fc from 'fast-check';
import { formatDouble, formatScalar } from './formatScalar';
import { parseDocument } from './parseDocument';
import { type ParsableType, parseScalar } from './parseScalar';

test.each<[ParsableType, string, string]>([
  ['String', ' 5 ', ' 5 '],
  ['Int32', ' +007 ', '7'],
  ['Int64', '-9223372036854775808', '-9223372036854775808'],
  ['Double', '5', '5.0'],
  ['Decimal128', '1.10', '1.10'],
  ['Date', '0001-02-03', '0001-02-03T00:00:00Z'],
  ['Date', '2027-01-08 09:00:00.5+09:00', '2027-01-08T00:00:00.500Z'],
])('%s %j reads as %j', (type, text, expectedText) => {
  expect(formatScalar(parseScalar(type, text) ?? null)).toBe(expectedText);
});

test.each<[ParsableType, string]>([
  ['Int32', '2147483648'],
  ['Int32', '1.5'],
  ['Int64', '9223372036854775808'],
  ['Double', '9007199254740993'],
  ['Double', '1e999'],
  ['Double', ''],
  ['Decimal128', '1'.repeat(35)],
  ['Date', '2027-02-30'],
  ['Date', '2027-13-01'],
  ['Date', '2027-01-08T00:00:00.0001Z'],
  ['ObjectId', '677e'],
])('%s cannot hold %j', (type, text) => {
  expect(parseScalar(type, text)).toBeUndefined();
});

test('the text of any double is accepted as that double', () => {
  fc.assert(
    fc.property(fc.double(), (value) =>
      expect(Number(formatScalar(parseScalar('Double', formatDouble(value)) ?? null))).toBe(value),
    ),
    { seed: 8, numRuns: 1000 },
  );
});

test.each(['9223372036854775808', '0.12345678901234567891'])(
  'a document with the bare number %s is refused',
  (text) => {
    expect(() => parseDocument(`{"a": [${text}]}`)).toThrow(expect.objectContaining({ code: 'numberNotExact' }));
  },
);
