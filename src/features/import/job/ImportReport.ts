import type { RowRejection } from '../../../engines/sql/import/ImportDialect';
import type { FieldProblem } from '../../../formats/values/createFieldConverter';

export type RowProblem =
  | FieldProblem
  | { code: RowRejection['code']; message: string }
  | { code: 'fieldCount'; fieldCount: number; columnCount: number };

export interface RowFailure {
  lineNumber: number;
  columnName: string | null;
  /** The start of the field that the app refused. Null when the problem is not one field's text. */
  value: string | null;
  problem: RowProblem;
}

/**
 * `partial` is a table that cannot roll back and kept some rows. `unknown` is a connection lost while the server may
 * have been keeping rows.
 */
export type ImportOutcome = 'committed' | 'rolledBack' | 'partial' | 'unknown';

export interface ImportReport {
  outcome: ImportOutcome;
  /** The rows that the table has gained. */
  insertedRowCount: number;
  /** The rows that raised no error. More than `insertedRowCount` after a rollback, or when a trigger drops rows. */
  validRowCount: number;
  failedRowCount: number;
  /** In line order, and at most `MAX_LISTED_FAILURES`. */
  failures: RowFailure[];
  /** What stopped the import before its end, a cancellation included. Null when it ran to the end. */
  error: unknown;
}
