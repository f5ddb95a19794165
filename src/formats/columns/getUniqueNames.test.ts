import { getUniqueNames } from './getUniqueNames';

test('a repeated name gets the next number that no other name has', () => {
  expect(getUniqueNames(['a', 'a', 'a_2', 'a', 'a_2'])).toEqual(['a', 'a_3', 'a_2', 'a_4', 'a_2_2']);
});
