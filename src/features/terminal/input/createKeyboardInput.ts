import { createStore } from 'zustand/vanilla';
import type { FieldEdit, KeyPress } from '../../../services/KeyboardCapture';
import type { ReadableStore } from '../../../storage/ReadableStore';
import { FieldTracker } from './FieldTracker';

export type Modifier = 'hasCtrl' | 'hasAlt';

const NO_MODIFIERS: Record<Modifier, boolean> = { hasCtrl: false, hasAlt: false };

interface FieldState {
  text: string;
  /** True from a reset until the next edit. */
  isReset: boolean;
  heldText: string;
}

type KeyPressListener = (keyPresses: KeyPress[]) => void;

export interface KeyboardInput {
  field: ReadableStore<FieldState>;
  /** A latched modifier applies to the next key only. */
  latchedModifiers: ReadableStore<Record<Modifier, boolean>>;
  setListener(listener: KeyPressListener): void;
  toggleModifier(modifier: Modifier): void;
  /** Keeps the controlled input's value equal to its native text. Only `applyEdit` produces key presses. */
  mirrorFieldText(text: string): void;
  applyEdit(edit: FieldEdit): void;
  pressKey(keyPress: KeyPress): void;
}

/** Merges the hidden field, the key bar and hardware keys into one sequence of key presses. */
export function createKeyboardInput(platform: { isIos: boolean }): KeyboardInput {
  const tracker = new FieldTracker(platform);
  const field = createStore<FieldState>(() => ({ text: tracker.initialText, isReset: true, heldText: '' }));
  const latchedModifiers = createStore(() => NO_MODIFIERS);
  let onKeyPresses: KeyPressListener | null = null;
  let lastEditText: string | null = null;

  function applyLatch(keyPress: KeyPress): KeyPress {
    const { hasCtrl, hasAlt } = latchedModifiers.getState();
    latchedModifiers.setState(NO_MODIFIERS, true);
    return { ...keyPress, hasCtrl: keyPress.hasCtrl || hasCtrl, hasAlt: keyPress.hasAlt || hasAlt };
  }

  function resetFieldIfNeeded(): void {
    const resetText = tracker.getResetText();
    if (resetText !== null) field.setState({ text: resetText, isReset: true });
  }

  function emitKeyPresses(keyPresses: KeyPress[]): void {
    if (keyPresses.length > 0) onKeyPresses?.(keyPresses.map(applyLatch));
    field.setState({ heldText: tracker.heldText });
    resetFieldIfNeeded();
  }

  return {
    field,
    latchedModifiers,
    setListener(listener) {
      onKeyPresses = listener;
    },
    toggleModifier: (modifier) => latchedModifiers.setState((state) => ({ [modifier]: !state[modifier] })),
    mirrorFieldText(text) {
      field.setState({ text, isReset: false });
      // The two events of one edit come from different views, in either order.
      if (text === lastEditText) resetFieldIfNeeded();
    },
    applyEdit(edit) {
      lastEditText = edit.text;
      emitKeyPresses(tracker.applyEdit(edit).map((key) => ({ key })));
    },
    pressKey: (keyPress) => emitKeyPresses([...tracker.finishTyping().map((key) => ({ key })), keyPress]),
  };
}
