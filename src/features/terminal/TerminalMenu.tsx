import Braces from 'lucide-react-native/icons/braces';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import Search from 'lucide-react-native/icons/search';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { MenuSheet } from '../../ui/MenuSheet';
import { useSessions } from '../SessionsContext';
import { useCloseShell } from './useCloseShell';
import { useShellProfile } from './useShellProfile';

export type TerminalPanel = 'menu' | 'switcher' | 'snippets' | 'search' | 'selection';

interface TerminalMenuProps {
  shell: ShellSession;
  onShowPanel(panel: TerminalPanel): void;
  onClose(): void;
}

export function TerminalMenu({ shell, onShowPanel, onClose }: TerminalMenuProps): ReactNode {
  const { t } = useTranslation('terminal');
  const { shells } = useSessions();
  const { name, isReadOnly } = useShellProfile(shell);
  const { status } = useStore(shell.state);
  const closeShell = useCloseShell(shell);
  return (
    <MenuSheet
      title={name}
      items={[
        !isReadOnly && {
          label: t('snippets.title'),
          icon: Braces,
          isDisabled: status !== 'connected',
          onPress: () => onShowPanel('snippets'),
        },
        { label: t('search.action'), icon: Search, onPress: () => onShowPanel('search') },
        { label: t('selection.title'), icon: TextCursor, onPress: () => onShowPanel('selection') },
        { label: t('newShell'), icon: Plus, onPress: () => shells.openShell(shell.profileId) },
        { label: t('close.action'), icon: Power, isDestructive: true, onPress: closeShell },
      ]}
      onClose={onClose}
    />
  );
}
