import type { Cell } from '../../../modules/database-driver/src';
import { convertBase64ToHex } from '../../encoding/bytes';
import { getCellText, isBytesCell } from '../../encoding/cells';
import { quoteText } from '../sql/quoteText';

export function formatPostgresqlLiteral(cell: Cell): string {
  if (cell === null) return 'NULL';
  const text = isBytesCell(cell) ? `\\x${convertBase64ToHex(cell.bytes)}` : getCellText(cell);
  // Only an escape string gives a backslash one meaning under both values of standard_conforming_strings.
  return text.includes('\\') ? `E${quoteText(text.replaceAll('\\', '\\\\'), "'")}` : quoteText(text, "'");
}
