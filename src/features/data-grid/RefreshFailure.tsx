import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useSessionState } from '../workspace/WorkspaceContext';

/** Says that the content on screen is out of date. While the session is offline, its own banner says so. */
export function RefreshFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  if (useSessionState().status !== 'connected') return null;
  return (
    <ErrorBanner
      title={t('refreshFailed')}
      error={error}
      action={{ label: t('shared:retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
