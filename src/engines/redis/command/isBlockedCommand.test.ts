import { isBlockedCommand } from './isBlockedCommand';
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
