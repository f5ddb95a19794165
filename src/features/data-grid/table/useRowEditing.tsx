import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cell } from '../../../../modules/database-driver/src';
import type { Column, Table } from '../../../engines/sql/catalog/Catalog';
import { isWritableColumn } from '../../../engines/sql/catalog/catalogLookup';
import type { ColumnValue } from '../../../engines/sql/edit/RowEdit';
import { useServices } from '../../../services/ServicesContext';
import type { MenuItem } from '../../../ui/MenuSheet';
import { CellEditorSheet } from '../editors/CellEditorSheet';
import { NewRowSheet } from '../editors/NewRowSheet';
import type { TableRow } from '../edits/applyEdits';
import { getDuplicateValues } from '../edits/getDuplicateValues';
import { useChangeEdits } from '../edits/usePendingEdits';
import { useDatabaseScope } from '../useDatabaseScope';

/** Holds the row's values and not its index, because a refresh can move the row while its editor is open. */
type OpenEditor =
  | { kind: 'cell'; table: Table; column: Column; storedCells: Cell[]; cell: Cell }
  | { kind: 'newRow'; initialValues: ColumnValue[]; editId: string };

interface CellActions {
  onEdit?: () => void;
  onSetNull?: () => void;
  onUndo?: () => void;
}

export interface RowEditing {
  onAddRow?: () => void;
  getCellActions(row: TableRow, columnIndex: number): CellActions;
  listRowItems(row: TableRow): MenuItem[];
  editorSheet: ReactNode;
}

export function useRowEditing(table: Table, isEnabled: boolean): RowEditing {
  const { t } = useTranslation('dataGrid');
  const { values } = useDatabaseScope().dialect;
  const { createUuid } = useServices();
  const changeEdits = useChangeEdits();
  const [editor, setEditor] = useState<OpenEditor | null>(null);
  const closeEditor = (): void => setEditor(null);

  function openRowEditor(initialValues: ColumnValue[], editId = createUuid()): void {
    setEditor({ kind: 'newRow', initialValues, editId });
  }

  function getCellActions(
    { cells, replacedCells, storedCells, status, edit }: TableRow,
    columnIndex: number,
  ): CellActions {
    const column = table.columns[columnIndex];
    if (!isEnabled || !column || !isWritableColumn(column) || status === 'deleted') return {};
    if (!storedCells) return { onEdit: () => openRowEditor(edit?.newValues ?? [], edit?.id) };
    const cell = cells[columnIndex] ?? null;
    const isEdited = edit !== null && replacedCells?.[columnIndex] !== undefined;
    const canSetNull = column.isNullable && cell !== null;
    return {
      onEdit: () => setEditor({ kind: 'cell', table, column, storedCells, cell }),
      onSetNull: canSetNull
        ? () => changeEdits((queue) => queue.setCell(table, storedCells, column.name, null))
        : undefined,
      onUndo: isEdited ? () => changeEdits((queue) => queue.undoCell(edit.id, column.name)) : undefined,
    };
  }

  function listRowItems({ cells, storedCells, status, edit }: TableRow): MenuItem[] {
    if (!isEnabled) return [];
    const items: MenuItem[] = [
      {
        label: t('edits.duplicateRow'),
        icon: CopyPlus,
        onPress: () => openRowEditor(getDuplicateValues(table, cells)),
      },
    ];
    if (status && edit) {
      const label = t(status === 'deleted' ? 'edits.undoDelete' : 'edits.undoInsert');
      items.push({ label, icon: Undo2, onPress: () => changeEdits((queue) => queue.removeEdits([edit])) });
    } else if (storedCells) {
      const onPress = (): void => changeEdits((queue) => queue.deleteRow(table, storedCells));
      items.push({ label: t('edits.deleteRow'), icon: Trash, isDestructive: true, onPress });
    }
    return items;
  }

  function renderEditor(openEditor: OpenEditor): ReactNode {
    if (openEditor.kind === 'newRow') {
      return (
        <NewRowSheet
          values={values}
          table={table}
          initialValues={openEditor.initialValues}
          onSave={(newValues) =>
            changeEdits((queue) => queue.saveNewRow(table, openEditor.editId, newValues), closeEditor)
          }
          onClose={closeEditor}
        />
      );
    }
    const { column, storedCells } = openEditor;
    return (
      <CellEditorSheet
        values={values}
        column={column}
        cell={openEditor.cell}
        onSave={(cell) =>
          changeEdits((queue) => queue.setCell(openEditor.table, storedCells, column.name, cell), closeEditor)
        }
        onClose={closeEditor}
      />
    );
  }

  return {
    onAddRow: isEnabled ? () => openRowEditor([]) : undefined,
    getCellActions,
    listRowItems,
    editorSheet: editor && renderEditor(editor),
  };
}
