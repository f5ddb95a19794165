import fc from 'fast-check';
import { maskCommandPasswords } from './maskCommandPasswords';

test.each([
  ['{"createUser":"a","pwd":"s\\"e,c","roles":[]}', '{"createUser":"a","pwd":"********","roles":[]}'],
  ['{"updateUser":"a","pwd": "never closed', '{"updateUser":"a","pwd": "********"'],
  ["db.createUser({user: 'a', pwd: 'secret'})", `db.createUser({user: 'a', pwd: "********"})`],
  ["db.auth('a', 'secret')", `db.auth('a', "********")`],
  ['{"saslStart":1,"payload":"AGEAcw=="}', '{"saslStart":1,"payload":"********"}'],
  ['mongodb://a:p@ss@localhost/b', 'mongodb://a:********@localhost/b'],
  ['{"find":"a","projection":{"password":0}}', '{"find":"a","projection":{"password":0}}'],
])('%s is masked as %s', (text, expectedText) => {
  expect(maskCommandPasswords(text)).toBe(expectedText);
});

test('any password is masked', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (prefix) => {
    expect(maskCommandPasswords(JSON.stringify({ createUser: 'ann', pwd: `${prefix}hunter2` }))).not.toContain(
      'hunter2',
    );
  });

  fc.assert(property, { seed: 1 });
});
