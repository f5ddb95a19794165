import type { Cell } from '../../../modules/database-driver/src';
import { getCellText } from '../../encoding/cells';
import { isNumericCategory } from '../../engines/sql/catalog/catalogLookup';
import type { ExportLayout, RowWriter } from './RowWriter';

/** An underscore inside a word has no meaning in Markdown, so `order_id` stays readable. */
const MARKUP_CHARACTER = /[\\`*[\]<>|&~$]|\b_+|_+\b/g;

function formatCell(cell: Cell): string {
  if (cell === null) return '*NULL*';
  return getCellText(cell)
    .replace(MARKUP_CHARACTER, (markup) => markup.replace(/./g, '\\$&'))
    .replace(/\r\n?|\n/g, '<br>')
    .replace(/^\s|\s$/g, (space) => `&#${space.charCodeAt(0)};`);
}

function formatLine(texts: string[]): string {
  return `| ${texts.join(' | ')} |\n`;
}

export function createMarkdownWriter({ columns }: ExportLayout): RowWriter {
  const names = columns.map((column) => formatCell(column.name));
  const alignments = columns.map((column) => (isNumericCategory(column.category) ? '---:' : '---'));
  return { header: formatLine(names) + formatLine(alignments), formatRow: (row) => formatLine(row.map(formatCell)) };
}
