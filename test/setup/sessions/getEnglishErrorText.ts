import { createI18n } from '../../../src/i18n/createI18n';
import { getErrorText } from '../../../src/i18n/getErrorText';

const t = createI18n('en').getFixedT('en', 'errors');

/** Returns the text that a screen shows for `error`. */
export function getEnglishErrorText(error: unknown): string {
  return getErrorText(t, error);
}
