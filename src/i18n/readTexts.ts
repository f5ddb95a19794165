import type { ResourceLanguage } from 'i18next';
import type { Services } from '../services/Services';
import type { Language } from '../storage/createSettingsStore';
import en from './en.json';

/** Android allows only lowercase letters, digits and `_` in the name of a translation's file. */
export function readTexts(language: Language, readBundledJson: Services['readBundledJson']): ResourceLanguage {
  if (language === 'en') return en;
  return readBundledJson(`${language.toLowerCase().replace('-', '_')}.json`) as ResourceLanguage;
}
