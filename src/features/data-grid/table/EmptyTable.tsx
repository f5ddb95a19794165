import CircleStop from 'lucide-react-native/icons/circle-stop';
import SearchX from 'lucide-react-native/icons/search-x';
import Table2 from 'lucide-react-native/icons/table-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { EMPTY_FILTER } from '../../../engines/sql/page/Filter';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { useSessionState } from '../../workspace/WorkspaceContext';
import { useRefreshDatabase } from '../catalogQuery';
import type { TablePage } from './useTablePage';
import type { TableView } from './useTableView';

interface EmptyTableProps {
  table: Table;
  view: TableView;
  tablePage: TablePage;
  onAddRow?: () => void;
}

/** Says why a table shows no rows, and offers the next step. */
export function EmptyTable({
  table: { name },
  view,
  tablePage: { page, error },
  onAddRow,
}: EmptyTableProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { status } = useSessionState();
  const refreshDatabase = useRefreshDatabase();

  if (!page && status !== 'connected') {
    return (
      <EmptyState icon={WifiOff} tone="neutral" title={t('table.offlineTitle')} message={t('table.offlineMessage')} />
    );
  }
  if (!page && error) return <ErrorState title={t('table.loadFailed')} error={error} onRetry={refreshDatabase} />;
  if (!page) {
    return (
      <EmptyState
        icon={CircleStop}
        title={t('table.stoppedTitle')}
        action={{ label: t('shared:retry'), onPress: refreshDatabase }}
      />
    );
  }
  if (view.cursors.length > 0) {
    return (
      <EmptyState
        icon={Table2}
        title={t('table.emptyPageTitle')}
        message={t('table.emptyPageMessage')}
        action={{ label: t('table.firstPage'), onPress: () => view.setCursors([]) }}
      />
    );
  }
  if (view.filter.conditions.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('table.noMatchesTitle')}
        message={t('table.noMatchesMessage', { name })}
        action={{ label: t('table.clearFilter'), onPress: () => view.setFilter(EMPTY_FILTER) }}
      />
    );
  }
  return (
    <EmptyState
      icon={Table2}
      title={t('table.emptyTitle')}
      message={t('table.emptyMessage', { name })}
      action={onAddRow && { label: t('table.addFirstRow'), onPress: onAddRow }}
    />
  );
}
