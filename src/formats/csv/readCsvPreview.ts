import { type CsvOptions, MAX_COLUMN_COUNT } from './CsvOptions';
import { type CsvField, isEmptyRecord } from './CsvRecord';
import type { OpenByteReader } from './readCsvRecords';
import { readCsvTable } from './readCsvTable';

const PREVIEW_ROW_COUNT = 20;

export interface CsvPreview {
  /** Null for a column without a header. */
  headers: (string | null)[];
  rows: CsvField[][];
}

export async function readCsvPreview(openReader: OpenByteReader, options: CsvOptions): Promise<CsvPreview> {
  let preview: CsvPreview = { headers: [], rows: [] };
  for await (const { headers, records } of readCsvTable(openReader, options)) {
    const rows = records
      .filter((record) => !isEmptyRecord(record))
      .map((record) => record.fields.slice(0, MAX_COLUMN_COUNT));
    preview = { headers, rows: preview.rows.concat(rows).slice(0, PREVIEW_ROW_COUNT) };
    if (preview.rows.length === PREVIEW_ROW_COUNT) break;
  }
  return preview;
}
