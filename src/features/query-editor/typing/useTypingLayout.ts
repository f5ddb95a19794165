import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useState } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { CodeEditorHandle } from '../../../services/CodeEditor';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';

/** With a hardware keyboard, iOS still reports its shortcut bar as a keyboard. */
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 120;
/** The height above the keyboard that each part needs, so that it leaves a few lines to the editor. */
const MIN_HEIGHTS = { keyBars: 190, tabBar: 260, results: 560 };

interface TypingLayout {
  hasKeyBars: boolean;
  hasTabBar: boolean;
  hasRoomForResults: boolean;
  isResultExpanded: boolean;
  toggleResultExpansion(): void;
  handleLayout(event: LayoutChangeEvent): void;
  startTyping(): void;
  stopTyping(): void;
  makeRoomForResult(): void;
}

/** Decides which parts of the editor screen are shown. Not all of them fit above a keyboard. */
export function useTypingLayout(editorRef: RefObject<CodeEditorHandle | null>): TypingLayout {
  const [isTyping, setIsTyping] = useState(false);
  const [resultSize, setResultSize] = useState<'automatic' | 'expanded' | 'collapsed'>('collapsed');
  const [height, setHeight] = useState(Infinity);
  const hasKeyboard = useKeyboardState((state) => state.isVisible && state.height >= MIN_SOFTWARE_KEYBOARD_HEIGHT);
  // A short window has no room for a result under the editor.
  const isShortWindow = useIsShortWindow();
  const isResultExpanded = resultSize === 'automatic' ? isShortWindow : resultSize === 'expanded';
  const availableHeight = isTyping && hasKeyboard ? height : Infinity;

  const stopTyping = useCallback(() => {
    editorRef.current?.executeCommand({ type: 'blur' });
    setIsTyping(false);
  }, [editorRef]);

  useFocusEffect(useCallback(() => stopTyping, [stopTyping]));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => subscription.remove();
  }, []);

  return {
    hasKeyBars: isTyping && availableHeight >= MIN_HEIGHTS.keyBars,
    hasTabBar: availableHeight >= MIN_HEIGHTS.tabBar,
    hasRoomForResults: availableHeight >= MIN_HEIGHTS.results,
    handleLayout: (event) => setHeight(event.nativeEvent.layout.height),
    isResultExpanded,
    toggleResultExpansion() {
      stopTyping();
      setResultSize(isResultExpanded ? 'collapsed' : 'expanded');
    },
    startTyping() {
      setIsTyping(true);
      setResultSize('collapsed');
    },
    stopTyping,
    makeRoomForResult() {
      stopTyping();
      setResultSize('automatic');
    },
  };
}
