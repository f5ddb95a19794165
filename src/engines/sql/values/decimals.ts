const NUMBER_PATTERN = /^[+-]?(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d+))?$/i;
const MAX_FLOAT_DIGIT_COUNT = 17;

/** The magnitude `digits` × 10^`exponent`. `digits` has no leading or trailing zeros and is empty for zero. */
interface Decimal {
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
  // BigInt is slow, and on Hermes it throws at 20,000 digits. Rounding keeps order, so only a value at a bound needs it.
  const value = Number(text);
  const min = Number(range.min);
  const max = Number(range.max);
  if (value !== min && value !== max) return value > min && value < max;
  return BigInt(text) >= BigInt(range.min) && BigInt(text) <= BigInt(range.max);
}

export function parseDecimal(text: string): Decimal | null {
  const match = NUMBER_PATTERN.exec(text);
  if (!match) return null;
  const [, integerDigits = '', fractionDigits = '', exponentText = '0'] = match;
  const paddedDigits = (integerDigits + fractionDigits).replace(/^0+/, '');
  // `/0+$/` takes quadratic time on a long run of zeros within the digits.
  const digits = paddedDigits.slice(0, paddedDigits.search(/[1-9]0*$/) + 1);
  if (digits === '') return { digits, exponent: 0 };
  const exponent = Number(exponentText) - fractionDigits.length + paddedDigits.length - digits.length;
  return { digits, exponent };
}

function isSameNumber(text: string, digits: string, exponent: number): boolean {
  const decimal = parseDecimal(text);
  return decimal?.digits === digits && decimal.exponent === exponent;
}

/** True when the nearest binary floating-point number reads back with the same digits. */
export function isExactAsFloat(decimal: Decimal, bitCount: 32 | 64): boolean {
  if (decimal.digits === '') return true;
  if (decimal.digits.length > MAX_FLOAT_DIGIT_COUNT) return false;
  const value = Number(`${decimal.digits}e${decimal.exponent}`);
  const stored = bitCount === 32 ? Math.fround(value) : value;
  return (
    isSameNumber(stored.toExponential(decimal.digits.length - 1), decimal.digits, decimal.exponent) ||
    isSameNumber(stored.toExponential(), decimal.digits, decimal.exponent) ||
    // Servers round a tie to even and JavaScript rounds it up, so 2714920.25 reads back as 2714920.2.
    (/[2468]$/.test(decimal.digits) &&
      isSameNumber(stored.toExponential(30), `${decimal.digits}5`, decimal.exponent - 1))
  );
}
