import type { Cell } from '../../../modules/database-driver/src';
import { convertBase64ToHex, encodeHex, encodeUtf8 } from '../../encoding/bytes';
import { getCellText, isBytesCell } from '../../encoding/cells';
import { quoteText } from '../sql/quoteText';

export function quoteMysqlIdentifier(name: string): string {
  return quoteText(name, '`');
}

function formatHexText(text: string): string {
  return `_utf8mb4 X'${encodeHex(encodeUtf8(text))}'`;
}

export function formatMysqlLiteral(cell: Cell): string {
  if (cell === null) return 'NULL';
  if (isBytesCell(cell)) return `X'${convertBase64ToHex(cell.bytes)}'`;
  const text = getCellText(cell);
  // The meaning of a backslash depends on NO_BACKSLASH_ESCAPES, and the mysql client alters NUL, CR and Ctrl-Z.
  return /[\\\0\r\u001a]/.test(text) ? formatHexText(text) : quoteText(text, "'");
}

/** Under MariaDB's EMPTY_STRING_IS_NULL mode, the literal `''` is NULL. */
export function formatMariadbLiteral(cell: Cell): string {
  return cell === '' ? formatHexText(cell) : formatMysqlLiteral(cell);
}
