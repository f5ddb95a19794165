import { findLineRange } from './findLineRange';

test.each([
  [6, { start: 0, end: 5 }],
  [7, undefined],
  [8, { start: 8, end: 13 }],
])('the cursor at %i selects its own line', (cursorIndex, expected) => {
  expect(findLineRange('DEL a \n\nGET b', cursorIndex)).toEqual(expected);
});

test('the cursor in the indentation of a line selects that line', () => {
  expect(findLineRange('DEL a\n  GET b', 6)).toEqual({ start: 8, end: 13 });
});

test('the cursor after a quoted line break selects the whole command', () => {
  expect(findLineRange('ECHO "a\nb"', 8)).toEqual({ start: 0, end: 10 });
});
