import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog, Table } from '../../../engines/sql/catalog/Catalog';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SEPARATOR_INSET } from '../../../ui/Separator';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { TableRow } from '../edits/applyEdits';
import { useCopyMenuItems } from '../grid/useCopyMenuItems';
import type { FieldActions } from '../row-sheet/FieldRow';
import { RowSheet } from '../row-sheet/RowSheet';
import { findReferencedRow, listReferencingRows, type RowLink } from './foreignKeyLinks';
import { ReferencingRows } from './ReferencingRows';
import type { RowEditing } from './useRowEditing';

interface TableRowSheetProps extends ComponentProps<typeof RowSheet> {
  catalog: Catalog;
  table: Table;
  row: TableRow;
  editing: RowEditing;
}

/** A row sheet with editing and with links along the foreign keys. */
export function TableRowSheet({ catalog, table, row, editing, ...sheetProps }: TableRowSheetProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { openObject } = useWorkspace();
  const { listCopyRowItems } = useCopyMenuItems(table.columns);
  const referencingRows = row.storedCells ? listReferencingRows(catalog, table, row.storedCells) : [];
  const openLink = (link: RowLink): void => openObject(link.table, link.filter);

  function getFieldActions(columnIndex: number): FieldActions {
    const { onEdit, onUndo } = editing.getCellActions(row, columnIndex);
    const link = findReferencedRow(catalog, table, row.cells, table.columns[columnIndex]?.name ?? '');
    return { onEdit, onUndo, link: link ? { tableName: link.table.name, onPress: () => openLink(link) } : undefined };
  }

  const statusBanners = {
    inserted: <Banner tone="success" icon={Plus} title={t('edits.willBeInserted')} />,
    deleted: <Banner tone="danger" icon={Trash} title={t('edits.willBeDeleted')} />,
  };

  return (
    <RowSheet header={row.status && statusBanners[row.status]} getFieldActions={getFieldActions} {...sheetProps}>
      {referencingRows.length > 0 && <ReferencingRows catalog={catalog} links={referencingRows} onOpen={openLink} />}
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {[...listCopyRowItems(row), ...editing.listRowItems(row)].map(({ label, icon, isDestructive, onPress }) => {
          const color = isDestructive ? 'danger' : 'accent';
          return (
            <ListRow key={label} title={label} titleColor={color} icon={icon} iconColor={color} onPress={onPress} />
          );
        })}
      </Card>
    </RowSheet>
  );
}
