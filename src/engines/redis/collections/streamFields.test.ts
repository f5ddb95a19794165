import fc from 'fast-check';
import { formatStreamFields, parseStreamFields } from './streamFields';

test('any fields survive formatting and parsing', () => {
  const texts = fc.string({ unit: 'binary-ascii' });
  const property = fc.property(fc.array(fc.tuple(texts, texts)), (fields) => {
    expect(parseStreamFields(formatStreamFields(fields))).toEqual(fields.flat());
  });

  fc.assert(property, { seed: 1 });
});
