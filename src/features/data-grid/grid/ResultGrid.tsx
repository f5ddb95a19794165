import { useMemo, type ReactNode } from 'react';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { MenuSheet } from '../../../ui/MenuSheet';
import { RowSheet } from '../row-sheet/RowSheet';
import { DataGrid, type DataGridProps } from './DataGrid';
import type { GridRow } from './GridRow';
import { useCellSelection } from './useCellSelection';
import { useCopyMenuItems } from './useCopyMenuItems';

interface ResultGridProps extends Omit<DataGridProps, 'rows' | 'onCellPress' | 'onCellLongPress'> {
  rows: readonly GridRow['cells'][];
  /** Classifies the columns that have no `category`. */
  dialect?: SqlDialect | null;
}

/** A read-only grid with a row sheet and a copy menu. */
export function ResultGrid({
  columns: resultColumns,
  rows: resultRows,
  dialect,
  ...gridProps
}: ResultGridProps): ReactNode {
  const columns = useMemo(
    () =>
      resultColumns.map((column) => ({
        ...column,
        category: column.category ?? dialect?.getTypeCategory(column.typeName),
      })),
    [dialect, resultColumns],
  );
  const rows = useMemo(() => resultRows.map((cells) => ({ cells })), [resultRows]);
  const { getCopyCellItem, listCopyRowItems } = useCopyMenuItems(columns);
  const sheet = useCellSelection(rows.length);
  const menu = useCellSelection(rows.length);
  const menuRow = rows[menu.position?.rowIndex ?? -1];

  return (
    <>
      <DataGrid
        columns={columns}
        rows={rows}
        onCellPress={sheet.selectCell}
        onCellLongPress={menu.selectCell}
        {...gridProps}
      />
      {sheet.position && (
        <RowSheet
          columns={columns}
          rows={rows}
          position={sheet.position}
          onNavigate={sheet.selectCell}
          onFieldLongPress={menu.selectCell}
          onClose={sheet.clearSelection}
        />
      )}
      {menu.position && menuRow && (
        <MenuSheet
          title={columns[menu.position.columnIndex]?.name ?? ''}
          items={[getCopyCellItem(menuRow, menu.position.columnIndex), ...listCopyRowItems(menuRow)]}
          onClose={menu.clearSelection}
        />
      )}
    </>
  );
}
