import { FlashList } from '@shopify/flash-list';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardItem } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { SkeletonList } from '../../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { RefreshFailure } from '../../data-grid/RefreshFailure';
import type { IdentifiedPage, Scan } from './useScan';

interface ScanListProps<Page extends IdentifiedPage> {
  scan: Scan<Page>;
  errorTitle: string;
  header: ReactElement;
  /** Is shown only when a complete scan found nothing. */
  emptyState: ReactNode;
  renderRow: (item: Page['items'][number]) => ReactElement;
  onEndReached?: () => void;
}

/** The items of a scan, or its loading, error, stopped or empty state. */
export function ScanList<Page extends IdentifiedPage>(props: ScanListProps<Page>): ReactNode {
  const { scan, errorTitle, header, emptyState, renderRow, onEndReached } = props;
  const { t } = useTranslation('redis');
  const { items, error } = scan;

  if (items.length === 0) {
    if (scan.isScanning) return <SkeletonList style={[styles.skeleton, styles.content]} />;
    if (error) return <ErrorState title={errorTitle} error={error} onRetry={scan.refreshItems} />;
    if (scan.isComplete) return emptyState;
    return <EmptyState icon={CirclePause} title={t('scan.stoppedTitle')} message={t('scan.stoppedMessage')} />;
  }

  return (
    <>
      {error && <RefreshFailure error={error} onRetry={scan.refreshItems} />}
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={scan.isRefreshing}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        onRefresh={scan.refreshItems}
        onEndReached={onEndReached}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
