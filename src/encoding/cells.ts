import type { Cell } from '../../modules/database-driver/src';
import { convertBase64ToHex } from './bytes';
import { truncateText } from './truncateText';

export type NonNullCell = Exclude<Cell, null>;
export type BytesCell = Extract<Cell, { bytes: string }>;
/** A SQLite value of the storage class INTEGER or REAL. */
type NumberCell = Extract<Cell, { integer: string } | { real: string }>;

export function isBytesCell(cell: Cell): cell is BytesCell {
  return cell !== null && typeof cell === 'object' && 'bytes' in cell;
}

export function isNumberCell(cell: Cell): cell is NumberCell {
  return cell !== null && typeof cell === 'object' && !('bytes' in cell);
}

/** Returns the complete value as text. Bytes are written as `0x` and hexadecimal digits. */
export function getCellText(cell: NonNullCell): string {
  if (typeof cell === 'string') return cell;
  if ('bytes' in cell) return `0x${convertBase64ToHex(cell.bytes)}`;
  return 'integer' in cell ? cell.integer : cell.real;
}

/** Returns one line for display only. Its cost does not depend on the size of the value. */
export function getCellPreview(cell: NonNullCell, maxLength = 160): string {
  const prefix = isBytesCell(cell) ? { bytes: cell.bytes.slice(0, maxLength * 4) } : cell;
  return truncateText(getCellText(prefix), maxLength)
    .replace(/\r\n?|\n/g, '↵')
    .replace(/\t/g, '→')
    .replace(/[\u0000-\u001f]/g, (character) => String.fromCharCode(0x2400 + character.charCodeAt(0)));
}

/** Compares value and representation: the integer 1, the text `1` and the byte 0x31 all differ. */
export function areCellsEqual(first: Cell, second: Cell): boolean {
  return first === second || (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second));
}
