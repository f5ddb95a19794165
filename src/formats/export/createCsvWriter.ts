import type { Cell } from '../../../modules/database-driver/src';
import { getCellText } from '../../encoding/cells';
import type { ExportLayout, ExportRow, RowWriter } from './RowWriter';

/** Beyond RFC 4180: the empty string, which would read as NULL, padding, and the line that ends PostgreSQL's COPY. */
const NEEDS_QUOTES = /[",\r\n]|^(?:$|\s|\\\.$)|\s$/;

function formatField(cell: Cell): string {
  if (cell === null) return '';
  const text = getCellText(cell);
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function formatRow(row: ExportRow): string {
  return `${row.map(formatField).join(',')}\r\n`;
}

export function createCsvWriter({ columns }: ExportLayout): RowWriter {
  return { header: formatRow(columns.map((column) => column.name)), formatRow };
}
