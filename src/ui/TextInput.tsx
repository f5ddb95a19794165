import { type ReactNode, type Ref, startTransition, use, useImperativeHandle, useOptimistic, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';
import { InputFocusContext } from './ScrollArea';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { getFontStyle, type TextVariant } from './theme/typography';
import { useSmartPunctuationFilter } from './useSmartPunctuationFilter';

const TECHNICAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies NativeTextInputProps;

export interface TextInputProps extends Omit<NativeTextInputProps, 'onKeyPress'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
  color?: ColorName;
  /** Leaves the keyboard's corrections on, for natural language. */
  isProse?: boolean;
  ref?: Ref<NativeTextInput | null>;
}

/** An input without a frame that holds exactly what the user typed. */
export function TextInput({
  label,
  value,
  onChangeText,
  onFocus,
  variant = 'body',
  color = 'text',
  isProse = false,
  style,
  ref,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, fontScale, isDark } = useTheme();
  const reportFocus = use(InputFocusContext);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(ref, () => inputRef.current, []);

  const shouldRevertPunctuation = Platform.OS === 'ios' && !isProse && !inputProps.secureTextEntry;
  // iOS draws a single line off center when it has a line height.
  const { lineHeight, ...fontStyle } = getFontStyle(variant, fontScale);
  // A sheet receives `value` one commit after its owner sets it. Rendering the old value in between would reset the
  // native text, and with it the cursor and an IME composition.
  const [displayedValue, setOptimisticValue] = useOptimistic(value);
  const { handleKeyPress, filterText } = useSmartPunctuationFilter(displayedValue);

  function handleChangeText(nativeText: string): void {
    const text = filterText(nativeText);
    startTransition(() => setOptimisticValue(text));
    onChangeText(text);
  }

  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      value={displayedValue}
      allowFontScaling={false}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      style={[
        styles.input,
        fontStyle,
        { color: colors[color] },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      onChangeText={handleChangeText}
      onKeyPress={shouldRevertPunctuation ? handleKeyPress : undefined}
      onFocus={(event) => {
        reportFocus?.(inputRef);
        onFocus?.(event);
      }}
      {...(isProse ? null : TECHNICAL_INPUT_PROPS)}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
