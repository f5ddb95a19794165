import fc from 'fast-check';
import { decodeBase64Range, encodeBase64, encodeHex, parseHex } from './bytes';

test('any bytes survive hexadecimal text with any prefix', () => {
  const property = fc.property(fc.uint8Array(), fc.constantFrom('', '0x', '\\x', ' '), (bytes, prefix) => {
    expect(Array.from(parseHex(prefix + encodeHex(bytes)) ?? [NaN])).toEqual([...bytes]);
  });

  fc.assert(property, { seed: 1 });
});

test('any range of base64 decodes to the same range of its bytes', () => {
  const property = fc.property(fc.uint8Array(), fc.nat(12), fc.nat(12), (bytes, offset, count) => {
    expect([...decodeBase64Range(encodeBase64(bytes), offset, count)]).toEqual([
      ...bytes.slice(offset, offset + count),
    ]);
  });

  fc.assert(property, { seed: 1 });
});
