import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { READABLE_COLUMN } from '../../ui/theme/metrics';
import { RefreshFailure } from '../data-grid/RefreshFailure';
import { ConnectionBanner } from '../workspace/ConnectionBanner';
import { useStatusHeaderProps } from '../workspace/useStatusHeaderProps';
import { useSessionState } from '../workspace/WorkspaceContext';
import { ActivityList } from './ActivityList';
import { useActivity } from './activityQueries';
import { ActivitySkeleton } from './ActivitySkeleton';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('activity');
  const [isPaused, setIsPaused] = useState(false);
  const isOffline = useSessionState().status === 'offline';
  const { data: activity, error, refetch } = useActivity(isPaused);
  const headerProps = useStatusHeaderProps({
    title: t('title'),
    actions: activity && (
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        onPress={() => setIsPaused(!isPaused)}
      />
    ),
  });

  function renderContent(): ReactNode {
    if (activity) {
      return <ActivityList activity={activity} isLive={!isPaused && !isOffline && !error} refreshActivity={refetch} />;
    }
    if (isOffline) return <EmptyState icon={WifiOff} tone="neutral" title={t('offline.title')} />;
    return error ? <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} /> : <ActivitySkeleton />;
  }

  return (
    <Screen>
      <Header {...headerProps} />
      <View style={styles.column}>
        <ConnectionBanner offlineDetail={activity && t('offline.detail')} />
        {activity && error && <RefreshFailure error={error} onRetry={refetch} />}
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...READABLE_COLUMN },
});
