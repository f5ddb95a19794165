import { type ColumnProfile, type ColumnProfiler, createColumnProfiler } from '../columns/createColumnProfiler';
import type { CsvOptions } from './CsvOptions';
import { type CsvField, isEmptyRecord } from './CsvRecord';
import type { OpenByteReader } from './readCsvRecords';
import { readCsvTable } from './readCsvTable';

export interface CsvSummary {
  columns: { header: string | null; profile: ColumnProfile }[];
  /** The rows that hold a value. */
  rowCount: number;
  /** Rows with every column present and empty. A spreadsheet's blank row and an exported row of NULLs look alike. */
  emptyRowCount: number;
  /** Rows with fewer fields than there are columns. */
  shortRowCount: number;
}

/** Reads the whole file, because the one value that settles a column's type or notation can be on its last line. */
export async function summarizeCsv(
  openReader: OpenByteReader,
  options: CsvOptions,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (rowCount: number) => void } = {},
): Promise<CsvSummary> {
  const counts = { rowCount: 0, emptyRowCount: 0, shortRowCount: 0 };
  let columns: { header: string | null; profiler: ColumnProfiler }[] | undefined;

  for await (const { headers, records } of readCsvTable(openReader, options, signal)) {
    columns ??= headers.map((header) => ({ header, profiler: createColumnProfiler() }));
    const rows: CsvField[][] = [];
    for (const record of records) {
      if (isEmptyRecord(record)) {
        counts.emptyRowCount += Number(record.fields.length === columns.length);
        continue;
      }
      counts.rowCount += 1;
      counts.shortRowCount += Number(record.fields.length < columns.length);
      rows.push(record.fields);
    }
    columns.forEach(({ profiler }, index) => rows.forEach((fields) => profiler.addField(fields[index] ?? null)));
    onProgress?.(counts.rowCount);
  }
  return {
    ...counts,
    columns: columns?.map(({ header, profiler }) => ({ header, profile: profiler.getProfile() })) ?? [],
  };
}
