import { createCsvWriter } from './createCsvWriter';
import { createHtmlWriter } from './createHtmlWriter';
import { createJsonWriter } from './createJsonWriter';
import { createMarkdownWriter } from './createMarkdownWriter';
import { createSqlWriter } from './createSqlWriter';
import { createXmlWriter } from './createXmlWriter';
import type { ExportLayout, ExportRow, RowWriter } from './RowWriter';

export type ExportFormat = 'csv' | 'json' | 'sql' | 'markdown' | 'html' | 'xml';

interface ExportFormatSpec {
  name: string;
  extension: string;
  mimeType: string;
  createWriter(layout: ExportLayout): RowWriter;
}

export const EXPORT_FORMATS: Record<ExportFormat, ExportFormatSpec> = {
  csv: { name: 'CSV', extension: 'csv', mimeType: 'text/csv', createWriter: createCsvWriter },
  json: { name: 'JSON', extension: 'json', mimeType: 'application/json', createWriter: createJsonWriter },
  sql: { name: 'SQL', extension: 'sql', mimeType: 'application/sql', createWriter: createSqlWriter },
  markdown: { name: 'Markdown', extension: 'md', mimeType: 'text/markdown', createWriter: createMarkdownWriter },
  html: { name: 'HTML', extension: 'html', mimeType: 'text/html', createWriter: createHtmlWriter },
  xml: { name: 'XML', extension: 'xml', mimeType: 'application/xml', createWriter: createXmlWriter },
};

export function joinRows(writer: RowWriter, rows: readonly ExportRow[]): string {
  return rows.map(writer.formatRow).join(writer.rowSeparator ?? '');
}

/** Returns a complete file as one string, so it suits only a few rows. */
export function formatRows(format: ExportFormat, layout: ExportLayout, rows: readonly ExportRow[]): string {
  const writer = EXPORT_FORMATS[format].createWriter(layout);
  return writer.header + joinRows(writer, rows) + (writer.footer ?? '');
}
