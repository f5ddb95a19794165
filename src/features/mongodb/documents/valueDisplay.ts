import type { Cell } from '../../../../modules/database-driver/src';
import { getCellPreview } from '../../../encoding/cells';
import { truncateText } from '../../../encoding/truncateText';
import { type BsonType, getBsonType, isNumberType } from '../../../engines/mongodb/json/BsonType';
import { formatReadableJson } from '../../../engines/mongodb/json/formatReadableJson';
import { formatScalar } from '../../../engines/mongodb/json/formatScalar';
import { findString, type JsonValue } from '../../../engines/mongodb/json/JsonValue';
import type { ColorName } from '../../../ui/theme/colors';

const MAX_PREVIEW_LENGTH = 120;

const COLORS_BY_TYPE: Partial<Record<BsonType, ColorName>> = {
  String: 'syntaxString',
  Date: 'syntaxFunction',
  Timestamp: 'syntaxFunction',
  Boolean: 'syntaxKeyword',
  Null: 'syntaxKeyword',
};

export function getTypeColor(type: BsonType): ColorName {
  return isNumberType(type) ? 'syntaxNumber' : (COLORS_BY_TYPE[type] ?? 'text');
}

/** Returns the complete value in the form that the grid, the value viewer and the export take. */
export function convertToCell(value: JsonValue): Cell {
  const type = getBsonType(value);
  if (type === 'Null') return null;
  if (type === 'Binary') return { bytes: findString(value, '$binary', 'base64') ?? '' };
  if (type === 'Object' || type === 'Array') return formatReadableJson(value);
  return isNumberType(type) ? { real: formatScalar(value) } : formatScalar(value);
}

/** A string is quoted, so that it cannot pass for a value of another type. */
export function getValuePreview(value: JsonValue): string {
  if (typeof value === 'string') return JSON.stringify(truncateText(value, MAX_PREVIEW_LENGTH));
  return getCellPreview(convertToCell(value) ?? 'null', MAX_PREVIEW_LENGTH);
}
