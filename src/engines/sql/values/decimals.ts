const NUMBER_PATTERN = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d+))?$/i;

/** The number `digits` × 10^`exponent`. `digits` has no leading or trailing zeros and is empty for zero. */
export interface Decimal {
  isNegative: boolean;
  digits: string;
  exponent: number;
}

export function isNumberText(text: string): boolean {
  return NUMBER_PATTERN.test(text);
}

export function isIntegerText(text: string): boolean {
  return /^[+-]?\d+$/.test(text);
}

export function isIntegerInRange(text: string, range: { min: string; max: string }): boolean {
  if (!isIntegerText(text)) return false;
  // An import checks every cell, and BigInt is slow. Rounding keeps order, so only a value at a bound needs it.
  if (Number(text) > Number(range.min) && Number(text) < Number(range.max)) return true;
  return BigInt(text) >= BigInt(range.min) && BigInt(text) <= BigInt(range.max);
}

export function parseDecimal(text: string): Decimal | null {
  const match = NUMBER_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, integerDigits = '', fractionDigits = '', exponentText = '0'] = match;
  const paddedDigits = (integerDigits + fractionDigits).replace(/^0+/, '');
  const digits = paddedDigits.replace(/0+$/, '');
  if (digits === '') return { isNegative: false, digits, exponent: 0 };
  const exponent = Number(exponentText) - fractionDigits.length + paddedDigits.length - digits.length;
  return { isNegative: sign === '-', digits, exponent };
}

/** True when the nearest binary floating-point number reads back with the same digits. */
export function isExactAsFloat(decimal: Decimal, bitCount: 32 | 64): boolean {
  if (decimal.digits === '') return true;
  if (decimal.digits.length > (bitCount === 32 ? 9 : 17)) return false;
  const value = Number(`${decimal.digits}e${decimal.exponent}`);
  const stored = parseDecimal((bitCount === 32 ? Math.fround(value) : value).toExponential(decimal.digits.length - 1));
  return stored?.digits === decimal.digits && stored.exponent === decimal.exponent;
}
