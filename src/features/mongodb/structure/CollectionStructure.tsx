import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import { useFormatters } from '../../../i18n/useFormatters';
import { ErrorState } from '../../../ui/ErrorState';
import { ListRow } from '../../../ui/ListRow';
import { type ListSection, SectionedList } from '../../../ui/SectionedList';
import { SkeletonList } from '../../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { RefreshFailure } from '../../data-grid/RefreshFailure';
import { RetryRow } from '../../structure/RetryRow';
import { getFieldSampleQuery, getIndexesQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';
import { CollectionIndexRow } from './CollectionIndexRow';
import { FieldSummaryRow } from './FieldSummaryRow';

export function CollectionStructure({ collection }: { collection: Collection }): ReactNode {
  const { t } = useTranslation(['mongodb', 'structure']);
  const { formatCount } = useFormatters();
  const scope = useMongodbScope();
  const { refreshDatabase, pullProps } = useRefresh();
  // The tab stays mounted behind the others, where sampling would only delay their requests.
  const enabled = useIsFocused();
  const indexesQuery = useQuery({ ...getIndexesQuery(scope, collection), enabled });
  const { data: sample, error, isPending } = useQuery({ ...getFieldSampleQuery(scope, collection), enabled });

  if (isPending) return <SkeletonList style={styles.skeleton} />;
  if (!sample) return <ErrorState title={t('structure.loadFailed')} error={error} onRetry={refreshDatabase} />;

  function renderIndexRows(): ReactElement[] {
    if (!indexesQuery.isLoadingError) {
      return (indexesQuery.data ?? []).map((index) => <CollectionIndexRow key={index.name} index={index} />);
    }
    return [<RetryRow key="error" error={indexesQuery.error} onRetry={indexesQuery.refetch} />];
  }

  const fieldRows = sample.fields.map((field) => (
    <FieldSummaryRow key={field.path} field={field} sampleSize={sample.documentCount} />
  ));
  const sections: ListSection[] = [
    {
      label: t('structure:indexes'),
      detail: indexesQuery.data && formatCount(indexesQuery.data.length),
      rows: renderIndexRows(),
    },
    {
      label: t('structure.fields'),
      detail: t('structure.sampleSize', { count: sample.documentCount }),
      rows:
        fieldRows.length > 0
          ? fieldRows
          : [<ListRow key="empty" title={t('structure.noFields')} titleColor="textMuted" />],
    },
  ];
  return (
    <>
      {error && <RefreshFailure error={error} onRetry={refreshDatabase} />}
      <SectionedList sections={sections} {...pullProps} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
});
