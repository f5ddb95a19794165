import type { Cell, DriverError, Statement } from '../../../../modules/database-driver/src';
import type { Column, ForeignKey, Table } from '../catalog/Catalog';
import type { SqlDialect } from '../SqlDialect';
import type { SqlExecutor } from '../SqlExecutor';
import type { NewColumnType } from './NewTable';

export interface ImportTarget {
  dialect: SqlDialect;
  table: Table;
  /** The columns that receive values, in the order of a row's cells. */
  columns: Column[];
  /** The foreign keys that start in `table`. */
  foreignKeys: ForeignKey[];
}

/** Why the engine refused one row. */
export interface RowRejection {
  code: 'duplicate' | 'missingReference' | 'required' | 'rowTooLarge' | 'rejected';
  /** The columns that the engine named, separated by commas. */
  columnName: string | null;
}

/** For constraints that the engine checks only at COMMIT, where it does not tell which row broke them. */
export interface DeferredConstraints {
  hasViolation(executor: SqlExecutor): Promise<boolean>;
  /** Makes the engine check them with each INSERT of the transaction. */
  checkImmediatelyStatements: Statement[];
  /** Undoes `checkImmediatelyStatements` before COMMIT. */
  restoreStatements: Statement[];
}

export interface RowInserter {
  /** A request is sent once its statements, with their values, reach this many characters. */
  batchLength: number;
  buildBulkInsert(rows: Cell[][]): Statement;
  buildRowInsert(row: Cell[]): Statement;
  deferredConstraints: DeferredConstraints | null;
}

export interface ImportDialect {
  /** Session settings for the import. */
  setupStatements: Statement[];
  /** Undoes `setupStatements`, and is harmless on a connection that never ran them. */
  restoreStatements: Statement[];
  /** True for a column that stores an instant but takes no UTC offset, which the inserter then applies itself. */
  convertsUtcOffset?(column: Column): boolean;
  createInserter(executor: SqlExecutor, target: ImportTarget): Promise<RowInserter>;
  /** False when a failed INSERT always leaves the transaction as it was before. */
  needsRowSavepoints: boolean;
  /** False when an INSERT can end the transaction, so that the INSERTs sent after it would commit on their own. */
  canContinueAfterError: boolean;
  /** Returns null for an error that is not about the row's values, such as a missing privilege or a deadlock. */
  readRowRejection(error: DriverError, table: Table): RowRejection | null;
  /** Returns the SQL type of a new table's column. */
  formatColumnType(type: NewColumnType): string;
  /** False when `formatColumnType` has no timestamp type that accepts a UTC offset. */
  hasTimeZoneType: boolean;
  /** The suffix of CREATE TABLE. */
  tableOptions: string;
  canRollBackCreateTable: boolean;
}
