import fc from 'fast-check';
import { isCalendarDate } from './isCalendarDate';

test('a date exists exactly when Date does not move it to another month', () => {
  const years = fc.oneof(fc.integer({ min: 1000, max: 9999 }), fc.constantFrom(1900, 2000, 2024));
  const months = fc.oneof(fc.nat(13), fc.constant(2));
  const days = fc.oneof(fc.nat(32), fc.constantFrom(29, 30, 31));
  const property = fc.property(years, months, days, (year, month, day) => {
    const text = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');

    expect(isCalendarDate(text)).toBe(new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(text));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
