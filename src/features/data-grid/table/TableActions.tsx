import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { Page } from '../../../engines/sql/page/fetchPage';
import { useFormatters } from '../../../i18n/useFormatters';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import { PAGE_SIZES } from '../../../storage/createSettingsStore';
import { IconButton } from '../../../ui/IconButton';
import { MenuSheet } from '../../../ui/MenuSheet';
import { PickerSheet } from '../../../ui/PickerSheet';
import { ExportSheet } from '../../export/ExportSheet';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useRefreshDatabase } from '../catalogQuery';
import { useDatabaseScope } from '../useDatabaseScope';
import { getExportSources } from './getExportSources';
import { getNextSort } from './getNextSort';
import type { TableView } from './useTableView';

interface TableActionsProps {
  table: Table;
  page: Page | null;
  view: TableView;
  onAddRow?: () => void;
  onChooseColumns: () => void;
}

/** The header buttons of a table. */
export function TableActions({ table, page, view, onAddRow, onChooseColumns }: TableActionsProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { formatCount } = useFormatters();
  const { hasSidebar, session } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const scope = useDatabaseScope();
  const refreshDatabase = useRefreshDatabase();
  const { settings } = useStores();
  const pageSize = useStore(settings, (state) => state.pageSize);
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | 'pageSize' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const exportAction = {
    label: t('table.export'),
    icon: Share,
    isDisabled: !page,
    onPress: () => setOpenSheet('export'),
  };

  return (
    <>
      {onAddRow && <IconButton icon={Plus} label={t('edits.addRow')} onPress={onAddRow} />}
      {hasSidebar && <IconButton {...exportAction} />}
      <IconButton icon={Ellipsis} label={t('shared:more')} onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={table.name}
        items={[
          { label: t('shared:refresh'), icon: RefreshCw, onPress: refreshDatabase },
          {
            label: t('table.sortBy'),
            icon: ArrowDownUp,
            value: view.sort?.columnName,
            onPress: () => setOpenSheet('sort'),
          },
          { label: t('table.columns'), icon: Columns3, onPress: onChooseColumns },
          {
            label: t('table.pageSize'),
            icon: ListOrdered,
            value: formatCount(pageSize),
            onPress: () => setOpenSheet('pageSize'),
          },
          exportAction,
          !session.isReadOnly &&
            table.kind === 'table' && {
              label: t('table.import'),
              icon: Download,
              onPress: () => navigation.navigate('Import', { tableName: table.name }),
            },
        ]}
        onClose={closeSheet}
      />
      <PickerSheet
        isOpen={openSheet === 'sort'}
        title={t('table.sortBy')}
        options={table.columns.map(({ name }) => ({
          value: name,
          label: name,
          subtitle: view.sort?.columnName === name ? t(`grid.sorted.${view.sort.direction}`) : undefined,
        }))}
        value={view.sort?.columnName}
        isMono
        onSelect={(columnName) => view.setSort(getNextSort(view.sort, columnName))}
        onClose={closeSheet}
      />
      <PickerSheet
        isOpen={openSheet === 'pageSize'}
        title={t('table.pageSize')}
        options={PAGE_SIZES.map((value) => ({ value, label: formatCount(value) }))}
        value={pageSize}
        onSelect={(value) => settings.update({ pageSize: value })}
        onClose={closeSheet}
      />
      {openSheet === 'export' && page && (
        <ExportSheet
          name={table.name}
          dialect={scope.dialect}
          sources={getExportSources(scope, table, view, page)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
