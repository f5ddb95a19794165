import { AppError } from '../../errors/AppError';
import { type CsvOptions, MAX_COLUMN_COUNT } from './CsvOptions';
import { type CsvRecord, isEmptyRecord } from './CsvRecord';
import { type OpenByteReader, readCsvRecords } from './readCsvRecords';

interface CsvTableChunk {
  /** One for each field of the first record, and null for a column without a header. */
  headers: (string | null)[];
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
  let headers: CsvTableChunk['headers'] | undefined;
  let remainingTitleCount = options.titleRowCount;

  for await (const records of readCsvRecords(openReader, options, signal)) {
    if (headers) {
      yield { headers, records };
      continue;
    }
    const filledRecords = records.filter((record) => !isEmptyRecord(record));
    const firstRecord = filledRecords[remainingTitleCount];
    remainingTitleCount -= filledRecords.length;
    if (firstRecord) {
      assertColumnCount(firstRecord);
      headers = firstRecord.fields.map((field) => (options.hasHeader && field?.trim()) || null);
      yield { headers, records: records.slice(records.indexOf(firstRecord) + (options.hasHeader ? 1 : 0)) };
    }
  }
}
