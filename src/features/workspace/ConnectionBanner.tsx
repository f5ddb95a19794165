import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../i18n/useErrorText';
import { Banner } from '../../ui/Banner';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useSessionState, useWorkspace } from './WorkspaceContext';

const SLOW_CONNECTION_DELAY_MS = 1500;

function SlowConnectionBanner(): ReactNode {
  const { t } = useTranslation(['workspace', 'shared']);
  const navigation = useNavigation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CONNECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Banner
      tone="accent"
      icon={Plug}
      title={t('waitingForServer')}
      action={{ label: t('shared:cancel'), onPress: navigation.goBack }}
      style={styles.banner}
    />
  );
}

export function ConnectionBanner({ offlineDetail }: { offlineDetail?: string }): ReactNode {
  const { t } = useTranslation(['shared', 'errors']);
  const getErrorText = useErrorText();
  const { session } = useWorkspace();
  const { status, error } = useSessionState();
  if (status === 'connecting') return <SlowConnectionBanner />;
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
