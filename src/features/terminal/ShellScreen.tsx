import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { TerminalViewHandle } from '../../services/TerminalView';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/useToast';
import { ConnectionFailureActions } from '../workspace/ConnectionFailureActions';
import { SearchBar } from './display/SearchBar';
import { SelectTextSheet } from './display/SelectTextSheet';
import { TerminalSurface } from './display/TerminalSurface';
import { HiddenField, type HiddenFieldHandle } from './input/HiddenField';
import { TerminalKeyBar } from './input/TerminalKeyBar';
import { useShellInput } from './input/useShellInput';
import { ShellBanner } from './ShellBanner';
import { ShellOpening } from './ShellOpening';
import { ShellSwitcher } from './ShellSwitcher';
import { SnippetsSheet } from './snippets/SnippetsSheet';
import { TerminalHeader } from './TerminalHeader';
import { TerminalMenu, type TerminalPanel } from './TerminalMenu';
import { useShellProfile } from './useShellProfile';

/** Stays mounted when `shell` changes, so switching shells does not load another web view. */
export function ShellScreen({ shell }: { shell: ShellSession }): ReactNode {
  const { status, hasConnected } = useStore(shell.state);
  const { isReadOnly } = useShellProfile(shell);
  const { showError } = useToast();
  const [view, setView] = useState<TerminalViewHandle | null>(null);
  const [panel, setPanel] = useState<TerminalPanel | null>(null);
  const fieldRef = useRef<HiddenFieldHandle>(null);
  const input = useShellInput(shell, view);
  // The keyboard stays through a drop, so the layout does not jump on a flaky network.
  const hasKeyboard = hasConnected && status !== 'exited' && !isReadOnly;
  const hasFailedToOpen = !hasConnected && status === 'offline';

  const showKeyboard = (): void => fieldRef.current?.showKeyboard();
  const closePanel = (): void => setPanel(null);
  const pasteClipboard = (): void => void input.pasteClipboard().then(showKeyboard, showError);

  function resumeTyping(): void {
    closePanel();
    showKeyboard();
  }

  function insertSnippet(command: string): void {
    closePanel();
    input.insertText(command).then(showKeyboard, showError);
  }

  function showKeyboardUnlessCovered(): void {
    if (panel === null) showKeyboard();
  }

  const handleShellReady = useEffectEvent(showKeyboardUnlessCovered);
  useEffect(() => handleShellReady(), [shell, hasKeyboard]);

  function renderFooter(): ReactNode {
    if (hasFailedToOpen)
      return <ConnectionFailureActions profileId={shell.profileId} onRetry={() => void shell.connect()} />;
    if (panel === 'search' && view) return <SearchBar view={view} onClose={resumeTyping} />;
    return hasKeyboard && <TerminalKeyBar input={input.keyboard} onShowSnippets={() => setPanel('snippets')} />;
  }

  return (
    <Screen footerBackground={hasFailedToOpen ? 'surface' : 'surfaceRaised'} footer={renderFooter()}>
      <TerminalHeader
        shell={shell}
        onShowSwitcher={() => setPanel('switcher')}
        onPaste={pasteClipboard}
        onShowMenu={() => setPanel('menu')}
      />
      {hasConnected && <ShellBanner shell={shell} />}
      <View style={styles.body}>
        <TerminalSurface
          shell={shell}
          view={view}
          onViewReady={setView}
          onPress={showKeyboardUnlessCovered}
          onLongPress={() => setPanel('selection')}
        />
        {hasKeyboard && <HiddenField ref={fieldRef} input={input.keyboard} onPaste={pasteClipboard} />}
        {!hasConnected && <ShellOpening shell={shell} />}
      </View>

      {panel === 'menu' && <TerminalMenu shell={shell} onShowPanel={setPanel} onClose={closePanel} />}
      {panel === 'switcher' && <ShellSwitcher profileId={shell.profileId} onClose={resumeTyping} />}
      {panel === 'snippets' && <SnippetsSheet onInsert={insertSnippet} onClose={resumeTyping} />}
      {panel === 'selection' && view && <SelectTextSheet view={view} onClose={closePanel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
