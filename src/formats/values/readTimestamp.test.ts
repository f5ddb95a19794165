import fc from 'fast-check';
import { selectReading } from './Readings';
import { readTimestamp } from './readTimestamp';

function getDistinctReadings(text: string): string[] {
  return [...new Set(readTimestamp(text))].filter((reading) => reading !== null);
}

test.each([
  ['2024-02-29', '2024-02-29'],
  ['2024/3/4', '2024-03-04'],
  ['20240304', '2024-03-04'],
  ['2024年3月4日', '2024-03-04'],
  ['25.12.2024', '2024-12-25'],
  ['12/25/2024', '2024-12-25'],
  ['4-Mar-24', '2024-03-04'],
  ['Monday, March 4th, 2024', '2024-03-04'],
  ['4. März 2024', '2024-03-04'],
  ['4 de marzo de 2024', '2024-03-04'],
  ['4 марта 2024 г.', '2024-03-04'],
  ['2024-03-10T02:30:00.123456Z', '2024-03-10T02:30:00.123456Z'],
  ['2024-03-10 02:30:00-05', '2024-03-10 02:30:00-05:00'],
  ['2024-03-10 02:30 UTC', '2024-03-10 02:30:00+00:00'],
  ['2024-03-10 08:00:00+0530', '2024-03-10 08:00:00+05:30'],
  ['12/25/2024 1:05 PM', '2024-12-25 13:05:00'],
  ['Dec 25, 2024, 12:05 am', '2024-12-25 00:05:00'],
])('%s reads as %s', (text, expected) => {
  expect(selectReading(readTimestamp(text), null)).toBe(expected);
});

test.each(['2023/02/29', '2024/13/01', '00.00.0000', '2024-01', '31/04/2024', '2024-01-05 25:00', '4 jui 2024'])(
  '%s is not a date',
  (text) => {
    expect(getDistinctReadings(text)).toEqual([]);
  },
);

test('03/04/2024 reads with the day first or the month first', () => {
  expect(getDistinctReadings('03/04/2024')).toEqual(['2024-04-03', '2024-03-04']);
});

test('a two-digit year that would lie in the future reads in both centuries', () => {
  expect(getDistinctReadings('25/12/99')).toEqual(['1999-12-25', '2099-12-25']);
});

test.each(['en-US', 'en-GB', 'de-DE', 'es-ES', 'fr-FR', 'ja-JP', 'ru-RU', 'zh-CN'])(
  'any time as %s writes it has its value as a reading',
  (locale) => {
    const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
    const property = fc.property(dates, (date) => {
      const expectedText = date.toISOString().slice(0, 19).replace('T', ' ');

      expect(readTimestamp(date.toLocaleString(locale, { timeZone: 'UTC' }))).toContain(expectedText);
    });

    fc.assert(property, { seed: 1 });
  },
);
