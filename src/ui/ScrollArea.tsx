import { createContext, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, type TextInput, View } from 'react-native';
import { READABLE_COLUMN, SCREEN_MARGIN } from './theme/metrics';

/** Leaves room under the focused input for its error text. */
const FOCUS_MARGIN = 32;

type InputRef = RefObject<TextInput | null>;

/** Lets a `TextInput` tell the enclosing `ScrollArea` that it took the focus. */
export const InputFocusContext = createContext<((inputRef: InputRef) => void) | null>(null);

/**
 * The scrolling body of a screen or a sheet: a padded column of readable width. It keeps the focused input in view
 * when the keyboard shrinks it.
 */
export function ScrollArea({
  children,
  contentContainerStyle,
  onLayout,
  ...scrollProps
}: Omit<ScrollViewProps, 'onScroll'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastFocusedInput = useRef<InputRef>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealInput = useCallback((inputRef: InputRef | null) => {
    lastFocusedInput.current = inputRef;
    if (!inputRef?.current?.isFocused() || !contentRef.current || viewport.current.height === 0) return;
    inputRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + FOCUS_MARGIN - viewport.current.height);
      if (requiredOffset > viewport.current.offset) scrollRef.current?.scrollTo({ y: requiredOffset, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealInput(lastFocusedInput.current);
        onLayout?.(event);
      }}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <InputFocusContext value={revealInput}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_COLUMN,
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
});
