import { readFileSync } from 'node:fs';
import { readBundledJson } from '../../test/setup/services/readBundledJson';
import { type Language, LANGUAGES } from '../storage/createSettingsStore';
import en from './en.json';
import { readTexts } from './readTexts';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Matches `{{name}}`, `{{count, number}}` and the tags of a `Trans` component. */
const PLACEHOLDER = /\{\{.+?\}\}|<\/?\w+>/g;

function listTexts(resource: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : listTexts(value, `${keyPrefix}${name}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

function listPermissionKeys(language: Language): string[] {
  const permissions = JSON.parse(readFileSync(`assets/permissions/${language}.json`, 'utf8')) as object;
  return listTexts(permissions).map(([key]) => key);
}

const ENGLISH_TEXTS = new Map(listTexts(en));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = listTexts(readTexts(language, readBundledJson));
  const keys = texts.map(([key]) => key);
  const pluralRules = new Intl.PluralRules(language);
  const { pluralCategories } = pluralRules.resolvedOptions();
  const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
  );

  /** A singular text can omit the count, unless its category also covers counts such as 21. */
  function listRequiredPlaceholders(key: string, text: string): string[] {
    const isCountOptional = key.endsWith('_one') && pluralRules.select(21) !== 'one';
    return listPlaceholders(text).filter((placeholder) => !(isCountOptional && /^\{\{count\b/.test(placeholder)));
  }

  test('has every English key, in each of its plural categories', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key or plural category', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of each English text', () => {
    const mismatchedTexts = texts.filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other')) ?? text;
      return listRequiredPlaceholders(key, text).join() !== listRequiredPlaceholders(key, englishText).join();
    });

    expect(mismatchedTexts).toEqual([]);
  });

  test('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every permission text', () => {
    expect(listPermissionKeys(language)).toEqual(listPermissionKeys('en'));
  });
});
