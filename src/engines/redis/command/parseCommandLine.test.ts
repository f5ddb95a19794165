import fc from 'fast-check';
import { createRedisString, formatArgument, formatName, parseName } from '../redisStrings';
import { highlightCommandLine } from './highlightCommandLine';
import { parseCommandLine } from './parseCommandLine';
import { findLineRange } from './splitCommandLines';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 1000 };

const syntaxText = fc.string({ unit: fc.constantFrom(...'"\'\\ \n\r\t\0xfn0é😀\u00a0\ufeff') });
const redisString = fc.oneof(syntaxText, fc.string({ unit: 'binary' }), fc.uint8Array().map(createRedisString));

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
  const property = fc.property(fc.array(redisString, { minLength: 1 }), (command) => {
    expect(parseCommandLine(command.map(formatArgument).join(' '))).toEqual(command);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any name survives formatting and parsing', () => {
  const property = fc.property(redisString, (name) => {
    expect(parseName(formatName(name))).toEqual(name);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('highlighting keeps any text', () => {
  const property = fc.property(syntaxText, (text) => {
    const spanTexts = highlightCommandLine(text).map((span) => span.text);
    expect(spanTexts.join('')).toBe(text);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['team name', 'team name'],
  ['', '""'],
  ['key ', '"key "'],
  ['a\u200bb', String.raw`"a\xe2\x80\x8bb"`],
])('the name %j is shown as %s', (name, expected) => {
  expect(formatName(name)).toBe(expected);
});

test.each([
  [6, { start: 0, end: 5 }],
  [7, undefined],
  [8, { start: 8, end: 13 }],
])('the cursor at %i selects its own line', (cursorIndex, expected) => {
  expect(findLineRange('DEL a \n\nGET b', cursorIndex)).toEqual(expected);
});
