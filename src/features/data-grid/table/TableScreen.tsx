import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Catalog, Table } from '../../../engines/sql/catalog/Catalog';
import { Chip } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { PickerSheet } from '../../../ui/PickerSheet';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../../workspace/WorkspaceScreenFrame';
import { useRefreshDatabase } from '../catalogQuery';
import { FilterBar } from '../filter/FilterBar';
import { getTableIcon } from '../ObjectRow';
import { Pager } from '../Pager';
import { RefreshFailure } from '../RefreshFailure';
import { ColumnsSheet } from './ColumnsSheet';
import { TableActions } from './TableActions';
import { TableFilterSheet } from './TableFilterSheet';
import { TableRows } from './TableRows';
import { useRowEditing } from './useRowEditing';
import { useTablePage } from './useTablePage';
import type { TableView } from './useTableView';

function findEditRestriction(table: Table, isReadOnly: boolean): 'readOnlyProfile' | 'view' | 'noPrimaryKey' | null {
  if (isReadOnly) return 'readOnlyProfile';
  if (table.kind !== 'table') return 'view';
  return table.primaryKey.length === 0 ? 'noPrimaryKey' : null;
}

interface TableScreenProps {
  catalog: Catalog;
  table: Table;
  view: TableView;
  /** Editing pauses during a commit, which removes the edits that it wrote. */
  isCommitting: boolean;
  offlineDetail: string | undefined;
  footer: ReactNode;
}

export function TableScreen({
  catalog,
  table,
  view,
  isCommitting,
  offlineDetail,
  footer,
}: TableScreenProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { session, hasSidebar, openObject, closeObject } = useWorkspace();
  const refreshDatabase = useRefreshDatabase();
  const tablePage = useTablePage(table, view);
  const editRestriction = findEditRestriction(table, session.isReadOnly);
  const editing = useRowEditing(table, editRestriction === null && !isCommitting);
  const [openSheet, setOpenSheet] = useState<'tables' | 'filter' | 'columns' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openColumnsSheet = (): void => setOpenSheet('columns');
  const hiddenColumnCount = view.hiddenColumnNames.length;

  return (
    <WorkspaceScreenFrame
      title={table.name}
      background={hasSidebar && view.layout === 'grid' ? 'surface' : 'background'}
      offlineDetail={offlineDetail}
      actions={
        <TableActions
          table={table}
          page={tablePage.page}
          view={view}
          onAddRow={editing.onAddRow}
          onChooseColumns={openColumnsSheet}
        />
      }
      onTitlePress={hasSidebar ? undefined : () => setOpenSheet('tables')}
      onBack={closeObject}
    >
      <FilterBar
        filter={view.filter}
        layout={view.layout}
        onEditFilter={() => setOpenSheet('filter')}
        onFilterChange={view.setFilter}
        onLayoutChange={view.setLayout}
      >
        {hiddenColumnCount > 0 && (
          <Chip
            label={t('table.hiddenColumns', { count: hiddenColumnCount })}
            icon={EyeOff}
            onPress={openColumnsSheet}
          />
        )}
      </FilterBar>
      {editRestriction && (
        <View style={styles.restriction}>
          <Icon icon={Lock} size={13} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.restrictionText}>
            {t(`editingDisabled.${editRestriction}`)}
          </Text>
        </View>
      )}
      {tablePage.page && tablePage.error && <RefreshFailure error={tablePage.error} onRetry={refreshDatabase} />}
      <TableRows catalog={catalog} table={table} view={view} tablePage={tablePage} editing={editing} />
      <Pager {...tablePage.pagerProps} />
      {footer}

      {editing.editorSheet}
      {openSheet === 'filter' && (
        <TableFilterSheet table={table} filter={view.filter} onApply={view.setFilter} onClose={closeSheet} />
      )}
      {openSheet === 'columns' && <ColumnsSheet table={table} view={view} onClose={closeSheet} />}
      {openSheet === 'tables' && (
        <PickerSheet
          title={t('objects.switchTitle')}
          options={catalog.tables.map((option) => ({ value: option, label: option.name, ...getTableIcon(option) }))}
          value={table}
          onSelect={openObject}
          onClose={closeSheet}
        />
      )}
    </WorkspaceScreenFrame>
  );
}

const styles = StyleSheet.create({
  restriction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN + 4,
    paddingBottom: 8,
  },
  restrictionText: { flexShrink: 1 },
});
