import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import type { TerminalViewHandle } from '../../../services/TerminalView';
import type { ShellSession } from '../../../sessions/shells/ShellSession';
import { CodeBlock } from '../../../ui/CodeBlock';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { createKeyboardInput, type KeyboardInput } from './createKeyboardInput';
import { encodeKey } from './encodeKey';
import { preparePaste } from './preparePaste';

const PREVIEW_LINE_COUNT = 8;
const PREVIEW_LENGTH = 2000;

interface ShellInput {
  keyboard: KeyboardInput;
  /** Asks first when the text would run without the user pressing Enter. */
  insertText(text: string): Promise<void>;
  pasteClipboard(): Promise<void>;
}

function sendInput(shell: ShellSession, view: TerminalViewHandle | null, data: string): void {
  shell.sendInput(data);
  view?.scrollToBottom();
}

export function useShellInput(shell: ShellSession, view: TerminalViewHandle | null): ShellInput {
  const { t } = useTranslation('terminal');
  const { clipboard } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const [keyboard] = useState(() => createKeyboardInput({ isIos: Platform.OS === 'ios' }));

  function confirmRunning(lines: string[]): Promise<boolean> {
    return confirm({
      icon: TriangleAlert,
      tone: 'warning',
      title: t('paste.title', { count: lines.length }),
      message: t('paste.message'),
      content: <CodeBlock code={lines.join('\n').slice(0, PREVIEW_LENGTH)} numberOfLines={PREVIEW_LINE_COUNT} />,
      confirmLabel: t('paste.confirm'),
    });
  }

  async function insertText(text: string): Promise<void> {
    const { data, lines, runsImmediately } = preparePaste(text, shell.output.modes);
    if (!runsImmediately || (await confirmRunning(lines))) sendInput(shell, view, data);
  }

  async function pasteClipboard(): Promise<void> {
    const text = await clipboard.getText();
    if (text === '') toast.showInfo(t('paste.empty'));
    else await insertText(text);
  }

  useLayoutEffect(() =>
    keyboard.setListeners({
      onKeyPresses(keyPresses) {
        sendInput(shell, view, keyPresses.map((keyPress) => encodeKey(keyPress, shell.output.modes)).join(''));
      },
      onPaste: (text) => void insertText(text),
    }),
  );

  return { keyboard, insertText, pasteClipboard };
}
