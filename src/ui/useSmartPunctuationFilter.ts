import { useLayoutEffect, useRef } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { revertSmartPunctuation } from './revertSmartPunctuation';

interface SmartPunctuationFilter {
  handleKeyPress: (event: TextInputKeyPressEvent) => void;
  /** Call it once for each change of the native text. */
  filterText: (nativeText: string) => string;
}

/**
 * Undoes iOS Smart Punctuation, because React Native exposes neither `smartQuotesType` nor `smartDashesType`. The
 * `ascii-capable` keyboard turns both off, but it also removes every non-Latin keyboard.
 */
export function useSmartPunctuationFilter(value: string): SmartPunctuationFilter {
  const latestText = useRef(value);
  const isKeyPressPending = useRef(false);

  useLayoutEffect(() => {
    latestText.current = value;
  }, [value]);

  return {
    handleKeyPress({ nativeEvent }) {
      // A paste reports no key. Dictation, an IME and a keyboard's clipboard report their whole text as the key.
      isKeyPressPending.current = nativeEvent.key.trim().length <= 1;
    },
    filterText(nativeText) {
      const text = isKeyPressPending.current ? revertSmartPunctuation(latestText.current, nativeText) : nativeText;
      isKeyPressPending.current = false;
      latestText.current = text;
      return text;
    },
  };
}
