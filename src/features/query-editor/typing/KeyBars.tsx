import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorCommand, EditorDocument } from '../../../services/CodeEditor';
import { Icon } from '../../../ui/Icon';
import { Key, KeyBar, KeyRow, KeyScroller } from '../../../ui/KeyBar';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import type { EditorTextSupport } from '../EditorFamily';

interface KeyBarsProps {
  support: EditorTextSupport;
  document: EditorDocument;
  onCommand(command: EditorCommand): void;
  onHideKeyboard(): void;
}

/** The completion strip, above the symbol and cursor bar. */
export function KeyBars({ support, document, onCommand, onHideKeyboard }: KeyBarsProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { text, selection } = document;
  const { items, ...range } =
    selection.start === selection.end ? support.getCompletions(text, selection.end) : { ...selection, items: [] };

  return (
    <KeyBar>
      <KeyRow>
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
      </KeyRow>
      <KeyRow>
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
      </KeyRow>
    </KeyBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  completion: { gap: 6, paddingHorizontal: 11 },
  bestCompletion: { backgroundColor: colors.accentSoft },
}));
