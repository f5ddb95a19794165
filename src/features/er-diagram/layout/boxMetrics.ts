import { countCharacterCells } from '../../../encoding/countCharacterCells';
import { MONO_CHARACTER_WIDTH_RATIO } from '../../../ui/theme/typography';
import type { Box, Entity, Size } from '../Diagram';

export const BOX = {
  headerHeight: 32,
  rowHeight: 22,
  padding: 10,
  /** The column of key marks before the names. */
  keyWidth: 17,
  radius: 10,
  titleFontSize: 13,
  rowFontSize: 11,
} as const;

/** The vertical distance between boxes, through which lines pass. */
export const BOX_GAP = 40;

const MIN_WIDTH = 150;
const NAME_TYPE_GAP = 12;

/** Exact for the monospaced font, and an upper estimate for a title. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return countCharacterCells(text) * fontSize * MONO_CHARACTER_WIDTH_RATIO;
}

export function measureEntity({ title, columns, hiddenColumnCount }: Entity): Size {
  const rowWidths = columns.map(
    ({ name, typeName }) => BOX.keyWidth + NAME_TYPE_GAP + estimateTextWidth(name + typeName, BOX.rowFontSize),
  );
  const contentWidth = Math.max(estimateTextWidth(title, BOX.titleFontSize), ...rowWidths);
  const rowCount = columns.length + (hiddenColumnCount > 0 ? 1 : 0);
  return {
    width: Math.max(MIN_WIDTH, Math.ceil(contentWidth) + 2 * BOX.padding),
    height: BOX.headerHeight + rowCount * BOX.rowHeight,
  };
}

export function getRowCenterY(box: Box, rowIndex: number): number {
  return box.y + BOX.headerHeight + (rowIndex + 0.5) * BOX.rowHeight;
}

/** SQLite accepts a foreign key to a column that does not exist. Its line attaches to the header. */
export function getColumnCenterY(box: Box, columnName: string): number {
  const rowIndex = box.columns.findIndex((column) => column.name === columnName);
  return rowIndex === -1 ? box.y + BOX.headerHeight / 2 : getRowCenterY(box, rowIndex);
}

/** Returns the largest y of `boxes` and `lineYs`. */
export function getBottom(boxes: Box[], lineYs: number[]): number {
  return [...boxes.map((box) => box.y + box.height), ...lineYs].reduce((max, y) => Math.max(max, y), 0);
}
