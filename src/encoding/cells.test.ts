import { areCellsEqual, getCellPreview } from './cells';

test('a preview shows line breaks and control characters as symbols', () => {
  expect(getCellPreview('a\r\nb\tc\0')).toBe('a↵b→c␀');
});

test('a shortened preview ends in an ellipsis and keeps surrogate pairs whole', () => {
  expect(getCellPreview('ab😀c', 3)).toBe('ab…');
});

test('a preview of bytes is hexadecimal', () => {
  expect(getCellPreview({ bytes: 'AP8A'.repeat(100) }, 6)).toBe('0x00FF…');
});

test('cells of the same storage class and value are equal', () => {
  expect(areCellsEqual({ integer: '1' }, { integer: '1' })).toBe(true);
});

test('cells of different storage classes are not equal', () => {
  expect(areCellsEqual({ integer: '1' }, '1')).toBe(false);
  expect(areCellsEqual(null, 'null')).toBe(false);
});
