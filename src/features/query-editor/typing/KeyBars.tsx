import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EditorCommand, EditorDocument } from '../../../services/CodeEditor';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { getHitSlop, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { Touchable, type TouchableProps } from '../../../ui/Touchable';
import type { EditorTextSupport } from '../EditorFamily';

const KEY_HEIGHT = 38;
const KEY_GAP = 6;

interface KeyBarsProps {
  support: EditorTextSupport;
  document: EditorDocument;
  onCommand(command: EditorCommand): void;
  onHideKeyboard(): void;
}

function Key({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable hitSlop={getHitSlop(KEY_HEIGHT)} style={[styles.key, style]} {...touchableProps} />;
}

function KeyScroller({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.keys}
    >
      {children}
    </ScrollView>
  );
}

/** The completion strip, above the symbol and cursor bar. */
export function KeyBars({ support, document, onCommand, onHideKeyboard }: KeyBarsProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { text, selection } = document;
  const { items, ...range } =
    selection.start === selection.end ? support.getCompletions(text, selection.end) : { ...selection, items: [] };

  return (
    <View style={styles.bars}>
      <View style={styles.bar}>
        {/* The key scrolls the strip back to its best item after each cursor move. */}
        <KeyScroller key={selection.end} label={t('typing.completions')}>
          {items.map(({ label, detail, insertText, cursorIndex }, index) => (
            <Key
              key={insertText}
              label={label}
              accessibilityHint={detail}
              style={[styles.completion, index === 0 && styles.bestCompletion]}
              onPress={() => onCommand({ type: 'insert', text: insertText, range, cursorIndex })}
            >
              <Text variant="mono" color={index === 0 ? 'accent' : 'text'} maxFontScale={BAR_MAX_FONT_SCALE}>
                {label}
              </Text>
              {detail ? (
                <Text variant="monoSmall" color="textMuted" maxFontScale={BAR_MAX_FONT_SCALE}>
                  {detail}
                </Text>
              ) : null}
            </Key>
          ))}
        </KeyScroller>
        <Key label={t('typing.hideKeyboard')} onPress={onHideKeyboard}>
          <Icon icon={ChevronDown} size={18} color="text" />
        </Key>
      </View>
      <View style={styles.bar}>
        <KeyScroller label={t('typing.symbols')}>
          {support.symbols.map((symbol) => (
            <Key key={symbol} label={symbol} onPress={() => onCommand({ type: 'insert', text: symbol })}>
              <Text variant="code" maxFontScale={BAR_MAX_FONT_SCALE}>
                {symbol}
              </Text>
            </Key>
          ))}
        </KeyScroller>
        <Key label={t('typing.cursorLeft')} onPress={() => onCommand({ type: 'moveLeft' })}>
          <Icon icon={ArrowLeft} size={17} color="text" />
        </Key>
        <Key label={t('typing.cursorRight')} onPress={() => onCommand({ type: 'moveRight' })}>
          <Icon icon={ArrowRight} size={17} color="text" />
        </Key>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bars: {
    paddingVertical: KEY_GAP / 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP, paddingRight: KEY_GAP },
  keys: { alignItems: 'center', gap: KEY_GAP, minHeight: TOUCH_TARGET_SIZE, paddingLeft: KEY_GAP },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 39,
    height: KEY_HEIGHT,
    borderRadius: 8,
    backgroundColor: colors.fill,
  },
  completion: { gap: 6, paddingHorizontal: 11 },
  bestCompletion: { backgroundColor: colors.accentSoft },
}));
