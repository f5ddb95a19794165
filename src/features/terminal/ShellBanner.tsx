import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { hasErrorCode } from '../../errors/hasErrorCode';
import { useErrorText } from '../../i18n/useErrorText';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { Banner } from '../../ui/Banner';
import { useSessions } from '../SessionsContext';
import { useShellProfile } from './useShellProfile';

/** Says why a shell that has connected takes no input, and offers the next step. */
export function ShellBanner({ shell }: { shell: ShellSession }): ReactNode {
  const { t } = useTranslation(['terminal', 'shared', 'errors']);
  const { shells } = useSessions();
  const getErrorText = useErrorText();
  const { status, error, exit } = useStore(shell.state);
  const { isReadOnly, usesTmux } = useShellProfile(shell);

  function getOfflineMessage(): string {
    if (!hasErrorCode(error, 'connectionLost', 'connectionCancelled')) return getErrorText(error);
    return t(usesTmux ? 'banner.tmuxKept' : 'banner.outputKept');
  }

  function getExitMessage(): string | undefined {
    if (exit?.signal) return t('banner.exitSignal', { signal: exit.signal });
    return exit?.exitStatus ? t('banner.exitStatus', { status: exit.exitStatus }) : undefined;
  }

  function getBanner(): ComponentProps<typeof Banner> | null {
    switch (status) {
      case 'offline': {
        const action = { label: t('shared:reconnect'), onPress: () => void shell.connect() };
        return {
          tone: 'danger',
          icon: WifiOff,
          title: t('errors:connectionLost'),
          message: getOfflineMessage(),
          action,
        };
      }
      case 'reconnecting':
        return { tone: 'warning', icon: RefreshCw, title: t('shared:status.reconnecting') };
      case 'exited': {
        const action = { label: t('newShell'), onPress: () => shells.replaceShell(shell) };
        return { tone: 'accent', icon: Power, title: t('banner.exited'), message: getExitMessage(), action };
      }
      default:
        return isReadOnly
          ? { tone: 'neutral', icon: Lock, title: t('shared:readOnly'), message: t('banner.readOnly') }
          : null;
    }
  }

  const banner = getBanner();
  return banner && <Banner {...banner} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 10, marginTop: 2, marginBottom: 4 },
});
