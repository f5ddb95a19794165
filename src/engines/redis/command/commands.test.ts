import fc from 'fast-check';
import { formatArgument } from '../redisStrings';
import { getCommandLineCompletions } from './getCommandLineCompletions';
import { isBlockedCommand } from './isBlockedCommand';
import { isReadOnlyCommandLine } from './isReadOnlyCommand';
import { maskCommandLinePasswords } from './maskCommandLinePasswords';
import { parseCommandLine } from './parseCommandLine';

test.each([
  ['subscribe news', true],
  ['MONITOR', true],
  ['WAIT 1 0', true],
  ['client reply off', true],
  [String.raw`"\x42LPOP" q 0`, true],
  ['XREAD COUNT 1 block 0 STREAMS s $', true],
  [String.raw`XREAD "BLOCK\x00\xff" 0 STREAMS s $`, true],
  ['XREADGROUP GROUP STREAMS c BLOCK 0 STREAMS s >', true],
  ['XREADGROUP GROUP BLOCK BLOCK STREAMS s >', false],
  ['XREAD STREAMS BLOCK 0', false],
  ['GET BLPOP', false],
  ['CLIENT LIST', false],
])('isBlockedCommand of %s is %s', (text, expected) => {
  expect(isBlockedCommand(parseCommandLine(text))).toBe(expected);
});

test.each([
  ['get key', true],
  ['config get maxmemory', true],
  ['CONFIG SET maxmemory 1', false],
  ['EVAL "return 1" 0', false],
  ['FCALL f 0', false],
  ['PUBLISH news hello', false],
  ['CLIENT KILL ID 1', false],
  ['UNKNOWN.COMMAND', false],
  ['GET a\nDEL a', false],
])('isReadOnlyCommandLine of %j is %s', (text, expected) => {
  expect(isReadOnlyCommandLine(text)).toBe(expected);
});

test.each([
  ['auth secret', 'auth ********'],
  ['AUTH ana "my secret"', 'AUTH ana ********'],
  ['AUTH my"se"cret', 'AUTH ********'],
  ['PING\nAUTH secret', 'PING\nAUTH ********'],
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

test.each([
  ['hge', ['HGETALL ', 'HGET ']],
  ['PING\nhge', ['HGETALL ', 'HGET ']],
  ['GET t', ['"team name" ']],
  ['SET k v ke', ['KEEPTTL ']],
  ['config g', ['GET ']],
  ['GET "t', []],
])('%j completes to %j', (text, expected) => {
  const { items } = getCommandLineCompletions(text, text.length, ['team name', 'user:1']);

  expect(items.map(({ insertText }) => insertText)).toEqual(expected);
});

test('any password is masked', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (prefix) => {
    expect(maskCommandLinePasswords(`AUTH ${formatArgument(`${prefix}hunter2`)}`)).not.toContain('hunter2');
  });

  fc.assert(property, { seed: 1 });
});
