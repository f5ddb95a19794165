import fc from 'fast-check';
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

test("any line of a hex dump agrees with Node's hexadecimal encoding", () => {
  const property = fc.property(fc.uint8Array({ minLength: 33 }), fc.nat(4), (bytes, lineIndex) => {
    const buffer = Buffer.from(bytes);

    const { digits } = formatHexLine(buffer.toString('base64'), lineIndex);

    expect(digits.replaceAll(' ', '').toLowerCase()).toBe(buffer.toString('hex', lineIndex * 8, lineIndex * 8 + 8));
  });

  fc.assert(property, { seed: 1 });
});
