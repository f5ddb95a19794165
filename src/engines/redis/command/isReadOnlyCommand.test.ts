import { isReadOnlyCommandLine } from './isReadOnlyCommand';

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
