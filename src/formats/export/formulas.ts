import type { Cell } from '../../../modules/database-driver/src';
import { isNumericCategory } from '../../engines/sql/catalog/catalogLookup';
import { isNumberText } from '../../engines/sql/values/decimals';
import type { ExportColumn, ExportRow } from './RowWriter';

/** Japanese spreadsheets also accept the full-width signs. */
const FORMULA_START = /^\s*[-=+@－＝＋＠]\s*\S/;

function isFormula(cell: Cell, column?: ExportColumn): cell is string {
  return (
    typeof cell === 'string' &&
    FORMULA_START.test(cell) &&
    !(column && isNumericCategory(column.category)) &&
    !isNumberText(cell)
  );
}

/** Returns the first column name or text cell that a spreadsheet would run as a formula. */
export function findFormula(columns: readonly ExportColumn[], rows: readonly ExportRow[]): string | undefined {
  const isFormulaCell = (cell: Cell, index: number): cell is string => isFormula(cell, columns[index]);
  return (
    columns.find(({ name }) => isFormula(name))?.name ??
    rows.find((row) => row.some(isFormulaCell))?.find(isFormulaCell)
  );
}

/** Puts an apostrophe before a formula, which makes a spreadsheet read it as text. */
export function protectFormula<Value extends Cell>(cell: Value, column?: ExportColumn): Value | string {
  return isFormula(cell, column) ? `'${cell}` : cell;
}
