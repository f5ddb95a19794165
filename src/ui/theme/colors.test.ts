import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './colors';

const WCAG_AA_CONTRAST = 4.5;
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceRaised', 'sheet', 'fill', 'stripe'];
const SOFT_SURFACES: ColorName[] = ['accentSoft', 'successSoft', 'warningSoft', 'dangerSoft'];
const STATUS_COLORS: ColorName[] = ['accent', 'success', 'warning', 'danger'];
const SYNTAX_COLORS: ColorName[] = ['syntaxKeyword', 'syntaxString', 'syntaxNumber', 'syntaxFunction'];

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('the contrast formula gives 4.54 for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each([
    ['text on a surface', listPairs(['text', 'textMuted', ...STATUS_COLORS, ...SYNTAX_COLORS], SURFACES)],
    ['text on a tinted row', listPairs(['text', 'textMuted', ...SYNTAX_COLORS], SOFT_SURFACES)],
    ['a badge or banner', Object.values(TONE_COLORS)],
    ['a filled button', listPairs(['onAccent'], STATUS_COLORS)],
    ['a selected segment', listPairs(['text'], ['fillSelected'])],
  ])('%s meets WCAG AA', (_usage, pairs) => {
    const failures = pairs.filter(
      (pair) => getContrast(colors[pair.foreground], colors[pair.background]) < WCAG_AA_CONTRAST,
    );

    expect(failures).toEqual([]);
  });
});
