import { parsePattern } from './parsePattern';

test.each([
  ['', null],
  ['cart', '*cart*'],
  ['cart:*', 'cart:*'],
  ['"cart"', 'cart'],
  [String.raw`"\xff*"`, { bytes: '/yo=' }],
])('the pattern of %j is %j', (text, expected) => {
  expect(parsePattern(text)).toEqual(expected);
});
