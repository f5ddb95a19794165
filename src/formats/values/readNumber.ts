import type { Readings } from './Readings';

/** The decimal point notation, then the decimal comma notation. Groups of two digits are the Indian style. */
const NOTATION_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?(e[+-]?\d+)?$/i,
  /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
];
export const DECIMAL_COMMA_NOTATION_INDEX = 1;
const CURRENCY_SIGN = /^([-−+(]?)[$€£¥￥₽₹]\s*|\s?[$€£¥￥₽₹](\)?)$/;
/** A leading or trailing minus sign, or an accountant's parentheses. */
const NEGATIVE_NUMBER = /^(?:[-−](.+)|(.+)-|\((.+)\))$/;
/** The common case, already in canonical form. Three digits after a point could be a group of thousands. */
const PLAIN_NUMBER = /^-?(?:0|[1-9]\d*)(?:\.(?:\d\d?|\d{4,}))?$/;
const NUMBER_CHARACTERS = /^[-−+(\d.,$€£¥￥₽₹][-−+()\d.,'’\seE$€£¥￥₽₹]*$/;

/** Reads a number as people write it, keeping every digit. `1,234` has the readings `1234` and `1.234`. */
export function readNumber(text: string): Readings {
  if (PLAIN_NUMBER.test(text)) {
    return text.includes('.') ? [text, null] : [text];
  }
  if (!NUMBER_CHARACTERS.test(text)) {
    return [];
  }
  const signedText = text.replace(CURRENCY_SIGN, '$1$2');
  const negativeMatch = NEGATIVE_NUMBER.exec(signedText);
  const magnitude = negativeMatch ? negativeMatch.slice(1).join('') : signedText.replace(/^\+/, '');

  return NOTATION_PATTERNS.map((pattern) => {
    const [, whole, fraction, exponent = ''] = pattern.exec(magnitude) ?? [];
    if (!whole && !fraction) {
      return null;
    }
    const wholeDigits = whole?.replace(/^0+|\D/g, '') || '0';
    return `${negativeMatch ? '-' : ''}${wholeDigits}${fraction ? `.${fraction}` : ''}${exponent}`;
  });
}
