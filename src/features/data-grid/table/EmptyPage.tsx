import CircleStop from 'lucide-react-native/icons/circle-stop';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import type { IconComponent } from '../../../ui/Icon';
import { useSessionState } from '../../workspace/WorkspaceContext';
import type { PagedQuery } from './usePagedQuery';
import type { TableView } from './useTableView';

interface EmptyPageProps<Cursor> {
  /** The name of the table or the collection. */
  name: string;
  icon: IconComponent;
  /** Selects the wording: rows or documents. */
  namespace: 'dataGrid' | 'mongodb';
  view: TableView<Cursor>;
  pagedQuery: PagedQuery<unknown, Cursor>;
  onRetry: () => void;
  /** Present while a filter applies. */
  onClearFilter?: () => void;
  onAddRow?: () => void;
}

/** Says why a page shows no rows, and offers the next step. */
export function EmptyPage<Cursor>(props: EmptyPageProps<Cursor>): ReactNode {
  const { name, icon, namespace, view, pagedQuery, onRetry, onClearFilter, onAddRow } = props;
  const { page, error } = pagedQuery;
  const { t } = useTranslation([namespace, 'shared']);
  const { status } = useSessionState();

  if (!page && status !== 'connected') {
    return (
      <EmptyState icon={WifiOff} tone="neutral" title={t('table.offlineTitle')} message={t('table.offlineMessage')} />
    );
  }
  if (!page && error) return <ErrorState title={t('table.loadFailed')} error={error} onRetry={onRetry} />;
  if (!page) {
    return (
      <EmptyState
        icon={CircleStop}
        title={t('table.stoppedTitle')}
        action={{ label: t('shared:retry'), onPress: onRetry }}
      />
    );
  }
  if (view.cursors.length > 0) {
    return (
      <EmptyState
        icon={icon}
        title={t('table.emptyPageTitle')}
        message={t('table.emptyPageMessage')}
        action={{ label: t('table.firstPage'), onPress: () => view.setCursors([]) }}
      />
    );
  }
  if (onClearFilter) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('table.noMatchesTitle')}
        message={t('table.noMatchesMessage', { name })}
        action={{ label: t('table.clearFilter'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={t('table.emptyTitle')}
      message={t('table.emptyMessage', { name })}
      action={onAddRow && { label: t('table.addFirstRow'), onPress: onAddRow }}
    />
  );
}
