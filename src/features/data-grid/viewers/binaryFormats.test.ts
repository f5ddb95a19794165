import { findImageUri, formatHexLine } from './binaryFormats';

test('a PNG is recognized by its signature', () => {
  expect(findImageUri('iVBORw0KGgo=')).toBe('data:image/png;base64,iVBORw0KGgo=');
});

test('SVG is not shown as an image', () => {
  expect(findImageUri(btoa('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toBeNull();
});

test('the last line of a hex dump has the remaining bytes', () => {
  expect(formatHexLine(btoa('12345678A\0\xff'), 1)).toEqual({ offset: '000008', digits: '41 00 FF', ascii: 'A..' });
});
