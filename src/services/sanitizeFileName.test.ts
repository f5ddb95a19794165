import { sanitizeFileName } from './sanitizeFileName';

test.each([
  ['../shop.db', '_shop.db'],
  ['shop [2]^.sqlite', 'shop _2__.sqlite'],
  ['Köln (1).db', 'Köln (1).db'],
])('%j becomes %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
