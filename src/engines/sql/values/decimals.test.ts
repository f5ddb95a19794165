import fc from 'fast-check';
import { isIntegerInRange, parseDecimal } from './decimals';

const INT64_RANGE = { min: '-9223372036854775808', max: '9223372036854775807' };

afterEach(() => jest.restoreAllMocks());

test('the digits and exponent of any positive double have its value', () => {
  const doubles = fc.double({ min: Number.MIN_VALUE, noDefaultInfinity: true, noNaN: true });
  const property = fc.property(doubles, (value) => {
    const decimal = parseDecimal(String(value));

    expect(Number(`${decimal?.digits}e${decimal?.exponent}`)).toBe(value);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['9223372036854775807', true],
  ['9223372036854775808', false],
  ['-9223372036854775808', true],
  ['-9223372036854775809', false],
])('%s, which rounds to a bound, is compared exactly', (text, expected) => {
  expect(isIntegerInRange(text, INT64_RANGE)).toBe(expected);
});

test("an integer that is too long for Hermes's BigInt is out of range", () => {
  jest.spyOn(globalThis, 'BigInt').mockImplementation(() => {
    throw new RangeError('Maximum BigInt size exceeded');
  });

  expect(isIntegerInRange('9'.repeat(20_000), INT64_RANGE)).toBe(false);
});
