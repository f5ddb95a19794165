import { registerCleanup } from '../../../../test/setup/registerCleanup';
import { createKeyboardInput } from './createKeyboardInput';
import { encodeKey } from './encodeKey';

function setUpKeyboard({ isIos = false } = {}) {
  const input = createKeyboardInput({ isIos });
  const padding = input.field.getState().text;
  let sentText = '';
  const onPaste = jest.fn();
  input.setListeners({
    onPaste,
    onKeyPresses(keyPresses) {
      for (const keyPress of keyPresses) sentText += encodeKey(keyPress, { hasApplicationCursorKeys: false });
    },
  });

  /** Each text follows the initial padding, and a `[` in it marks the start of the composition. */
  function applyEdits(...texts: string[]): void {
    for (const text of texts) {
      input.applyEdit({ text: padding + text.replace('[', ''), compositionStart: (padding + text).indexOf('[') });
    }
  }

  return { input, padding, applyEdits, onPaste, getSentText: () => sentText };
}

test.each([
  ['a composed word is sent letter by letter', ['[l', '[ls'], 'ls'],
  ['a composed Cyrillic word is sent letter by letter', ['[д', '[да'], 'да'],
  ['confirming a word does not repeat it', ['[l', '[ls', 'ls', 'ls '], 'ls '],
  ['a suggestion replaces only what differs', ['[grap', 'grep '], 'grap\x7f\x7fep '],
  ['unconfirmed kana and candidates are held', ['[ぱそこん', '[PC'], ''],
  ['a cancelled composition sends nothing', ['[に', ''], ''],
  ['Hangul is sent a syllable at a time', ['[ㅎ', '[한', '한[ㄱ'], '한'],
  ['a reopened word is not taken back', ['日本', '[日本', '日本'], '日本'],
  ['deleting an emoji is one Backspace', ['😀', ''], '😀\x7f'],
  ['a committed line break is Enter', ['w', 'w\n'], 'w\r'],
  ['two spaces stay two spaces', ['a ', 'a. '], 'a  '],
])('on Android, %s', (_name, texts, expected) => {
  const { applyEdits, getSentText } = setUpKeyboard();
  applyEdits(...texts);
  expect(getSentText()).toBe(expected);
});

test.each([
  ['pinyin is held until a candidate is confirmed', ['[n', '[ni', '你'], '你'],
  ['smart quotes are sent straight', ['it’', 'it’s “'], 'it\'s "'],
  ['a smart dash is sent as two hyphens', ['-', '—', '--a'], '--a'],
])('on iOS, %s', (_name, texts, expected) => {
  const { applyEdits, getSentText } = setUpKeyboard({ isIos: true });
  applyEdits(...texts);
  expect(getSentText()).toBe(expected);
});

test('Backspace is sent when nothing has been typed', () => {
  const { input, padding, getSentText } = setUpKeyboard();
  input.applyEdit({ text: padding.slice(1), compositionStart: -1 });
  expect(getSentText()).toBe('\x7f');
});

test.each(['before', 'after'])('Backspace outlasts the padding when onChangeText comes %s the edit', (order) => {
  const { input, getSentText } = setUpKeyboard();
  for (let index = 0; index < 40; index++) {
    const text = input.field.getState().text.slice(1);
    if (order === 'before') input.mirrorFieldText(text);
    input.applyEdit({ text, compositionStart: -1 });
    if (order === 'after') input.mirrorFieldText(text);
  }
  expect(getSentText()).toBe('\x7f'.repeat(40));
});

test('a held Backspace that deletes by words sends one Backspace each time', () => {
  const { input, applyEdits, getSentText } = setUpKeyboard({ isIos: true });
  applyEdits('ls');
  input.pressKey({ key: 'Tab' });
  for (let index = 0; index < 4; index++) input.applyEdit({ text: '', compositionStart: -1 });
  expect(getSentText()).toBe('ls\t\x7f\x7f\x7f\x7f');
});

test("lines from the keyboard's clipboard are a paste, not key presses", () => {
  const { applyEdits, getSentText, onPaste } = setUpKeyboard();
  applyEdits('sudo ', 'sudo sync\nreboot\n');
  expect(getSentText()).toBe('sudo ');
  expect(onPaste.mock.calls).toEqual([['sync\nreboot\n']]);
});

test.each([
  { caret: 'moved into the sent text', edit: 'ls', offset: 1, expected: true },
  { caret: 'reported before its edit', edit: 'ls', offset: 2, expected: false },
  { caret: 'moved within unconfirmed kana', edit: '[にほ', offset: 1, expected: false },
])('a caret $caret is forced to the end: $expected', ({ edit, offset, expected }) => {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
  const { input, padding, applyEdits } = setUpKeyboard();
  input.checkCaret(padding.length + offset);
  input.mirrorFieldText(padding + edit.replace('[', ''));
  applyEdits(edit);
  jest.runAllTimers();
  expect(input.field.getState().isCaretPinned).toBe(expected);
});

test('Enter removes the typed line from the field', () => {
  const { input, padding, applyEdits } = setUpKeyboard();
  input.mirrorFieldText(`${padding}secret`);
  applyEdits('secret');
  input.pressKey({ key: 'Enter' });
  expect(input.field.getState().text.trim()).toBe('');
});

test('the same line can be typed again after a reset', () => {
  const { input, applyEdits, getSentText } = setUpKeyboard();
  applyEdits('w');
  input.pressKey({ key: 'Enter' });
  input.applyEdit({ text: `${input.field.getState().text}w`, compositionStart: -1 });
  expect(getSentText()).toBe('w\rw');
});

test('a key press that overtakes the reset does not repeat the line', () => {
  const { input, applyEdits, getSentText } = setUpKeyboard();
  applyEdits('ls');
  input.pressKey({ key: 'Enter' });
  applyEdits('lsw');
  expect(getSentText()).toBe('ls\rw');
});

test('a key sends the held text first', () => {
  const { input, applyEdits, getSentText } = setUpKeyboard();
  applyEdits('[한');
  input.pressKey({ key: 'Tab' });
  expect(getSentText()).toBe('한\t');
});

test('confirming text that a key has already sent sends nothing', () => {
  const { input, applyEdits, getSentText } = setUpKeyboard();
  applyEdits('[한');
  input.pressKey({ key: 'Tab' });
  applyEdits('한');
  expect(getSentText()).toBe('한\t');
});

test('a latched modifier applies to one key', () => {
  const { input, applyEdits, getSentText } = setUpKeyboard();
  input.toggleModifier('hasCtrl');
  applyEdits('[b', '[bd');
  expect(getSentText()).toBe('\x02d');
});
