import type { Cell } from '../../../../modules/database-driver/src';
import type { NonNullCell } from '../../../encoding/cells';
import type { BindValue } from '../buildStatement';
import type { Column } from '../catalog/Catalog';

/** How an engine compares and receives the values of a column. */
export interface ValueDialect {
  /** The texts that the engine returns for the two boolean values. */
  booleanTexts: { true: string; false: string };
  /** False when a column stores a value that does not fit its declared type, unchanged. */
  enforcesColumnTypes: boolean;
  /** The case-insensitive form of LIKE. */
  containsOperator: string;
  /** True when `(a, b) > (1, 2)` can start an index scan. */
  canSeekByRowValue: boolean;
  /** Returns the cell for text that the user typed. */
  parseText(column: Column, text: string): NonNullCell;
  /** Returns `cell` as an expression that can be assigned to the column. */
  formatValue(column: Column, cell: Cell, bind: BindValue): string;
  /** Returns `cell` as an expression that equals the column's value when the column holds `cell`. */
  formatOperand(column: Column, cell: Cell, bind: BindValue): string;
  /** Returns the select-list entry that reads the column's complete value. */
  formatSelected(column: Column): string;
  /** Returns an expression of the column that can be compared and sorted. */
  formatComparable(column: Column): string;
  /** Returns an expression of the column for the left side of LIKE. */
  formatAsText(column: Column): string;
  formatNullTest(column: Column, operator: 'IS NULL' | 'IS NOT NULL'): string;
  /** True when `>` with a value read from the column agrees with ORDER BY, which keyset paging requires. */
  canSeek(column: Column): boolean;
}
