import fc from 'fast-check';
import { revertSmartPunctuation } from './revertSmartPunctuation';

test.each([
  ['an apostrophe', 'it', 'it’', "it'"],
  ['an opening quote', 'a = ', 'a = ‘', "a = '"],
  ['a double quote in the middle', 'ab', 'a“b', 'a"b'],
  ['a German quote', '', '„', '"'],
  ['a French quote with its space', 'a', 'a\u00A0»', 'a"'],
  ['a quote typed over a selection', 'a word z', 'a ” z', 'a " z'],
  ['two hyphens', "it's-", "it's—", "it's--"],
  ['a third hyphen', '--', '-—', '---'],
  ['a quote whose correction has not reached the input', "’ it'", '’ it’s', "’ it's"],
  ['a dash whose correction has not reached the input', 'a--', 'a—b', 'a--b'],
])('restores %s', (_name, previousText, nextText, expected) => {
  expect(revertSmartPunctuation(previousText, nextText)).toBe(expected);
});

test.each([
  ['a quote that the value already has', 'it’', 'it’s'],
  ['a quote before a deleted character', 'it’s', 'it’'],
  ['a dash chosen on the keyboard', 'a', 'a—'],
  ['an IME conversion', 'にほん', '日本'],
])('keeps %s', (_name, previousText, nextText) => {
  expect(revertSmartPunctuation(previousText, nextText)).toBe(nextText);
});

test('a letter that is typed anywhere in any text leaves its punctuation unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '-', '—', '’', '“', '«', '\u00A0', "'") });
  const property = fc.property(text, text, (prefix, suffix) => {
    expect(revertSmartPunctuation(prefix + suffix, `${prefix}a${suffix}`)).toBe(`${prefix}a${suffix}`);
  });

  fc.assert(property, { seed: 1 });
});
