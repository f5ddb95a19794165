import { preparePaste } from './preparePaste';

test('a bracketed paste has CR line breaks and does not run', () => {
  expect(preparePaste('a\r\nb\n', { hasBracketedPaste: true })).toEqual({
    data: '\x1b[200~a\rb\r\x1b[201~',
    lines: ['a', 'b'],
    runsImmediately: false,
  });
});

test('control characters cannot end a bracketed paste or run a line', () => {
  expect(preparePaste('a\x1b[201~\x0f\tb', { hasBracketedPaste: true }).data).toBe('\x1b[200~a[201~\tb\x1b[201~');
});

test.each([
  ['ls', false],
  ['ls\n', true],
  ['ls\rpwd', true],
])('without bracketed paste, runsImmediately for %j is %s', (text, expected) => {
  expect(preparePaste(text, { hasBracketedPaste: false }).runsImmediately).toBe(expected);
});
