import { createLinearScale } from './createLinearScale';

test.each([
  [-10, 200],
  [0, 150],
  [30, 0],
])('the value %d maps to %d on a descending range', (value, expected) => {
  expect(createLinearScale([-10, 30], [200, 0])(value)).toBe(expected);
});

test('a domain of one value maps to the middle of the range', () => {
  expect(createLinearScale([7, 7], [0, 100])(7)).toBe(50);
});
