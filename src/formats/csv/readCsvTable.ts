import { AppError } from '../../errors/AppError';
import { type CsvOptions, MAX_COLUMN_COUNT } from './CsvOptions';
import { type CsvRecord, isEmptyRecord } from './CsvRecord';
import { type OpenByteReader, readCsvRecords } from './readCsvRecords';

export interface CsvTableChunk {
  /** The header, or the first data record of a file without one. It sets the number of columns. */
  firstRecord: CsvRecord;
  /** Data records, empty ones included. */
  records: CsvRecord[];
}

function assertColumnCount({ fields }: CsvRecord): void {
  if (fields.length > MAX_COLUMN_COUNT) {
    const message = `column count must be at most ${MAX_COLUMN_COUNT}, received ${fields.length}`;
    throw new AppError('csvTooManyColumns', message, { limit: MAX_COLUMN_COUNT });
  }
}

/** Yields the records below the title rows and the header, in chunks. */
export async function* readCsvTable(
  openReader: OpenByteReader,
  options: CsvOptions,
  signal?: AbortSignal,
): AsyncGenerator<CsvTableChunk> {
  let firstRecord: CsvRecord | undefined;
  let remainingTitleCount = options.titleRowCount;

  for await (const records of readCsvRecords(openReader, options, signal)) {
    if (firstRecord) {
      yield { firstRecord, records };
      continue;
    }
    const filledRecords = records.filter((record) => !isEmptyRecord(record));
    firstRecord = filledRecords[remainingTitleCount];
    remainingTitleCount -= filledRecords.length;
    if (firstRecord) {
      assertColumnCount(firstRecord);
      yield { firstRecord, records: records.slice(records.indexOf(firstRecord) + (options.hasHeader ? 1 : 0)) };
    }
  }
}
