import fc from 'fast-check';
import { parseDecimal } from './decimals';

test('the digits and exponent of any positive double have its value', () => {
  const doubles = fc.double({ min: Number.MIN_VALUE, noDefaultInfinity: true, noNaN: true });
  const property = fc.property(doubles, (value) => {
    const decimal = parseDecimal(String(value));

    expect(Number(`${decimal?.digits}e${decimal?.exponent}`)).toBe(value);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
