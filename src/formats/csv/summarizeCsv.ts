import { type ColumnProfile, type ColumnProfiler, createColumnProfiler } from '../columns/createColumnProfiler';
import { type CsvOptions, MAX_COLUMN_COUNT } from './CsvOptions';
import { type CsvField, type CsvRecord, isEmptyRecord } from './CsvRecord';
import type { OpenByteReader } from './readCsvRecords';
import { readCsvTable } from './readCsvTable';

const PREVIEW_ROW_COUNT = 20;

export interface CsvPreview {
  /** Null for a column without a header. */
  headers: (string | null)[];
  rows: CsvField[][];
}

export interface CsvSummary {
  columns: { header: string | null; profile: ColumnProfile }[];
  /** The rows that hold a value. */
  rowCount: number;
  /** Rows with every column present and empty. A spreadsheet's blank row and an exported row of NULLs look alike. */
  emptyRowCount: number;
  /** Rows with fewer fields than there are columns. */
  shortRowCount: number;
}

function getHeaders(firstRecord: CsvRecord, options: CsvOptions): (string | null)[] {
  return firstRecord.fields.map((field) => (options.hasHeader && field?.trim()) || null);
}

export async function readCsvPreview(openReader: OpenByteReader, options: CsvOptions): Promise<CsvPreview> {
  let preview: CsvPreview = { headers: [], rows: [] };
  for await (const { firstRecord, records } of readCsvTable(openReader, options)) {
    const rows = records
      .filter((record) => !isEmptyRecord(record))
      .map((record) => record.fields.slice(0, MAX_COLUMN_COUNT));
    preview = {
      headers: getHeaders(firstRecord, options),
      rows: preview.rows.concat(rows).slice(0, PREVIEW_ROW_COUNT),
    };
    if (preview.rows.length === PREVIEW_ROW_COUNT) break;
  }
  return preview;
}

/** Reads the whole file, because the one value that settles a column's type or notation can be on its last line. */
export async function summarizeCsv(
  openReader: OpenByteReader,
  options: CsvOptions,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (rowCount: number) => void } = {},
): Promise<CsvSummary> {
  const counts = { rowCount: 0, emptyRowCount: 0, shortRowCount: 0 };
  let columns: { header: string | null; profiler: ColumnProfiler }[] | undefined;

  for await (const { firstRecord, records } of readCsvTable(openReader, options, signal)) {
    columns ??= getHeaders(firstRecord, options).map((header) => ({ header, profiler: createColumnProfiler() }));
    for (const record of records) {
      if (isEmptyRecord(record)) {
        counts.emptyRowCount += Number(record.fields.length === columns.length);
        continue;
      }
      counts.rowCount += 1;
      counts.shortRowCount += Number(record.fields.length < columns.length);
      columns.forEach(({ profiler }, index) => profiler.addField(record.fields[index] ?? null));
    }
    onProgress?.(counts.rowCount);
  }
  return {
    ...counts,
    columns: columns?.map(({ header, profiler }) => ({ header, profile: profiler.getProfile() })) ?? [],
  };
}
