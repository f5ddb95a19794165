import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findTable } from '../../engines/sql/catalog/catalogLookup';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonList } from '../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { NoObjectSelected } from '../workspace/NoObjectSelected';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../workspace/WorkspaceScreenFrame';
import { useCatalog } from './catalogQuery';
import { PendingEditsBar } from './commit/PendingEditsBar';
import { useCommit } from './commit/useCommit';
import { ObjectList } from './ObjectList';
import { TableScreen } from './table/TableScreen';
import { useTableView } from './table/useTableView';

/** A selected table that is not in the catalog, or whose schema has not loaded yet. */
function UnavailableTable({ name }: { name: string }): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { closeObject } = useWorkspace();
  const { error, isFetching, refetch } = useCatalog();
  if (isFetching) return <SkeletonList style={styles.skeleton} />;
  if (error) return <ErrorState title={t('objects.loadFailed')} error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon={SearchX}
      title={t('objects.missingTitle')}
      message={t('objects.missingMessage', { name })}
      action={{ label: t('shared:close'), onPress: closeObject }}
    />
  );
}

export function DataTab(): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { hasSidebar, objectName, objectVisitId, closeObject } = useWorkspace();
  const { data: catalog } = useCatalog();
  const view = useTableView();
  const commit = useCommit();
  const table = catalog && objectName !== null ? findTable(catalog, objectName) : undefined;
  const offlineDetail = commit.changeCount > 0 ? t('edits.changesKept', { count: commit.changeCount }) : undefined;
  const footer = <PendingEditsBar commit={commit} />;

  if (objectName === null) {
    return (
      <WorkspaceScreenFrame offlineDetail={offlineDetail}>
        {hasSidebar ? <NoObjectSelected /> : <ObjectList />}
        {footer}
      </WorkspaceScreenFrame>
    );
  }
  if (!catalog || !table) {
    return (
      <WorkspaceScreenFrame title={objectName} offlineDetail={offlineDetail} onBack={closeObject}>
        <UnavailableTable name={objectName} />
        {footer}
      </WorkspaceScreenFrame>
    );
  }
  return (
    <TableScreen
      key={objectVisitId}
      catalog={catalog}
      table={table}
      view={view}
      isCommitting={commit.isCommitting}
      offlineDetail={offlineDetail}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
});
