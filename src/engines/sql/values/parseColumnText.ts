import { encodeBase64, parseHex } from '../../../encoding/bytes';
import type { NonNullCell } from '../../../encoding/cells';
import type { Column } from '../catalog/Catalog';
import type { ValueDialect } from './ValueDialect';

/** Returns the cell for typed text. A binary column takes hexadecimal digits. */
export function parseColumnText(values: ValueDialect, column: Column, text: string): NonNullCell {
  const bytes = column.category === 'binary' ? parseHex(text) : null;
  return bytes ? { bytes: encodeBase64(bytes) } : values.parseText(column, text);
}
