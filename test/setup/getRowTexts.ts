import type { Cell } from '../../modules/database-driver/src';
import { getCellText } from '../../src/encoding/cells';

export function getRowTexts(rows: Cell[][]): (string | null)[][] {
  return rows.map((row) => row.map((cell) => (cell === null ? null : getCellText(cell))));
}
