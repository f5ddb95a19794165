import type { Cell } from '../../../modules/database-driver/src';
import { getCellText, isNumberCell } from '../../encoding/cells';
import { isValidJson } from '../../encoding/formatJson';
import type { TypeCategory } from '../../engines/sql/catalog/Catalog';
import { isNumericCategory } from '../../engines/sql/catalog/catalogLookup';
import { getUniqueNames } from '../columns/getUniqueNames';
import type { ExportLayout, ExportRow, RowWriter } from './RowWriter';

const JSON_NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d+)?(?:e[+-]?\d+)?$/i;

/** Writes a number with the server's digits. One that JSON cannot express, such as NaN, becomes a string. */
function formatValue(cell: Cell, category: TypeCategory): string {
  if (cell === null) return 'null';
  const text = getCellText(cell);
  if ((isNumberCell(cell) || isNumericCategory(category) || category === 'boolean') && JSON_NUMBER.test(text))
    return text;
  if (category === 'boolean' && /^(?:t|f|true|false)$/.test(text)) return String(text.startsWith('t'));
  return category === 'json' && isValidJson(text) ? text : JSON.stringify(text);
}

export function createJsonWriter({ columns, isDocument }: ExportLayout): RowWriter {
  const keys = getUniqueNames(columns.map((column) => column.name)).map((name) => JSON.stringify(name));

  function formatObject(row: ExportRow): string {
    const members = columns.map(
      ({ category }, index) => `${keys[index]}: ${formatValue(row[index] ?? null, category)}`,
    );
    return `{${members.join(', ')}}`;
  }

  return {
    header: '[',
    formatRow: (row) => `\n  ${isDocument ? formatValue(row[0] ?? null, 'json') : formatObject(row)}`,
    rowSeparator: ',',
    footer: '\n]\n',
  };
}
