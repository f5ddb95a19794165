import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../i18n/useErrorText';
import { Banner } from '../../ui/Banner';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useIsSlow } from '../../ui/useIsSlow';
import { useSessionState, useWorkspace } from './WorkspaceContext';

const SLOW_CONNECTION_DURATION_MS = 1500;

export function ConnectionBanner({ offlineDetail }: { offlineDetail?: string }): ReactNode {
  const { t } = useTranslation(['shared', 'errors', 'workspace']);
  const getErrorText = useErrorText();
  const { session } = useWorkspace();
  const { status, error } = useSessionState();
  const navigation = useNavigation();
  const isConnectingSlowly = useIsSlow(status === 'connecting', SLOW_CONNECTION_DURATION_MS);

  if (isConnectingSlowly) {
    const action = { label: t('cancel'), onPress: navigation.goBack };
    return (
      <Banner tone="accent" icon={Plug} title={t('workspace:waitingForServer')} action={action} style={styles.banner} />
    );
  }
  if (status !== 'offline') return null;

  const title = t('errors:connectionLost');
  const cause = error ? getErrorText(error) : title;
  return (
    <Banner
      tone="danger"
      icon={WifiOff}
      title={title}
      message={[cause !== title && cause, offlineDetail].filter(Boolean).join('\n')}
      action={{ label: t('reconnect'), onPress: () => void session.reconnect() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 2, marginBottom: 8 },
});
