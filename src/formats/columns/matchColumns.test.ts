import { matchColumns } from './matchColumns';

test('case, spaces and punctuation are ignored', () => {
  expect(matchColumns([' E-Mail ', 'Signed up (on)', 'Source'], ['signed_up_on', 'email'])).toEqual([
    'email',
    'signed_up_on',
    null,
  ]);
});

test('an exact match wins over an earlier similar name', () => {
  expect(matchColumns(['Name', 'name'], ['name'])).toEqual([null, 'name']);
});

test('a name that resembles two table columns is left to the user', () => {
  expect(matchColumns(['User ID'], ['user_id', 'userid'])).toEqual([null]);
});

test('names in other scripts are compared by their letters', () => {
  expect(matchColumns(['名前', 'ГОРОД'], ['город', '住所', '名前'])).toEqual(['名前', 'город']);
});

test('a date column matches without its final "at" or "on"', () => {
  expect(matchColumns(['Signed up', 'Form'], ['signed_up_on', 'format'])).toEqual(['signed_up_on', null]);
});
