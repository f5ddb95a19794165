import fc from 'fast-check';
import { parseValueList } from './Filter';

test.each([
  ['1, 2 ,3,', ['1', '2', '3']],
  [`'a, b', "say ""hi""", ''`, ['a, b', 'say "hi"', '']],
  ["o'clock, New York", ["o'clock", 'New York']],
  [' ', []],
])('the list %j has the values %j', (text, expectedValues) => {
  expect(parseValueList(text)).toEqual(expectedValues);
});

test('any quoted values survive a list', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`'", a`) });
  const property = fc.property(fc.array(texts), fc.constantFrom(`'`, '"'), (values, quote) => {
    const items = values.map((value) => quote + value.replaceAll(quote, quote + quote) + quote);

    expect(parseValueList(items.join(', '))).toEqual(values);
  });

  fc.assert(property, { seed: 1 });
});
