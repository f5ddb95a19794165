import type { KeyPress } from '../../../services/KeyboardCapture';
import { encodeKey } from './encodeKey';

test.each<[KeyPress, string]>([
  [{ key: 'é' }, 'é'],
  [{ key: 'Enter' }, '\r'],
  [{ key: 'Backspace' }, '\x7f'],
  [{ key: 'Backspace', hasAlt: true }, '\x1b\x7f'],
  [{ key: 'Tab', hasShift: true }, '\x1b[Z'],
  [{ key: 'c', hasCtrl: true }, '\x03'],
  [{ key: 'C', hasCtrl: true }, '\x03'],
  [{ key: '[', hasCtrl: true }, '\x1b'],
  [{ key: ' ', hasCtrl: true }, '\x00'],
  [{ key: 'x', hasCtrl: true, hasAlt: true }, '\x1b\x18'],
  [{ key: 'ArrowLeft', hasCtrl: true }, '\x1b[1;5D'],
  [{ key: 'Home' }, '\x1b[H'],
  [{ key: 'PageDown' }, '\x1b[6~'],
  [{ key: 'F1' }, '\x1bOP'],
  [{ key: 'F12', hasShift: true }, '\x1b[24;2~'],
])('%j is sent as %j', (keyPress, expected) => {
  expect(encodeKey(keyPress, { hasApplicationCursorKeys: false })).toBe(expected);
});

test.each<[KeyPress, string]>([
  [{ key: 'End' }, '\x1bOF'],
  [{ key: 'ArrowUp', hasAlt: true }, '\x1b[1;3A'],
])('with application cursor keys, %j is sent as %j', (keyPress, expected) => {
  expect(encodeKey(keyPress, { hasApplicationCursorKeys: true })).toBe(expected);
});
