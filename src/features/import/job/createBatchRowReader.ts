import type { Batch } from './buildBatches';
import type { ImportRow } from './readImportRows';

export type ReadBatchRows = (batch: Batch) => Promise<ImportRow[]>;

/** Returns a function that finds a batch's rows in a second pass over the file. Batches must come in file order. */
export function createBatchRowReader(rowChunks: AsyncIterator<ImportRow[]>): ReadBatchRows {
  let rows: ImportRow[] = [];

  return async ({ firstLineNumber, rowCount }) => {
    const isInOrAfterBatch = (row: ImportRow): boolean => row.lineNumber >= firstLineNumber;
    rows = rows.filter(isInOrAfterBatch);
    while (rows.length < rowCount) {
      const chunk = await rowChunks.next();
      if (chunk.done)
        throw new Error(`file must have ${rowCount} rows from line ${firstLineNumber}, has ${rows.length}`);
      rows = rows.concat(chunk.value.filter(isInOrAfterBatch));
    }
    return rows.splice(0, rowCount);
  };
}
