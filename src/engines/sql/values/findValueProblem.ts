import { encodeUtf8, parseHex } from '../../../encoding/bytes';
import { isValidJson, removeJsonStrings } from '../../../encoding/formatJson';
import type { ColumnType, ContainerType, TypeCategory } from '../catalog/Catalog';
import { isExactAsFloat, isIntegerInRange, isIntegerText, isNumberText, parseDecimal } from './decimals';
import { isCalendarDate } from './isCalendarDate';
import { listContainerParts } from './listContainerParts';

export type ValueProblem =
  | { code: 'notInteger' | 'notNumber' | 'notBoolean' | 'notEnumValue' | 'notJson' | 'notUuid' | 'notHex' }
  | { code: 'notDate' | 'notTime' | 'notTimestamp' | 'timeZoneNotStored' | 'floatNotExact' }
  | { code: 'outOfRange'; min: string; max: string }
  | { code: 'tooManyIntegerDigits' | 'tooManyFractionDigits' | 'tooLong' | 'tooManyBytes'; limit: number };

type ValueCheck = (type: ColumnType, text: string) => ValueProblem | null;

const TIME_PATTERN = /^(-?\d{1,3}):[0-5]\d(?::[0-5]\d(?:\.\d+)?)? ?(Z|[+-]\d\d(?::?\d\d){0,2})?$/;
const UUID_PATTERN = /^[0-9a-f]{8}(?:-?[0-9a-f]{4}){3}-?[0-9a-f]{12}$/i;
const EMBEDDED_NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/gi;
const INFINITY_PATTERN = /^[+-]?infinity$/i;
const ERA_PATTERN = / BC$/;
/** A dot that groups thousands, as in the money value `1.234,56 €`, starts no fraction. */
const FRACTION_PATTERN = /\.(?!\d{3}[.,]\d)\d+/g;
const OCTAL_BYTE_PATTERN = /^\\[0-3][0-7]{2}$/;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;
/** PostgreSQL stores a value of these categories exactly or refuses it, and accepts more notations than the app. */
const EXACT_CATEGORIES: TypeCategory[] = ['integer', 'boolean', 'enum', 'json', 'uuid', 'binary'];

const checkInteger: ValueCheck = ({ integerRange }, text) => {
  if (!isIntegerText(text)) return { code: 'notInteger' };
  return integerRange && !isIntegerInRange(text, integerRange) ? { code: 'outOfRange', ...integerRange } : null;
};

const checkNumber: ValueCheck = ({ precision, scale, floatBitCount, integerRange, hasSpecialValues }, text) => {
  if (hasSpecialValues && (text === 'NaN' || INFINITY_PATTERN.test(text))) return null;
  const decimal = parseDecimal(text);
  if (!decimal) return { code: 'notNumber' };
  if (decimal.digits === '') return null;
  if (scale !== undefined && -decimal.exponent > scale) return { code: 'tooManyFractionDigits', limit: scale };
  const integerDigitLimit = (precision ?? Infinity) - (scale ?? 0);
  if (decimal.digits.length + decimal.exponent > integerDigitLimit) {
    return { code: 'tooManyIntegerDigits', limit: integerDigitLimit };
  }
  if (integerRange && isIntegerInRange(text, integerRange)) return null;
  return floatBitCount && !isExactAsFloat(decimal, floatBitCount) ? { code: 'floatNotExact' } : null;
};

const checkNumberText: ValueCheck = ({ numberTextType }, text) =>
  numberTextType && isNumberText(text.trim()) ? checkNumber(numberTextType, text.trim()) : null;

const checkEachNumber: ValueCheck = (type, text) => {
  for (const numberText of text.match(EMBEDDED_NUMBER_PATTERN) ?? []) {
    const problem = checkNumber(type, numberText);
    if (problem) return problem;
  }
  return null;
};

const checkBoolean: ValueCheck = (type, text) => {
  if (type.integerRange) return isIntegerText(text) ? checkInteger(type, text) : { code: 'notBoolean' };
  return /^(t|f|true|false|1|0)$/i.test(text) ? null : { code: 'notBoolean' };
};

const checkLength: ValueCheck = ({ maxLength, maxByteCount, hasSpecialValues }, text) => {
  if (hasSpecialValues && OCTAL_BYTE_PATTERN.test(text)) return null;
  if (maxLength !== undefined && text.length > maxLength && Array.from(text).length > maxLength) {
    return { code: 'tooLong', limit: maxLength };
  }
  // A UTF-16 code unit takes at most 3 bytes in UTF-8.
  if (maxByteCount !== undefined && text.length * 3 > maxByteCount && encodeUtf8(text).length > maxByteCount) {
    return { code: 'tooManyBytes', limit: maxByteCount };
  }
  return null;
};

