import type { ColumnType } from './Catalog';

export function getIntegerRange(bitCount: number, isUnsigned = false): NonNullable<ColumnType['integerRange']> {
  const limit = 1n << BigInt(isUnsigned ? bitCount : bitCount - 1);
  return { min: isUnsigned ? '0' : String(-limit), max: String(limit - 1n) };
}
