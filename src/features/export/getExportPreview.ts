import type { Cell } from '../../../modules/database-driver/src';
import { isBytesCell } from '../../encoding/cells';
import { truncateText } from '../../encoding/truncateText';
import { EXPORT_FORMATS, type ExportFormat, joinRows } from '../../formats/export/exportFormats';
import type { ExportLayout, ExportRow } from '../../formats/export/RowWriter';

export const PREVIEW_LINE_COUNT = 4;
const MAX_HEADER_LINE_COUNT = 2;
/** A multiple of 4, so that it cuts base64 between groups. */
const MAX_LINE_LENGTH = 400;

interface PreviewLine {
  text: string;
  isHeader: boolean;
}

function shortenCell(cell: Cell): Cell {
  if (isBytesCell(cell)) return { bytes: cell.bytes.slice(0, MAX_LINE_LENGTH) };
  // A JSON document is written unquoted only while it is complete.
  return typeof cell === 'string' && !/^[[{]/.test(cell) ? cell.slice(0, MAX_LINE_LENGTH + 1) : cell;
}

function splitLines(text: string, isHeader: boolean): PreviewLine[] {
  return (text.match(/[^\r\n]+/g) ?? []).map((line) => ({ text: truncateText(line, MAX_LINE_LENGTH), isHeader }));
}

/** Returns the lines of the file where its header ends and its rows begin. */
export function getExportPreview(
  format: ExportFormat,
  layout: ExportLayout,
  rows: readonly ExportRow[],
): PreviewLine[] {
  const writer = EXPORT_FORMATS[format].createWriter(layout);
  const previewRows = rows.slice(0, PREVIEW_LINE_COUNT).map((row) => row.map(shortenCell));
  const headerLines = splitLines(writer.header, true).slice(-MAX_HEADER_LINE_COUNT);
  const bodyLines = splitLines(joinRows(writer, previewRows) + (writer.footer ?? ''), false);
  return [...headerLines, ...bodyLines].slice(0, PREVIEW_LINE_COUNT);
}
