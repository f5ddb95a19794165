import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorState } from '../../../ui/ErrorState';
import { SkeletonList } from '../../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { RefreshFailure } from '../../data-grid/RefreshFailure';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders what a query read from a key, or its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation('redis');
  if (query.isPending) return <SkeletonList rowCount={5} style={styles.skeleton} />;
  if (query.isLoadingError)
    return <ErrorState title={t('key.loadFailed')} error={query.error} onRetry={query.refetch} />;
  return (
    <>
      {query.error && <RefreshFailure error={query.error} onRetry={query.refetch} />}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
});
