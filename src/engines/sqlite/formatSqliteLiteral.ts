import type { Cell } from '../../../modules/database-driver/src';
import { convertBase64ToHex } from '../../encoding/bytes';
import { getCellText, isBytesCell } from '../../encoding/cells';
import { quoteText } from '../sql/quoteText';
import { isIntegerText, isNumberText } from '../sql/values/decimals';

function formatText(text: string): string {
  // The parser stops at a NUL character.
  const parts = text.split('\0').map((part) => quoteText(part, "'"));
  return parts.length === 1 ? parts.join('') : `(${parts.join(' || char(0) || ')})`;
}

export function formatSqliteLiteral(cell: Cell): string {
  if (cell === null) return 'NULL';
  if (typeof cell === 'string') return formatText(cell);
  if (isBytesCell(cell)) return `X'${convertBase64ToHex(cell.bytes)}'`;
  // SQLite has no literal for infinity, and reads an overflowing number as one.
  const text = getCellText(cell).replace(/inf(inity)?$/i, '9e999');
  if (!isNumberText(text)) throw new Error(`number cell must hold a number, received ${text}`);
  return 'real' in cell && isIntegerText(text) ? `${text}.0` : text;
}
