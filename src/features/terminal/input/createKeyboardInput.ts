import { createStore } from 'zustand/vanilla';
import type { FieldEdit, KeyPress } from '../../../services/KeyboardCapture';
import type { ReadableStore } from '../../../storage/ReadableStore';
import { FieldTracker } from './FieldTracker';

export type Modifier = 'hasCtrl' | 'hasAlt';

const NO_MODIFIERS: Record<Modifier, boolean> = { hasCtrl: false, hasAlt: false };
const CONTROL_CHARACTER = /[\x00-\x1f\x7f-\x9f]/;
/** The caret event of an edit can arrive before its text. */
const CARET_CHECK_DELAY_MS = 100;

interface FieldState {
  text: string;
  /** True while the caret is forced to the end of `text`, which lasts until the next edit. */
  isCaretPinned: boolean;
  heldText: string;
}

interface KeyboardListeners {
  onKeyPresses(keyPresses: KeyPress[]): void;
  /** The keyboard has inserted text with a line break or another control character, as Gboard's clipboard can. */
  onPaste(text: string): void;
}

export interface KeyboardInput {
  field: ReadableStore<FieldState>;
  /** A latched modifier applies to the next key only. */
  latchedModifiers: ReadableStore<Record<Modifier, boolean>>;
  setListeners(listeners: KeyboardListeners): void;
  toggleModifier(modifier: Modifier): void;
  /** Keeps the controlled input's value equal to its native text. Only `applyEdit` produces key presses. */
  mirrorFieldText(text: string): void;
  applyEdit(edit: FieldEdit): void;
  /** Undoes a caret move, such as a swipe on the space bar. An edit within the text would send its rest again. */
  checkCaret(caretIndex: number): void;
  pressKey(keyPress: KeyPress): void;
}

/** Merges the hidden field, the key bar and hardware keys into one sequence of key presses. */
export function createKeyboardInput(platform: { isIos: boolean }): KeyboardInput {
  const tracker = new FieldTracker(platform);
  const field = createStore<FieldState>(() => ({ text: tracker.initialText, isCaretPinned: true, heldText: '' }));
  const latchedModifiers = createStore(() => NO_MODIFIERS);
  let listeners: KeyboardListeners | null = null;
  let caretTimer: ReturnType<typeof setTimeout> | undefined;
  let lastEditText: string | null = null;

  function applyLatch(keyPress: KeyPress): KeyPress {
    const { hasCtrl, hasAlt } = latchedModifiers.getState();
    latchedModifiers.setState(NO_MODIFIERS, true);
    return { ...keyPress, hasCtrl: keyPress.hasCtrl || hasCtrl, hasAlt: keyPress.hasAlt || hasAlt };
  }

  function resetFieldIfNeeded(): void {
    const resetText = tracker.getResetText();
    if (resetText !== null) field.setState({ text: resetText, isCaretPinned: true });
  }

  function emitKeyPresses(keyPresses: KeyPress[]): void {
    if (keyPresses.length > 0) listeners?.onKeyPresses(keyPresses.map(applyLatch));
    field.setState({ heldText: tracker.heldText });
    resetFieldIfNeeded();
  }

  function pressKeys(keyPresses: KeyPress[]): void {
    emitKeyPresses([...tracker.finishTyping().map((key) => ({ key })), ...keyPresses]);
  }

  return {
    field,
    latchedModifiers,
    setListeners(nextListeners) {
      listeners = nextListeners;
    },
    toggleModifier: (modifier) => latchedModifiers.setState((state) => ({ [modifier]: !state[modifier] })),
    mirrorFieldText(text) {
      field.setState({ text, isCaretPinned: false });
      // The two events of one edit come from different views, in either order.
      if (text === lastEditText) resetFieldIfNeeded();
    },
    applyEdit(edit) {
      lastEditText = edit.text;
      const keys = tracker.applyEdit(edit);
      const insertedText = keys.filter((key) => key !== 'Backspace').join('');
      if (insertedText.length > 1 && CONTROL_CHARACTER.test(insertedText)) {
        pressKeys(keys.filter((key) => key === 'Backspace').map((key) => ({ key })));
        listeners?.onPaste(insertedText);
      } else {
        emitKeyPresses(keys.map((key) => ({ key: key === '\n' ? 'Enter' : key })));
      }
    },
    checkCaret(caretIndex) {
      clearTimeout(caretTimer);
      caretTimer = setTimeout(() => {
        const { text, heldText } = field.getState();
        if (caretIndex < text.length && heldText === '') field.setState({ isCaretPinned: true });
      }, CARET_CHECK_DELAY_MS);
    },
    pressKey: (keyPress) => pressKeys([keyPress]),
  };
}