const checkEnum: ValueCheck = ({ enumValues = [] }, text) => {
  // MySQL's catalog reports each 4-byte character of a value, such as an emoji, as a question mark.
  const isListed = enumValues.includes(text) || enumValues.includes(text.replace(SURROGATE_PAIR_PATTERN, '?'));
  return isListed ? null : { code: 'notEnumValue' };
};

/** Checks every fraction in `text`: seconds or an amount of money. */
const checkFractions: ValueCheck = ({ scale }, text) => {
  const hasExcessDigit =
    scale !== undefined && text.match(FRACTION_PATTERN)?.some((part) => /[1-9]/.test(part.slice(scale + 1)));
  return hasExcessDigit ? { code: 'tooManyFractionDigits', limit: scale } : null;
};

function removeEra(type: ColumnType, text: string): string {
  return type.hasSpecialValues ? text.replace(ERA_PATTERN, '') : text;
}

const checkDate: ValueCheck = (type, text) => {
  if (type.hasSpecialValues && INFINITY_PATTERN.test(text)) return null;
  return isCalendarDate(removeEra(type, text), ERA_PATTERN.test(text)) ? null : { code: 'notDate' };
};

const checkTime: ValueCheck = (type, text) => {
  const [, hourText, offset] = TIME_PATTERN.exec(text) ?? [];
  if (hourText === undefined) return { code: 'notTime' };
  const isTimeOfDay =
    /^([01]?\d|2[0-3])$/.test(hourText) || (type.category === 'time' && /^24:00(:00)?(?![:.])/.test(text));
  if (type.isDuration ? Math.abs(Number(hourText)) > 838 : !isTimeOfDay) return { code: 'notTime' };
  return offset && !type.hasTimeZone ? { code: 'timeZoneNotStored' } : checkFractions(type, text);
};

const checkTimestamp: ValueCheck = (type, text) => {
  if (type.hasSpecialValues && INFINITY_PATTERN.test(text)) return null;
  const [, dateText = '', timeText = '00:00'] = /^([\d-]+)(?:[ T](.+))?$/.exec(removeEra(type, text)) ?? [];
  const timeProblem = checkTime(type, timeText);
  const isDate = isCalendarDate(dateText, ERA_PATTERN.test(text));
  return !isDate || timeProblem?.code === 'notTime' ? { code: 'notTimestamp' } : timeProblem;
};

const checkBinary: ValueCheck = ({ maxByteCount = Infinity }, text) => {
  const bytes = parseHex(text);
  if (!bytes) return { code: 'notHex' };
  return bytes.length > maxByteCount ? { code: 'tooManyBytes', limit: maxByteCount } : null;
};

const checkJson: ValueCheck = (type, text) => {
  if (!isValidJson(text)) return { code: 'notJson' };
  return type.floatBitCount ? checkEachNumber(type, removeJsonStrings(text)) : checkNumberText(type, text);
};

function checkContainer(container: ContainerType, containerText: string): ValueProblem | null {
  for (const { type, text } of listContainerParts(container, containerText)) {
    if (EXACT_CATEGORIES.includes(type.category)) continue;
    const problem = findValueProblem(type, type.category === 'text' ? text : text.trim());
    if (problem) return problem;
  }
  return null;
}

const checkOther: ValueCheck = (type, text) => {
  if (type.container) return checkContainer(type.container, text);
  if (type.hasNumberElements) return checkEachNumber(type, text);
  return checkNumberText(type, text) ?? checkFractions(type, text);
};

const VALUE_CHECKS: Record<TypeCategory, ValueCheck> = {
  integer: checkInteger,
  decimal: checkNumber,
  float: checkNumber,
  boolean: checkBoolean,
  text: checkLength,
  enum: checkEnum,
  date: checkDate,
  time: checkTime,
  timestamp: checkTimestamp,
  json: checkJson,
  uuid: (type, text) => (UUID_PATTERN.test(text) ? checkNumberText(type, text) : { code: 'notUuid' }),
  binary: checkBinary,
  other: checkOther,
};

/**
 * Returns why a column of `type` would reject, round or truncate `text`, or null. Engines do the last two without an
 * error. `text` is in canonical form: plain numbers, ISO dates, and hexadecimal digits for binary.
 */
export function findValueProblem(type: ColumnType, text: string): ValueProblem | null {
  return VALUE_CHECKS[type.category](type, text);
}
