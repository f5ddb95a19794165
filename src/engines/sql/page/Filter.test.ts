import { parseValueList } from './Filter';

test.each([
  ['1, 2 ,3,', ['1', '2', '3']],
  [`'a, b', "say ""hi""", ''`, ['a, b', 'say "hi"', '']],
  ["o'clock, New York", ["o'clock", 'New York']],
  [' ', []],
])('the list %j has the values %j', (text, expectedValues) => {
  expect(parseValueList(text)).toEqual(expectedValues);
});
