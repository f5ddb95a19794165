import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { MenuSheet } from '../../../ui/MenuSheet';
import { isTooLargeToEdit } from '../editors/ValueDraft';
import type { TableRow } from '../edits/applyEdits';
import { createCellCondition } from '../filter/createCellCondition';
import { narrowFilter } from '../filter/narrowFilter';
import { useCopyMenuItems } from '../grid/useCopyMenuItems';
import type { RowEditing } from './useRowEditing';
import type { TableView } from './useTableView';

interface CellMenuProps {
  table: Table;
  /** The menu keeps this row, also when a refresh moves another one to its position. */
  initialRow: TableRow;
  columnIndex: number;
  view: TableView;
  editing: RowEditing;
  onClose: () => void;
}

export function CellMenu({ table, initialRow, columnIndex, view, editing, onClose }: CellMenuProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const [row] = useState(initialRow);
  const { getCopyCellItem, listCopyRowItems } = useCopyMenuItems(table.columns);
  const { onEdit, onSetNull, onUndo } = editing.getCellActions(row, columnIndex);
  const columnName = table.columns[columnIndex]?.name ?? '';
  const storedCell = row.storedCells?.[columnIndex];

  function filterByValue(): void {
    view.setFilter(narrowFilter(view.filter, createCellCondition(columnName, storedCell ?? null)));
  }

  return (
    <MenuSheet
      title={columnName}
      items={[
        onEdit && { label: t('shared:edit'), icon: Pencil, onPress: onEdit },
        onSetNull && { label: t('editor.setNull'), icon: CircleSlash, onPress: onSetNull },
        onUndo && { label: t('edits.undo'), icon: Undo2, onPress: onUndo },
        storedCell !== undefined &&
          !isTooLargeToEdit(storedCell) && { label: t('filter.byValue'), icon: ListFilter, onPress: filterByValue },
        getCopyCellItem(row, columnIndex),
        ...listCopyRowItems(row),
        ...editing.listRowItems(row),
      ]}
      onClose={onClose}
    />
  );
}
