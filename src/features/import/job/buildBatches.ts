import type { Statement } from '../../../../modules/database-driver/src';
import type { RowInserter } from '../../../engines/sql/import/ImportDialect';
import { splitRows } from '../../../formats/splitRows';
import type { ImportRow } from './readImportRows';

/** The statements of one request. It holds no rows, which take several times the memory of their statements. */
export interface Batch {
  /** No row of an earlier batch starts on or after this line. */
  firstLineNumber: number;
  rowCount: number;
  statements: Statement[];
}

function appendRows(batch: Batch, rows: ImportRow[], inserter: RowInserter): void {
  for (const group of splitRows(rows, rows[0]?.cells.length ?? 1)) {
    batch.rowCount += group.length;
    batch.statements.push(inserter.buildBulkInsert(group.map((row) => row.cells)));
  }
}

/** Groups rows into batches. Statements are built chunk by chunk, so that no step formats a whole batch. */
export async function* buildBatches(
  rowChunks: AsyncIterable<ImportRow[]>,
  inserter: RowInserter,
): AsyncGenerator<Batch, void> {
  let batch: Batch = { firstLineNumber: 1, rowCount: 0, statements: [] };
  let batchLength = 0;

  for await (const rows of rowChunks) {
    let pendingRows: ImportRow[] = [];
    for (const row of rows) {
      if (batchLength > 0 && batchLength + row.length > inserter.batchLength) {
        appendRows(batch, pendingRows, inserter);
        yield batch;
        batch = { firstLineNumber: row.lineNumber, rowCount: 0, statements: [] };
        batchLength = 0;
        pendingRows = [];
      }
      pendingRows.push(row);
      batchLength += row.length;
    }
    appendRows(batch, pendingRows, inserter);
  }
  if (batchLength > 0) yield batch;
}
