import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Braces from 'lucide-react-native/icons/braces';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { dismissKeyboard } from '../../../ui/dismissKeyboard';
import { KeyBar, KeyRow, KeyScroller } from '../../../ui/KeyBar';
import type { KeyboardInput } from './createKeyboardInput';
import { getFirstSetKeys, MAIN_KEYS } from './getFirstSetKeys';
import { TerminalKey } from './TerminalKey';

const LEGENDS = {
  Escape: 'esc',
  hasCtrl: 'ctrl',
  hasAlt: 'alt',
  Tab: 'tab',
  ArrowLeft,
  ArrowDown,
  ArrowUp,
  ArrowRight,
  Home: 'home',
  End: 'end',
  PageUp: 'pgup',
  PageDown: 'pgdn',
  Delete: 'del',
};
const NAVIGATION_KEYS = ['Home', 'End', 'PageUp', 'PageDown', 'Delete'] as const;
const FUNCTION_KEYS = Array.from({ length: 12 }, (_, index) => `F${index + 1}`);
const SYMBOLS = Array.from('|/-~:$*><&;_\\`\'"=!#^%{}[]()');

/** From this window width the second set fits beside the first, which saves rows in landscape. */
const SINGLE_ROW_MIN_WIDTH = 660;

interface TerminalKeyBarProps {
  input: KeyboardInput;
  onShowSnippets(): void;
}

export function TerminalKeyBar({ input, onShowSnippets }: TerminalKeyBarProps): ReactNode {
  const { t } = useTranslation('terminal');
  const { width } = useWindowDimensions();
  const latchedModifiers = useStore(input.latchedModifiers);
  const [isExpanded, setIsExpanded] = useState(false);
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
  const firstSetKeys = getFirstSetKeys(width);
  const overflowKeys = MAIN_KEYS.filter((key) => !firstSetKeys.includes(key));

  function renderNamedKey(key: keyof typeof LEGENDS, style: StyleProp<ViewStyle>): ReactNode {
    const behavior =
      key === 'hasCtrl' || key === 'hasAlt'
        ? { isActive: latchedModifiers[key], onPress: () => input.toggleModifier(key) }
        : { shouldRepeat: key !== 'Escape' && key !== 'Tab', onPress: () => input.pressKey({ key }) };
    return <TerminalKey key={key} label={t(`keys.${key}`)} legend={LEGENDS[key]} style={style} {...behavior} />;
  }

  function renderLiteralKey(key: string): ReactNode {
    return <TerminalKey key={key} label={key} legend={key} onPress={() => input.pressKey({ key })} />;
  }

  const firstSet = firstSetKeys.map((key) => renderNamedKey(key, isSingleRow ? styles.fixedKey : styles.stretchedKey));
  const moreKey = (
    <TerminalKey
      label={t('keys.more')}
      legend={Ellipsis}
      isActive={isExpanded}
      style={!isSingleRow && styles.stretchedKey}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  const symbols = <KeyScroller label={t('keys.symbols')}>{SYMBOLS.map(renderLiteralKey)}</KeyScroller>;
  const navigationKeys = (
    <KeyScroller key="navigation" label={t('keys.navigation')}>
      {[...overflowKeys, ...NAVIGATION_KEYS].map((key) => renderNamedKey(key, styles.fixedKey))}
      {FUNCTION_KEYS.map(renderLiteralKey)}
    </KeyScroller>
  );
  const snippetsKey = <TerminalKey label={t('snippets.title')} legend={Braces} onPress={onShowSnippets} />;
  const hideKey = <TerminalKey label={t('keys.hideKeyboard')} legend={KeyboardOff} onPress={dismissKeyboard} />;

  if (isSingleRow) {
    return (
      <KeyBar>
        <KeyRow>
          {firstSet}
          {isExpanded ? navigationKeys : symbols}
          {moreKey}
          {snippetsKey}
          {hideKey}
        </KeyRow>
      </KeyBar>
    );
  }
  return (
    <KeyBar>
      {isExpanded && (
        <>
          <KeyRow>
            {navigationKeys}
            {hideKey}
          </KeyRow>
          <KeyRow>
            {symbols}
            {snippetsKey}
          </KeyRow>
        </>
      )}
      <KeyRow>
        {firstSet}
        {moreKey}
      </KeyRow>
    </KeyBar>
  );
}

const styles = StyleSheet.create({
  stretchedKey: { flex: 1, minWidth: 0 },
  fixedKey: { width: 46 },
});
