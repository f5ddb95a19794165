import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog, Table } from '../../../engines/sql/catalog/Catalog';
import type { Page } from '../../../engines/sql/page/fetchPage';
import { useFormatters } from '../../../i18n/useFormatters';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import { MenuSheet } from '../../../ui/MenuSheet';
import { ExportSheet } from '../../export/ExportSheet';
import { TablePicker } from '../../structure/TablePicker';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useRefreshDatabase } from '../catalogQuery';
import { useDatabaseScope } from '../useDatabaseScope';
import { ColumnsSheet } from './ColumnsSheet';
import { getExportSources } from './getExportSources';
import { PageSizeSheet } from './PageSizeSheet';
import { SortSheet } from './SortSheet';
import { TableFilterSheet } from './TableFilterSheet';
import type { TableView } from './useTableView';

export type TableSheetName = 'menu' | 'tables' | 'filter' | 'sort' | 'columns' | 'pageSize' | 'export';

interface TableSheetsProps {
  catalog: Catalog;
  table: Table;
  page: Page | null;
  view: TableView;
  openSheet: TableSheetName | null;
  onOpenSheet: (sheetName: TableSheetName | null) => void;
}

/** The sheets that concern a whole table. At most one is open. */
export function TableSheets({ catalog, table, page, view, openSheet, onOpenSheet }: TableSheetsProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { formatCount } = useFormatters();
  const { session } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const scope = useDatabaseScope();
  const refreshDatabase = useRefreshDatabase();
  const { pageSize } = view;
  const closeSheet = (): void => onOpenSheet(null);

  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={table.name}
        items={[
          { label: t('shared:refresh'), icon: RefreshCw, onPress: refreshDatabase },
          {
            label: t('table.sortBy'),
            icon: ArrowDownUp,
            value: view.sort?.columnName,
            onPress: () => onOpenSheet('sort'),
          },
          { label: t('table.columns'), icon: Columns3, onPress: () => onOpenSheet('columns') },
          {
            label: t('table.pageSize'),
            icon: ListOrdered,
            value: formatCount(pageSize),
            onPress: () => onOpenSheet('pageSize'),
          },
          { label: t('table.export'), icon: Share, isDisabled: !page, onPress: () => onOpenSheet('export') },
          !session.isReadOnly &&
            table.kind === 'table' && {
              label: t('table.import'),
              icon: Download,
              onPress: () => navigation.navigate('Import', { tableName: table.name }),
            },
        ]}
        onClose={closeSheet}
      />
      {openSheet === 'sort' && (
        <SortSheet columns={table.columns} sort={view.sort} onSortChange={view.setSort} onClose={closeSheet} />
      )}
      {openSheet === 'pageSize' && <PageSizeSheet title={t('table.pageSize')} onClose={closeSheet} />}
      {openSheet === 'export' && page && (
        <ExportSheet
          name={table.name}
          dialect={scope.dialect}
          sources={getExportSources(scope, table, view, page)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && (
        <TableFilterSheet table={table} filter={view.filter} onApply={view.setFilter} onClose={closeSheet} />
      )}
      {openSheet === 'columns' && <ColumnsSheet table={table} onClose={closeSheet} />}
      {openSheet === 'tables' && (
        <TablePicker title={t('objects.switchTitle')} tables={catalog.tables} onClose={closeSheet} />
      )}
    </>
  );
}
