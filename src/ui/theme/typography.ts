import type { TextStyle } from 'react-native';

export const MONO_FONT_FAMILY = 'JetBrainsMono-Regular';

/** The advance width of a JetBrains Mono glyph divided by its font size. */
export const MONO_CHARACTER_WIDTH_RATIO = 0.6;

interface FontStyle extends Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'letterSpacing'> {
  fontSize: number;
  lineHeight: number;
}

const TEXT_VARIANTS = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 17 },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  footnote: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  code: { fontSize: 14, lineHeight: 22, fontFamily: MONO_FONT_FAMILY },
  mono: { fontSize: 13, lineHeight: 19, fontFamily: MONO_FONT_FAMILY },
  monoSmall: { fontSize: 11, lineHeight: 15, fontFamily: MONO_FONT_FAMILY },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getFontStyle(variant: TextVariant, fontScale: number): FontStyle {
  const style: FontStyle = TEXT_VARIANTS[variant];
  return { ...style, fontSize: style.fontSize * fontScale, lineHeight: Math.round(style.lineHeight * fontScale) };
}

/** The limit for text in bars that cannot grow or wrap: headers, tab bars and segmented controls. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** The font sizes that the user can choose for the editor and the terminal. */
export const CODE_FONT_SIZE_RANGE = { min: 8, max: 28 } as const;
