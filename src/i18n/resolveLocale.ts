import { type Language, LANGUAGES, type Settings } from '../storage/createSettingsStore';

export interface Locale {
  language: Language;
  /** The BCP 47 tag for number and date formats. It has the device's region where the device lists `language`. */
  formatTag: string;
}

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/i;

function findLanguage(tag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_TAG.test(tag)) return undefined;
  const [primarySubtag] = tag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language.split('-')[0] === primarySubtag);
}

export function resolveLocale(preference: Settings['language'], deviceTags: string[]): Locale {
  const language = preference === 'system' ? (deviceTags.map(findLanguage).find(Boolean) ?? 'en') : preference;
  return { language, formatTag: deviceTags.find((tag) => findLanguage(tag) === language) ?? language };
}
