import { createI18n } from './createI18n';

// Hermes has none of these.
beforeAll(() => {
  for (const name of ['Locale', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames']) Reflect.deleteProperty(Intl, name);
});

test.each([
  ['en', 1, '_one'],
  ['de', 0, '_other'],
  ['fr', 0, '_one'],
  ['es', 1_000_000, '_many'],
  ['ru', 21, '_one'],
  ['ru', 3, '_few'],
  ['ru', 11, '_many'],
  ['ja', 1, '_other'],
  ['zh-Hans', 1, '_other'],
] as const)('in %s the count %d selects the %s key', (language, count, expected) => {
  expect(createI18n(language).services.pluralResolver.getSuffix(language, count)).toBe(expected);
});

test('an interpolated value is neither escaped nor interpreted', () => {
  expect(createI18n('en').t('removeItem', { name: `a < 'b' $t(save) {{name}} $&` })).toBe(
    `Remove a < 'b' $t(save) {{name}} $&`,
  );
});
