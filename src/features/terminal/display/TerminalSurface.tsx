import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { TerminalSize } from '../../../../modules/database-driver/src';
import { useServices } from '../../../services/ServicesContext';
import type { TerminalViewHandle, ViewPoint } from '../../../services/TerminalView';
import type { ShellSession } from '../../../sessions/shells/ShellSession';
import { CodeBlock } from '../../../ui/CodeBlock';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useTerminalAppearance } from './useTerminalAppearance';
import { useTerminalGesture } from './useTerminalGesture';

/** The keyboard's animation passes through many sizes, and a full-screen program would redraw for each. */
const RESIZE_DELAY_MS = 60;

interface TerminalSurfaceProps {
  shell: ShellSession;
  view: TerminalViewHandle | null;
  onViewReady(view: TerminalViewHandle): void;
  /** A tap that is not on a link. */
  onPress(): void;
  onLongPress(): void;
}

/** Shows `shell` in the terminal view, sizes its PTY and handles touches. */
export function TerminalSurface({ shell, view, onViewReady, onPress, onLongPress }: TerminalSurfaceProps): ReactNode {
  const { t } = useTranslation('terminal');
  const { TerminalView, openUrl, playHaptic } = useServices();
  const appearance = useTerminalAppearance();
  const confirm = useConfirm();
  const { showError } = useToast();
  const [size, setSize] = useState<TerminalSize | null>(null);

  useEffect(() => (view ? shell.output.attachDisplay(view) : undefined), [shell, view]);
  useEffect(() => {
    if (!size) return;
    const timer = setTimeout(() => shell.resize(size), RESIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shell, size]);

  async function handleTap(point: ViewPoint): Promise<void> {
    const url = await view?.tapPoint(point);
    if (!url) return onPress();
    const isConfirmed = await confirm({
      icon: ExternalLink,
      title: t('link.title'),
      message: t('link.message'),
      content: <CodeBlock code={url} />,
      confirmLabel: t('link.confirm'),
    });
    if (isConfirmed) await openUrl(url);
  }

  const gesture = useTerminalGesture({
    onTap: (point) => void handleTap(point).catch(showError),
    onLongPress() {
      playHaptic('longPress');
      onLongPress();
    },
    onScroll: (motion) => view?.scrollBy(motion),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={t('title')}
        accessibilityActions={[{ name: 'activate' }, { name: 'longpress', label: t('selection.title') }]}
        collapsable={false}
        testID="terminal-surface"
        style={styles.surface}
        // A browser follows a tap with a click, which would dismiss the sheet that the tap has opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'activate' ? onPress() : onLongPress())}
      >
        <View style={styles.view}>
          <TerminalView
            appearance={appearance}
            onReady={onViewReady}
            onMeasure={setSize}
            onInput={(text) => shell.sendInput(text)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, marginLeft: 10, marginRight: 2, marginVertical: 4 },
  view: { flex: 1, pointerEvents: 'none' },
});
