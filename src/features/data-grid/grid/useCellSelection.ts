import { useCallback, useState } from 'react';
import type { CellListener, CellPosition } from './GridRow';

export interface CellSelection {
  position: CellPosition | null;
  selectCell: CellListener;
  clearSelection: () => void;
}

/** The selection ends when `rowCount` changes, because its index may then refer to another row. */
export function useCellSelection(rowCount: number): CellSelection {
  const [selection, setSelection] = useState<(CellPosition & { rowCount: number }) | null>(null);
  const selectCell = useCallback<CellListener>(
    (rowIndex, columnIndex) => setSelection({ rowIndex, columnIndex, rowCount }),
    [rowCount],
  );
  if (selection && selection.rowCount !== rowCount) setSelection(null);
  return { position: selection, selectCell, clearSelection: () => setSelection(null) };
}
