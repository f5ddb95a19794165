import type { Cell } from '../../../modules/database-driver/src';
import { getCellText } from '../../encoding/cells';
import { replaceNulCharacters } from '../../encoding/replaceNulCharacters';
import { isNumericCategory } from '../../engines/sql/catalog/catalogLookup';
import { escapeContent } from './escapeMarkup';
import type { ExportLayout, RowWriter } from './RowWriter';

const STYLE_SHEET = `:root { color-scheme: light dark; font: 14px system-ui, sans-serif; }
table { border-collapse: collapse; }
th, td { border: 1px solid #8885; padding: 6px 10px; text-align: left; vertical-align: top; white-space: pre-wrap; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.null::after { content: "NULL"; font-style: italic; opacity: 0.6; }`;

/** An HTML parser drops NUL, so it is shown as its control picture. */
function formatText(text: string): string {
  return replaceNulCharacters(escapeContent(text));
}

function formatCell(cell: Cell, isNumeric = false): string {
  if (cell === null) return '<td class="null"></td>';
  return `<td${isNumeric ? ' class="number"' : ''}>${formatText(getCellText(cell))}</td>`;
}

export function createHtmlWriter({ name, columns }: ExportLayout): RowWriter {
  const numericFlags = columns.map((column) => isNumericCategory(column.category));
  return {
    header: `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${formatText(name)}</title>
<style>
${STYLE_SHEET}
</style>
</head>
<body>
<table>
<thead><tr>${columns.map((column) => `<th>${formatText(column.name)}</th>`).join('')}</tr></thead>
<tbody>
`,
    formatRow: (row) => `<tr>${row.map((cell, index) => formatCell(cell, numericFlags[index])).join('')}</tr>\n`,
    footer: '</tbody>\n</table>\n</body>\n</html>\n',
  };
}
