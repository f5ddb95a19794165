// Hermes has no `Intl.PluralRules`. Forcing the polyfill makes tests use the same rules as a phone.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import type { Language } from '../storage/createSettingsStore';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'shared';
    resources: typeof en;
  }
}

export function createI18n(language: Language, texts: ResourceLanguage = en): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en, [language]: texts },
    ns: Object.keys(en),
    defaultNS: 'shared',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
