import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput as NativeTextInput, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import type { KeyPress } from '../../../services/KeyboardCapture';
import { useServices } from '../../../services/ServicesContext';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { createStyles } from '../../../ui/theme/createStyles';
import type { KeyboardInput } from './createKeyboardInput';

export interface HiddenFieldHandle {
  showKeyboard(): void;
}

interface HiddenFieldProps {
  ref: Ref<HiddenFieldHandle>;
  input: KeyboardInput;
  onPaste(): void;
}

function isPasteShortcut({ key, hasCtrl, hasShift }: KeyPress): boolean {
  return key === 'Paste' || Boolean(hasCtrl && hasShift && key.toLowerCase() === 'v');
}

/** The invisible input that the keyboard types into. It shows only an input method's unconfirmed text. */
export function HiddenField({ ref, input, onPaste }: HiddenFieldProps): ReactNode {
  const { t } = useTranslation('terminal');
  const { KeyboardCapture } = useServices();
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const { text, isCaretPinned, heldText } = useStore(input.field);

  useImperativeHandle(ref, () => ({
    showKeyboard() {
      // Android's Back hides the keyboard and leaves the focus, and React Native ignores `focus` on a focused input.
      if (Platform.OS === 'android' && !Keyboard.isVisible()) inputRef.current?.blur();
      inputRef.current?.focus();
    },
  }));

  return (
    <View style={styles.anchor}>
      <KeyboardCapture
        onFieldEdit={({ nativeEvent }) => input.applyEdit(nativeEvent)}
        onHardwareKey={({ nativeEvent }) => (isPasteShortcut(nativeEvent) ? onPaste() : input.pressKey(nativeEvent))}
      >
        <TextInput
          ref={inputRef}
          label={t('input')}
          value={text}
          selection={isCaretPinned ? { start: text.length, end: text.length } : undefined}
          caretHidden
          contextMenuHidden
          importantForAutofill="no"
          submitBehavior="submit"
          style={styles.field}
          onChangeText={input.mirrorFieldText}
          onSelectionChange={({ nativeEvent }) => input.checkCaret(nativeEvent.selection.start)}
          onSubmitEditing={() => input.pressKey({ key: 'Enter' })}
        />
      </KeyboardCapture>
      {heldText !== '' && (
        <View style={styles.composition}>
          <Text color="accent" numberOfLines={1} ellipsizeMode="head" style={styles.compositionText}>
            {heldText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  anchor: { position: 'absolute', left: 8, right: 8, bottom: 28, flexDirection: 'row', pointerEvents: 'box-none' },
  field: { width: 1, height: 1, opacity: 0 },
  composition: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: colors.accentSoft,
  },
  compositionText: { textDecorationLine: 'underline' },
}));
