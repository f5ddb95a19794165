import { type KeyboardEvent, type ReactElement, type SyntheticEvent, useRef } from 'react';
import type { KeyboardCaptureProps } from '../../src/services/KeyboardCapture';

const CAPTURED_KEY = /^(Escape|Tab|Enter|Insert|Delete|Arrow\w+|Home|End|Page\w+|F\d+)$/;

export function BrowserKeyboardCapture({ children, onFieldEdit, onHardwareKey }: KeyboardCaptureProps): ReactElement {
  const compositionStartRef = useRef(-1);

  function reportEdit({ target }: SyntheticEvent): void {
    const text = (target as HTMLInputElement).value;
    onFieldEdit({ nativeEvent: { text, compositionStart: compositionStartRef.current } });
  }

  function reportKey(event: KeyboardEvent): void {
    const { ctrlKey: hasCtrl, altKey: hasAlt, shiftKey: hasShift } = event;
    const isPaste = event.metaKey && event.key === 'v';
    const isShortcut = (hasCtrl || hasAlt) && event.key.length === 1 && !event.getModifierState('AltGraph');
    if (event.nativeEvent.isComposing || !(isPaste || isShortcut || CAPTURED_KEY.test(event.key))) return;
    event.preventDefault();
    onHardwareKey({ nativeEvent: { key: isPaste ? 'Paste' : event.key, hasCtrl, hasAlt, hasShift } });
  }

  return (
    <div
      style={{ display: 'flex' }}
      onKeyDownCapture={reportKey}
      onChange={reportEdit}
      onCompositionStart={({ target }) => {
        compositionStartRef.current = (target as HTMLInputElement).selectionStart ?? 0;
      }}
      onCompositionEnd={(event) => {
        compositionStartRef.current = -1;
        reportEdit(event);
      }}
    >
      {children}
    </div>
  );
}
