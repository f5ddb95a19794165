import type { Cell } from '../../../../modules/database-driver/src';

export interface GridRow {
  /** A cell is undefined where a new row takes the column's default, or where a document has no such field. */
  cells: readonly (Cell | undefined)[];
  /** The previous value of each edited cell. The other cells are undefined. */
  replacedCells?: readonly (Cell | undefined)[];
  status?: 'inserted' | 'deleted';
}

export type CellStatus = 'inserted' | 'deleted' | 'edited';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export type CellListener = (rowIndex: number, columnIndex: number) => void;

export const STATUS_TONES = { inserted: 'success', deleted: 'danger', edited: 'warning' } as const;

export function getCellStatus(row: GridRow, columnIndex: number): CellStatus | undefined {
  return row.status ?? (row.replacedCells?.[columnIndex] === undefined ? undefined : 'edited');
}
