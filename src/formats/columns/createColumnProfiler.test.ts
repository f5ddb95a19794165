import fc from 'fast-check';
import { type ColumnProfile, createColumnProfiler } from './createColumnProfiler';

const NUMBERS = ['0', '7', '-12', '007', '1.5', '1.25', '1,234', '1.234', '12,5', '2e-3', '12345678901234567890'];
const DATES = ['2024-01-05', '03/04/2024', '25/04/2024', 'Mar 4 55', 'Mar ４ 55', 'Mon 03/04/2024'];
const TIMESTAMPS = ['2024-01-05 10:00:00', '2024-01-05T10:00:00Z', '2024-01-05 10:00:00+02'];
const OTHER_VALUES = ['true', 'NULL', '9:30', 'Lyon', 'Gate 4', 'ada7@example.com'];

function getProfile(fields: string[]): ColumnProfile {
  const profiler = createColumnProfiler();
  fields.forEach(profiler.addField);
  return profiler.getProfile();
}

test('any values have the same profile when padding keeps them from being skipped', () => {
  const value = fc.constantFrom(...NUMBERS, ...DATES, ...TIMESTAMPS, ...OTHER_VALUES);
  const property = fc.property(fc.array(value), (fields) => {
    expect(getProfile(fields)).toEqual(getProfile(fields.map((field) => ` ${field}`)));
  });

  fc.assert(property, { seed: 9, numRuns: 1000 });
});
