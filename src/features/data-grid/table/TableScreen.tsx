import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog, Table } from '../../../engines/sql/catalog/Catalog';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../../workspace/WorkspaceScreenFrame';
import { useRefreshDatabase } from '../catalogQuery';
import { PagedRowsFrame } from './PagedRowsFrame';
import { TableRows } from './TableRows';
import { TableSheets, type TableSheetName } from './TableSheets';
import { useColumnPreference } from './useColumnPreference';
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
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { session, hasSidebar, closeObject } = useWorkspace();
  const refreshDatabase = useRefreshDatabase();
  const tablePage = useTablePage(table, view);
  const editRestriction = findEditRestriction(table, session.isReadOnly);
  const editing = useRowEditing(table, editRestriction === null && !isCommitting);
  const [openSheet, setOpenSheet] = useState<TableSheetName | null>(null);
  const hiddenColumnCount = useColumnPreference(table).hiddenColumnNames.length;

  return (
    <WorkspaceScreenFrame
      title={table.name}
      background={hasSidebar && view.layout === 'grid' ? 'surface' : 'background'}
      offlineDetail={offlineDetail}
      actions={
        <>
          {editing.onAddRow && <IconButton icon={Plus} label={t('edits.addRow')} onPress={editing.onAddRow} />}
          {hasSidebar && (
            <IconButton
              icon={Share}
              label={t('table.export')}
              isDisabled={!tablePage.page}
              onPress={() => setOpenSheet('export')}
            />
          )}
          <IconButton icon={Ellipsis} label={t('shared:more')} onPress={() => setOpenSheet('menu')} />
        </>
      }
      onTitlePress={hasSidebar ? undefined : () => setOpenSheet('tables')}
      onBack={closeObject}
    >
      <PagedRowsFrame
        view={view}
        pagedQuery={tablePage}
        chips={
          hiddenColumnCount > 0 && (
            <Chip
              label={t('table.hiddenColumns', { count: hiddenColumnCount })}
              icon={EyeOff}
              onPress={() => setOpenSheet('columns')}
            />
          )
        }
        editRestriction={editRestriction && t(`editingDisabled.${editRestriction}`)}
        onEditFilter={() => setOpenSheet('filter')}
        onRetry={refreshDatabase}
      >
        <TableRows catalog={catalog} table={table} view={view} tablePage={tablePage} editing={editing} />
      </PagedRowsFrame>
      {footer}

      {editing.editorSheet}
      <TableSheets
        catalog={catalog}
        table={table}
        page={tablePage.page}
        view={view}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
      />
    </WorkspaceScreenFrame>
  );
}
