import { readBundledJson } from '../../test/setup/services/readBundledJson';
import type { Language } from '../storage/createSettingsStore';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import { readTexts } from './readTexts';

function getFormatters(language: Language) {
  const i18n = createI18n(language, readTexts(language, readBundledJson));
  return createFormatters({ language, formatTag: language }, i18n.getFixedT(language));
}

test.each([
  ['en', 860, '860'],
  ['en', 61_200, '61K'],
  ['en', 999_999, '1M'],
  ['en', -1_240_000, '-1.2M'],
  ['de', 1_240_000, '1,2\u00A0Mio.'],
  ['ja', 9_000, '9,000'],
  ['ja', 1_240_000, '124万'],
  ['zh-Hans', 310_000_000, '3.1亿'],
] as const)('the compact count in %s for %d is %s', (language, count, expected) => {
  expect(getFormatters(language).formatCompactCount(count)).toBe(expected);
});

test('a count has the group separator of the locale', () => {
  expect(getFormatters('de').formatCount(1_204_000)).toBe('1.204.000');
});

test.each([
  [0, '0\u00A0B'],
  [1023, '1,023\u00A0B'],
  [96 * 1024, '96\u00A0KB'],
  [1024 ** 2 - 1, '1\u00A0MB'],
  [1.25 * 1024 ** 3, '1.3\u00A0GB'],
])('%d bytes read as %s', (byteCount, expected) => {
  expect(getFormatters('en').formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [0.42, '0.4\u00A0ms'],
  [412, '412\u00A0ms'],
  [1234, '1.2\u00A0s'],
  [59_900, '1\u00A0min'],
  [14 * 60_000, '14\u00A0min'],
  [48 * 3_600_000, '2\u00A0d'],
])('a duration of %d ms reads as %s', (durationMs, expected) => {
  expect(getFormatters('en').formatDuration(durationMs)).toBe(expected);
});

test.each([
  [42_900, '0:42'],
  [3_723_000, '1:02:03'],
])('an elapsed time of %d ms reads as %s', (durationMs, expected) => {
  expect(getFormatters('en').formatElapsedTime(durationMs)).toBe(expected);
});

test('a date has the order of the locale', () => {
  expect(getFormatters('ja').formatDate(new Date(2026, 10, 3))).toBe('2026年11月3日');
});
