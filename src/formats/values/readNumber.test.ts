import fc from 'fast-check';
import { selectReading } from './Readings';
import { readNumber } from './readNumber';

test.each([
  ['9007199254740993', '9007199254740993'],
  ['7.50', '7.50'],
  ['7,50', '7.50'],
  ['0,125', '0.125'],
  ['.5', '0.5'],
  ['007', '7'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1,234,567', '1234567'],
  ['1\u202f234,5', '1234.5'],
  ["1'234.5", '1234.5'],
  ['12,34,567.5', '1234567.5'],
  ['+5', '5'],
  ['−5', '-5'],
  ['(5.25)', '-5.25'],
  ['-$1,200.00', '-1200.00'],
  ['12,50 €', '12.50'],
  ['1,5E-7', '1.5E-7'],
])('%s reads as %s', (text, expected) => {
  expect(selectReading(readNumber(text), null)).toBe(expected);
});

test.each(['', '-', '.', 'e5', '1,23,4', '1.2.3', '12%', '1 2', '1$2', '--1', '2024-01-05'])(
  '"%s" is not a number',
  (text) => {
    expect(readNumber(text).filter((reading) => reading !== null)).toEqual([]);
  },
);

test('1,234 has one reading for each decimal separator', () => {
  expect(readNumber('1,234')).toEqual(['1234', '1.234']);
});

test('an ambiguous number has no reading until a notation is chosen', () => {
  expect(selectReading(readNumber('1,234'), null)).toBeNull();
});

test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ru-RU'])(
  'any amount as %s writes it has its value as a reading',
  (locale) => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    const property = fc.property(fc.integer(), (cents) => {
      expect(readNumber(format.format(cents / 100))).toContain((cents / 100).toFixed(2));
    });

    fc.assert(property, { seed: 1 });
  },
);
