import type { Cell } from '../../../modules/database-driver/src';
import { encodeBase64, encodeUtf8 } from '../../encoding/bytes';
import { getCellText, isBytesCell } from '../../encoding/cells';
import { escapeAttribute, escapeContent, hasNonXmlCharacter, replaceNonXmlCharacters } from './escapeMarkup';
import type { ExportLayout, RowWriter } from './RowWriter';

/** Returns the rest of a `field` element, after its name attribute. */
function formatValue(cell: Cell): string {
  if (cell === null) return ' null="true"/>';
  if (isBytesCell(cell)) return ` type="binary" encoding="base64">${cell.bytes}</field>`;
  const text = getCellText(cell);
  return hasNonXmlCharacter(text)
    ? ` encoding="base64">${encodeBase64(encodeUtf8(text))}</field>`
    : `>${escapeContent(text)}</field>`;
}

/** Column names are attributes, because most are not valid element names. */
export function createXmlWriter({ columns }: ExportLayout): RowWriter {
  const names = columns.map((column) => escapeAttribute(replaceNonXmlCharacters(column.name)));
  return {
    header: '<?xml version="1.0" encoding="UTF-8"?>\n<rows>\n',
    formatRow(row) {
      const fields = row.map((cell, index) => `    <field name="${names[index]}"${formatValue(cell)}\n`);
      return `  <row>\n${fields.join('')}  </row>\n`;
    },
    footer: '</rows>\n',
  };
}
