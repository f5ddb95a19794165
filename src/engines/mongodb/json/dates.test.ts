import fc from 'fast-check';
import { formatIsoDate, parseIsoDate } from './dates';

test('any time in the years 0 to 9999 survives formatting and parsing', () => {
  const times = fc.integer({ min: Date.parse('0000-01-01'), max: Date.parse('9999-12-31') });
  const property = fc.property(times, (epochMs) => {
    expect(parseIsoDate(formatIsoDate(epochMs) ?? '')).toBe(epochMs);
  });

  fc.assert(property, { seed: 1 });
});
