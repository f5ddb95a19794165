import type { ColumnType } from '../../engines/sql/catalog/Catalog';
import { DECIMAL_COMMA_NOTATION_INDEX } from './readNumber';

/** With two more after the point, a double still holds every digit. */
const MAX_INTEGER_DIGIT_COUNT = 13;
/** Three digits after a point could be a group of thousands. */
const MAX_FRACTION_DIGIT_COUNT = 2;
/** The days that exist in every month. */
const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])`;
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d`;

function buildNumberPattern(integerDigitLimit: number, fractionDigitLimit: number): RegExp | null {
  if (integerDigitLimit < 1 || fractionDigitLimit < 0) return null;
  const integer = String.raw`(?:0|[1-9]\d{0,${Math.min(integerDigitLimit, MAX_INTEGER_DIGIT_COUNT) - 1}})`;
  const fraction = String.raw`(?:\.\d{1,${Math.min(fractionDigitLimit, MAX_FRACTION_DIGIT_COUNT)}})?`;
  return new RegExp(`^${integer}${fractionDigitLimit > 0 ? fraction : ''}$`);
}

/**
 * Returns a pattern for common values that are already canonical and certain to fit `type`, or null. Without a JIT,
 * one match is many times faster than normalizing and checking the value.
 */
export function getPlainValuePattern(type: ColumnType, notationIndex: number | null): RegExp | null {
  const { integerRange, precision = Infinity, scale } = type;
  switch (type.category) {
    case 'integer':
      if (integerRange && Number(integerRange.min) > 0) return null;
      return buildNumberPattern(integerRange ? integerRange.max.length - 1 : Infinity, 0);
    case 'decimal':
    case 'float':
      if (type.floatBitCount === 32 || notationIndex === DECIMAL_COMMA_NOTATION_INDEX) return null;
      return buildNumberPattern(precision - (scale ?? 0), scale ?? Infinity);
    case 'date':
      return new RegExp(`^${DATE}$`);
    case 'timestamp':
      return new RegExp(`^${DATE}[ T]${TIME}$`);
    default:
      return null;
  }
}
