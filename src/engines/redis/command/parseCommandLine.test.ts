import fc from 'fast-check';
import { redisStringArbitrary } from '../../../../test/setup/redis/redisStringArbitrary';
import { formatArgument } from '../redisStrings';
import { parseCommandLine } from './parseCommandLine';

test.each([
  ['\n GET \t key \n', ['GET', 'key']],
  ['SET "" \'\'', ['SET', '', '']],
  [String.raw`ECHO "say \"hi\"\x21\n"`, ['ECHO', 'say "hi"!\n']],
  [String.raw`ECHO "\xff\x00"`, ['ECHO', { bytes: '/wA=' }]],
  [String.raw`ECHO "\xc3\xa9"`, ['ECHO', 'é']],
  [String.raw`ECHO "\q\xZ"`, ['ECHO', 'qxZ']],
  [String.raw`ECHO 'it\'s \n'`, ['ECHO', String.raw`it's \n`]],
  [String.raw`ECHO a\n"b c"`, ['ECHO', String.raw`a\nb c`]],
  ['EVAL "local a\nreturn 1" 0', ['EVAL', 'local a\nreturn 1', '0']],
])('%j is split as redis-cli splits it', (text, expected) => {
  expect(parseCommandLine(text)).toEqual(expected);
});

test.each([
  ['GET "key', 'redisQuotesInvalid'],
  ['GET "key\\', 'redisQuotesInvalid'],
  ["GET 'key\\'", 'redisQuotesInvalid'],
  ['SET key {"a":1}', 'redisQuotesInvalid'],
  [' ', 'redisOneLineExpected'],
  ['DEL a\nGET b', 'redisOneLineExpected'],
])('%j is refused with %s', (text, code) => {
  expect(() => parseCommandLine(text)).toThrow(expect.objectContaining({ code }));
});

test('any arguments survive formatting and parsing', () => {
  const property = fc.property(fc.array(redisStringArbitrary, { minLength: 1 }), (command) => {
    expect(parseCommandLine(command.map(formatArgument).join(' '))).toEqual(command);
  });

  fc.assert(property, { seed: 8, numRuns: 1000 });
});
