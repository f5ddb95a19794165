import fc from 'fast-check';
import { formatArgument } from '../redisStrings';
import { maskCommandLinePasswords } from './maskCommandLinePasswords';

test.each([
  ['auth secret', 'auth ********'],
  ['AUTH ana "my secret"', 'AUTH ana ********'],
  ['AUTH my"se"cret', 'AUTH ********'],
  ['PING\nAUTH secret', 'PING\nAUTH ********'],
  ['AUTH one\nAUTH two\nPING', 'AUTH ********\nAUTH ********\nPING'],
  ['HELLO 2 AUTH ana secret SETNAME phone', 'HELLO 2 AUTH ana ******** SETNAME phone'],
  ['ACL SETUSER ana on >new "<old one" ~*', 'ACL SETUSER ana on >******** <******** ~*'],
  ['CONFIG SET timeout 5 requirepass secret', 'CONFIG SET timeout 5 requirepass ********'],
  ['CONFIG SET masterauth secret', 'CONFIG SET masterauth ********'],
  ['MIGRATE host 1 k 0 9 AUTH2 ana secret', 'MIGRATE host 1 k 0 9 AUTH2 ana ********'],
  ['CONFIG GET requirepass timeout', 'CONFIG GET requirepass timeout'],
  ['SET auth token', 'SET auth token'],
])('%j is recorded as %j', (text, expected) => {
  expect(maskCommandLinePasswords(text)).toBe(expected);
});

test('any password is masked', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (prefix) => {
    expect(maskCommandLinePasswords(`AUTH ${formatArgument(`${prefix}hunter2`)}`)).not.toContain('hunter2');
  });

  fc.assert(property, { seed: 1 });
});
