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

function getStatementLength({ sql, parameters = [], copyData = '' }: Statement): number {
  return sql.length + JSON.stringify(parameters).length + copyData.length;
}

/** Groups rows into batches. Statements are built chunk by chunk, so that no step formats a whole batch. */
export async function* buildBatches(
  rowChunks: AsyncIterable<ImportRow[]>,
  inserter: RowInserter,
): AsyncGenerator<Batch, void> {
  let batch: Batch | null = null;
  let batchLength = 0;

  for await (const rows of rowChunks) {
    const [firstRow] = rows;
    if (!firstRow) continue;
    batch ??= { firstLineNumber: firstRow.lineNumber, rowCount: 0, statements: [] };
    batch.rowCount += rows.length;
    for (const group of splitRows(rows, firstRow.cells.length)) {
      const statement = inserter.buildBulkInsert(group.map((row) => row.cells));
      batch.statements.push(statement);
      batchLength += getStatementLength(statement);
    }
    if (batchLength >= inserter.batchLength) {
      yield batch;
      batch = null;
      batchLength = 0;
    }
  }
  if (batch) yield batch;
}
