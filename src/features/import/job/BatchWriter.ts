import type { Statement, StatementError, StatementResult } from '../../../../modules/database-driver/src';
import { isSameTable } from '../../../engines/sql/catalog/catalogLookup';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { ImportTarget, RowInserter } from '../../../engines/sql/import/ImportDialect';
import { runStatements, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { createTimeSlicer } from '../../../formats/createTimeSlicer';
import { splitRows } from '../../../formats/splitRows';
import type { Batch } from './buildBatches';
import type { ReadBatchRows } from './createBatchRowReader';
import type { RowFailure } from './ImportReport';
import type { ImportTally } from './ImportTally';
import type { ImportRow } from './readImportRows';

export const CREATE_SAVEPOINT: Statement = { sql: 'SAVEPOINT import_rows' };
const MOVE_SAVEPOINT: Statement[] = [{ sql: 'RELEASE SAVEPOINT import_rows' }, CREATE_SAVEPOINT];
const RESTORE_SAVEPOINT: Statement = { sql: 'ROLLBACK TO SAVEPOINT import_rows' };

/** Statements per request when each row has its own. Where a request stops at an error, the rest is sent again. */
const CONTINUING_REQUEST_STATEMENT_COUNT = 2000;
const STOPPING_REQUEST_STATEMENT_COUNT = 400;

/** A row ended the transaction, as a SQLite trigger's RAISE(ROLLBACK) does. The import starts again without it. */
export class TransactionEndedError extends Error {
  override readonly name = 'TransactionEndedError';
  /** Null when the row was one of many in a statement. */
  readonly failure: RowFailure | null;

  constructor(failure: RowFailure | null) {
    super('a refused row ended the transaction');
    this.failure = failure;
  }
}

interface BatchWriterOptions {
  executor: SqlExecutor;
  target: ImportTarget;
  inserter: RowInserter;
  tally: ImportTally;
  readBatchRows: ReadBatchRows;
  shouldSkipBadRows: boolean;
  canInsertInBulk: boolean;
}

interface RejectedRow {
  row: ImportRow;
  failure: RowFailure;
}

function sumAffectedRows(results: StatementResult[]): number {
  return results.reduce((sum, result) => sum + (result.affectedRowCount ?? 0), 0);
}

/**
 * Inserts a batch in one request and, when the engine refuses it, row by row to find the bad rows. On a table that
 * can roll back, the transaction must hold `CREATE_SAVEPOINT`, which then always marks the last accepted row.
 */
export class BatchWriter {
  private readonly options: BatchWriterOptions;
  private readonly rowEndStatements: Statement[];
  private readonly yieldWhenDue = createTimeSlicer();
  /** Rows of a self-referencing table that lack their referenced row, which may be further down the file. */
  private postponedRows: RejectedRow[] = [];

  constructor(options: BatchWriterOptions) {
    this.options = options;
    // After a failed INSERT PostgreSQL refuses to move the savepoint, so the restore undoes exactly the failed rows.
    this.rowEndStatements = options.target.dialect.import.needsRowSavepoints
      ? [...MOVE_SAVEPOINT, RESTORE_SAVEPOINT]
      : [];
  }

  async writeBatch(batch: Batch): Promise<void> {
    if (this.options.canInsertInBulk && (await this.tryBulkInsert(batch))) return;
    await this.insertEachRow(await this.options.readBatchRows(batch));
  }

  /** Retries the postponed rows until none succeeds. Alternating the direction resolves a reversed chain at once. */
  async finishWriting(): Promise<void> {
    let previousCount = Infinity;
    while (this.postponedRows.length < previousCount) {
      const rows = this.postponedRows.map(({ row }) => row).reverse();
      previousCount = rows.length;
      this.postponedRows = [];
      await this.insertEachRow(rows);
    }
    this.postponedRows.forEach(({ failure }) => this.options.tally.addFailure(failure));
  }

  private async tryBulkInsert({ rowCount, statements }: Batch): Promise<boolean> {
    const { executor, target, tally } = this.options;
    const { results, errors, transactionStatus } = await executor.query([...statements, ...MOVE_SAVEPOINT]);
    const [error] = errors;
    if (!error) {
      tally.addValidRows(rowCount, sumAffectedRows(results.slice(0, statements.length)));
      return true;
    }
    const hasEnded = transactionStatus === 'idle';
    if (hasEnded && target.dialect.import.readRowRejection(error, target.table)) throw new TransactionEndedError(null);
    if (hasEnded || error.code === 'cancelled') throw error;
    await runStatements(executor, [RESTORE_SAVEPOINT]);
    return false;
  }

  private async insertEachRow(rows: ImportRow[]): Promise<void> {
    const { target, tally, shouldSkipBadRows } = this.options;
    const mustStopAtBadRow = !target.table.canRollBack && !shouldSkipBadRows;
    const shouldContinueOnError = target.dialect.import.canContinueAfterError && !mustStopAtBadRow;
    const statementCount = shouldContinueOnError
      ? CONTINUING_REQUEST_STATEMENT_COUNT
      : STOPPING_REQUEST_STATEMENT_COUNT;
    const requestRowCount = statementCount / (1 + this.rowEndStatements.length);
    let offset = 0;
    while (offset < rows.length && !(mustStopAtBadRow && tally.failedRowCount > 0)) {
      offset += await this.sendRows(rows.slice(offset, offset + requestRowCount), shouldContinueOnError);
    }
  }

  private async buildRowStatements(rows: ImportRow[]): Promise<Statement[]> {
    const { target, inserter } = this.options;
    const statements: Statement[] = [];
    for (const group of splitRows(rows, target.columns.length)) {
      statements.push(...group.flatMap((row) => [inserter.buildRowInsert(row.cells), ...this.rowEndStatements]));
      await this.yieldWhenDue();
    }
    return statements;
  }

  /** Sends one INSERT a row in one request, and returns how many of the rows the engine got to. */
  private async sendRows(rows: ImportRow[], shouldContinueOnError: boolean): Promise<number> {
    const { executor, target, tally } = this.options;
    const { needsRowSavepoints } = target.dialect.import;
    const statementsPerRow = 1 + this.rowEndStatements.length;
    const statements = await this.buildRowStatements(rows);
    const { results, errors, transactionStatus } = await executor.query(statements, { shouldContinueOnError });

    const getRowIndex = (error: StatementError): number => Math.floor(error.statementIndex / statementsPerRow);
    const errorsByRowIndex = groupBy(errors, getRowIndex);
    const stoppingError = shouldContinueOnError ? undefined : errors[0];
    const processedRowCount = stoppingError ? getRowIndex(stoppingError) + 1 : rows.length;
    const insertResults = results.filter((result) => result.statementIndex % statementsPerRow === 0);
    tally.addValidRows(processedRowCount - errorsByRowIndex.size, sumAffectedRows(insertResults));

    for (const [rowIndex, [error]] of errorsByRowIndex) {
      const rejectedRow = this.readRejectedRow(error, rows[rowIndex]);
      if (needsRowSavepoints && transactionStatus === 'idle') throw new TransactionEndedError(rejectedRow.failure);
      this.recordRejectedRow(rejectedRow);
    }
    if (stoppingError && needsRowSavepoints) await runStatements(executor, [RESTORE_SAVEPOINT]);
    return processedRowCount;
  }

  /** Throws an error that is not about the row's values. */
  private readRejectedRow(error: StatementError, row: ImportRow | undefined): RejectedRow {
    const { dialect, table } = this.options.target;
    const rejection = dialect.import.readRowRejection(error, table);
    if (!rejection || !row) throw error;
    const problem = { code: rejection.code, message: error.message };
    return { row, failure: { lineNumber: row.lineNumber, columnName: rejection.columnName, value: null, problem } };
  }

  private recordRejectedRow(rejectedRow: RejectedRow): void {
    const { table, foreignKeys } = this.options.target;
    const isSelfReferencing = foreignKeys.some((foreignKey) => isSameTable(foreignKey.referencedTable, table));
    if (isSelfReferencing && rejectedRow.failure.problem.code === 'missingReference')
      this.postponedRows.push(rejectedRow);
    else this.options.tally.addFailure(rejectedRow.failure);
  }
}
