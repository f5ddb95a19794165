import { getFirstSetKeys } from './getFirstSetKeys';

test.each([
  [320, 'Escape hasCtrl hasAlt Tab ArrowDown ArrowUp'],
  [360, 'Escape hasCtrl Tab ArrowLeft ArrowDown ArrowUp ArrowRight'],
  [402, 'Escape hasCtrl hasAlt Tab ArrowLeft ArrowDown ArrowUp ArrowRight'],
])('a row of %i pt holds %s', (rowWidth, expected) => {
  expect(getFirstSetKeys(rowWidth).join(' ')).toBe(expected);
});
