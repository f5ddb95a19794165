import type { SqlDialect } from '../../engines/sql/SqlDialect';
import { throwIfAborted } from '../../errors/throwIfAborted';
import { createTimeSlicer } from '../../formats/createTimeSlicer';
import { EXPORT_FORMATS, type ExportFormat, joinRows } from '../../formats/export/exportFormats';
import { findFormula, protectFormula } from '../../formats/export/formulas';
import type { ExportColumn } from '../../formats/export/RowWriter';
import { splitRows } from '../../formats/splitRows';
import type { FileLocation, FileStore } from '../../services/FileStore';
import { type ExportRows, type ExportSource, getExportLayout } from './ExportSource';
import { writeExportFile, type WriteText } from './writeExportFile';

/** What a CSV export does with text that a spreadsheet would run as a formula. */
export type FormulaHandling = 'ask' | 'protect' | 'keep';

export interface ExportRequest {
  name: string;
  source: ExportSource;
  dialect: SqlDialect | null;
  format: ExportFormat;
  formulaHandling: FormulaHandling;
  signal: AbortSignal;
  onProgress?: (rowCount: number) => void;
}

/**
 * Ends an export that needs the user's answer, after which it starts again. Pausing would hold the table's snapshot
 * and locks for as long as the user takes, and MySQL drops a client that stops reading for a minute.
 */
export class FormulaFoundError extends Error {
  override readonly name = 'FormulaFoundError';
  readonly cellText: string;

  constructor(cellText: string) {
    super('formulaHandling is "ask" and a cell starts like a formula');
    this.cellText = cellText;
  }
}

function handleFormulas(handling: FormulaHandling, columns: readonly ExportColumn[], rows: ExportRows): ExportRows {
  const formula = handling === 'ask' ? findFormula(columns, rows) : undefined;
  if (formula !== undefined) throw new FormulaFoundError(formula);
  if (handling !== 'protect') return rows;
  return rows.map((row) => row.map((cell, index) => protectFormula(cell, columns[index])));
}

async function writeRows(request: ExportRequest, writeText: WriteText): Promise<void> {
  const { format, signal } = request;
  const source = (await request.source.loadCompleteSource?.(signal)) ?? request.source;
  const formulaHandling = format === 'csv' ? request.formulaHandling : 'keep';
  const layout = getExportLayout(request.name, source, request.dialect);
  const columns = layout.columns.map((column) =>
    formulaHandling === 'protect' ? { ...column, name: protectFormula(column.name) } : column,
  );
  const writer = EXPORT_FORMATS[format].createWriter({ ...layout, columns });
  const yieldWhenDue = createTimeSlicer(signal);
  let rowCount = 0;

  async function writeChunk(rows: ExportRows): Promise<void> {
    for (const group of splitRows(rows, columns.length)) {
      await yieldWhenDue();
      const separator = rowCount > 0 ? (writer.rowSeparator ?? '') : '';
      await writeText(separator + joinRows(writer, handleFormulas(formulaHandling, columns, group)));
      rowCount += group.length;
      request.onProgress?.(rowCount);
    }
  }

  handleFormulas(formulaHandling, columns, []);
  await writeText(writer.header);
  await (source.streamRows ? source.streamRows(writeChunk, signal) : writeChunk(source.rows));
  await writeText(writer.footer ?? '');
  throwIfAborted(signal);
}

/** Writes the source to a file and returns its location. A failed or cancelled export rejects and leaves no file. */
export function runExport(files: FileStore, request: ExportRequest): Promise<FileLocation> {
  const fileName = `${request.name}.${EXPORT_FORMATS[request.format].extension}`;
  return writeExportFile(files, fileName, (writeText) => writeRows(request, writeText));
}
