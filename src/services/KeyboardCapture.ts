import type { ReactNode } from 'react';

export interface FieldEdit {
  text: string;
  /** The UTF-16 index at which the keyboard's unconfirmed text starts, or -1 without a composition. */
  compositionStart: number;
}

export interface KeyPress {
  /** A character, or a name from the UI Events standard such as `Escape`, `ArrowUp`, `F1` or `Paste`. */
  key: string;
  hasCtrl?: boolean;
  hasAlt?: boolean;
  hasShift?: boolean;
}

/** Wraps one `TextInput` and reports what React Native does not: its composition, and keys that type no text. */
export interface KeyboardCaptureProps {
  children: ReactNode;
  onFieldEdit(event: { nativeEvent: FieldEdit }): void;
  /** The input does not receive a key that is reported here. */
  onHardwareKey(event: { nativeEvent: KeyPress }): void;
}
