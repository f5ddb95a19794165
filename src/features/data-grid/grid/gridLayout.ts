import type { Cell } from '../../../../modules/database-driver/src';
import { getCellText, isBytesCell } from '../../../encoding/cells';
import { countCharacterCells } from '../../../encoding/countCharacterCells';
import type { GridColumn } from './GridColumn';
import type { GridRow } from './GridRow';

export const CELL_PADDING = 10;
export const MIN_COLUMN_WIDTH = 56;

const MAX_FITTED_CHARACTER_COUNT = 36;
const NULL_CHARACTER_COUNT = 6;
const DEFAULT_CHARACTER_COUNT = 8;
const SAMPLE_ROW_COUNT = 100;
/** Advance widths in points at font scale 1. The one of a name is an average, because its font is proportional. */
const CHARACTER_WIDTHS = { cell: 7.8, name: 7.6, type: 6.6 };
const HEADER_ICON_WIDTH = 17;

export interface ColumnLayout {
  column: GridColumn;
  /** The index of the column's cell in a row. */
  columnIndex: number;
  left: number;
  width: number;
}

/** Indexes from `start` up to but not including `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

export function getRowHeight(fontScale: number): number {
  return Math.max(44, Math.round(19 * fontScale) + 18);
}

function countFittedCells(text: string): number {
  if (text.length >= MAX_FITTED_CHARACTER_COUNT) return MAX_FITTED_CHARACTER_COUNT;
  return Math.min(countCharacterCells(text), MAX_FITTED_CHARACTER_COUNT);
}

function measureCell(cell: Cell | undefined): number {
  if (cell === undefined) return DEFAULT_CHARACTER_COUNT;
  if (cell === null) return NULL_CHARACTER_COUNT;
  if (isBytesCell(cell) && cell.bytes.length > MAX_FITTED_CHARACTER_COUNT) return MAX_FITTED_CHARACTER_COUNT;
  return countFittedCells(getCellText(cell));
}

/** Returns the width of each column's content at font scale 1, measured on rows spread over the whole list. */
export function measureColumns(columns: readonly GridColumn[], rows: readonly GridRow[]): number[] {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = rows.filter((_row, index) => index % step === 0 || index === rows.length - 1);
  return columns.map((column, columnIndex) => {
    const iconCount = column.isPrimaryKey || column.isForeignKey ? 2 : 1;
    return Math.max(
      countFittedCells(column.name) * CHARACTER_WIDTHS.name + iconCount * HEADER_ICON_WIDTH,
      countFittedCells(column.shortTypeName ?? column.typeName) * CHARACTER_WIDTHS.type,
      ...sampleRows.map((row) => measureCell(row.cells[columnIndex]) * CHARACTER_WIDTHS.cell),
    );
  });
}

/** Returns the rows in the viewport and half a viewport on each side. */
export function getMountedRows(scrollY: number, viewportHeight: number, rowHeight: number): IndexRange {
  return {
    start: Math.max(0, Math.floor((scrollY - viewportHeight / 2) / rowHeight)),
    end: Math.ceil((Math.max(0, scrollY) + viewportHeight * 1.5) / rowHeight),
  };
}

/** Returns the columns in the viewport and one on each side. */
export function getMountedColumns(
  scrollX: number,
  viewportWidth: number,
  layouts: readonly ColumnLayout[],
): IndexRange {
  const firstVisibleIndex = layouts.findIndex(({ left, width }) => left + width > scrollX);
  const firstHiddenIndex = layouts.findIndex(({ left }) => left >= scrollX + viewportWidth);
  return {
    start: Math.max(0, firstVisibleIndex - 1),
    end: firstHiddenIndex < 0 ? layouts.length : firstHiddenIndex + 1,
  };
}
