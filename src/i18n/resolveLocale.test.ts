import { resolveLocale } from './resolveLocale';

test.each([
  [['de-AT', 'en-US'], { language: 'de', formatTag: 'de-AT' }],
  [['pt-BR', 'es-MX'], { language: 'es', formatTag: 'es-MX' }],
  [['zh-Hans-CN'], { language: 'zh-Hans', formatTag: 'zh-Hans-CN' }],
  [['zh-CN'], { language: 'zh-Hans', formatTag: 'zh-CN' }],
  [['zh-Hant-TW', 'ja-JP'], { language: 'ja', formatTag: 'ja-JP' }],
  [['ko-KR'], { language: 'en', formatTag: 'en' }],
  [[], { language: 'en', formatTag: 'en' }],
])('the system preference picks the first supported language of %j', (deviceTags, expected) => {
  expect(resolveLocale('system', deviceTags)).toEqual(expected);
});

test('a chosen language overrides the device', () => {
  expect(resolveLocale('ru', ['en-US'])).toEqual({ language: 'ru', formatTag: 'ru' });
});

test('a chosen language keeps the region that the device has for it', () => {
  expect(resolveLocale('en', ['de-DE', 'en-GB'])).toEqual({ language: 'en', formatTag: 'en-GB' });
});
