import type { ImportOutcome, ImportReport, RowFailure } from './ImportReport';

const MAX_LISTED_FAILURES = 10_000;

/** The counts of one pass over the file. */
export class ImportTally {
  insertedRowCount = 0;
  validRowCount = 0;
  failedRowCount = 0;
  private readonly failures: RowFailure[] = [];
  private readonly onProgress: ((rowCount: number) => void) | undefined;

  constructor(onProgress?: (rowCount: number) => void) {
    this.onProgress = onProgress;
  }

  addValidRows(rowCount: number, insertedRowCount: number): void {
    this.validRowCount += rowCount;
    this.insertedRowCount += insertedRowCount;
    this.onProgress?.(this.validRowCount + this.failedRowCount);
  }

  addFailure(failure: RowFailure): void {
    this.failedRowCount += 1;
    if (this.failures.length < MAX_LISTED_FAILURES) this.failures.push(failure);
    this.onProgress?.(this.validRowCount + this.failedRowCount);
  }

  createReport(outcome: ImportOutcome, error: unknown = null): ImportReport {
    return {
      outcome,
      insertedRowCount: outcome === 'rolledBack' ? 0 : this.insertedRowCount,
      validRowCount: this.validRowCount,
      failedRowCount: this.failedRowCount,
      failures: [...this.failures].sort((first, second) => first.lineNumber - second.lineNumber),
      error,
    };
  }
}
