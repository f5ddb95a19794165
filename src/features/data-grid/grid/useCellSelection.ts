import { useCallback, useState } from 'react';
import type { CellListener, CellPosition } from './GridRow';

interface CellSelection {
  position: CellPosition | null;
  selectCell: CellListener;
  clearSelection: () => void;
}

export function useCellSelection(): CellSelection {
  const [position, setPosition] = useState<CellPosition | null>(null);
  const selectCell = useCallback<CellListener>((rowIndex, columnIndex) => setPosition({ rowIndex, columnIndex }), []);
  return { position, selectCell, clearSelection: () => setPosition(null) };
}
