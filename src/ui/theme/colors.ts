export const LIGHT_COLORS = {
  background: '#F3F4F8',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  sheet: '#F3F4F8',
  fill: '#E8EAF1',
  fillSelected: '#FFFFFF',
  stripe: '#F9FAFC',
  border: '#E0E3EB',
  borderStrong: '#BFC4D1',
  backdrop: 'rgba(11, 13, 18, 0.5)',
  text: '#12151D',
  textMuted: '#5C6476',
  accent: '#3F4FDB',
  accentSoft: '#EAECFD',
  onAccent: '#FFFFFF',
  success: '#0F7546',
  successSoft: '#E1F5EA',
  warning: '#8F5400',
  warningSoft: '#FFF1D3',
  danger: '#C0262F',
  dangerSoft: '#FDE9E9',
  syntaxKeyword: '#7A36CC',
  syntaxString: '#0F7546',
  syntaxNumber: '#0A62B8',
  syntaxFunction: '#AD4A12',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0D12',
  surface: '#151821',
  surfaceRaised: '#1C202B',
  sheet: '#12151C',
  fill: '#252A37',
  fillSelected: '#3A4052',
  stripe: '#181C26',
  border: '#282D3A',
  borderStrong: '#434959',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#EDEFF5',
  textMuted: '#99A1B5',
  accent: '#909CFF',
  accentSoft: '#222750',
  onAccent: '#0B0D12',
  success: '#5BD69A',
  successSoft: '#123024',
  warning: '#F7BE55',
  warningSoft: '#372A10',
  danger: '#FF8585',
  dangerSoft: '#3C181C',
  syntaxKeyword: '#C9A0FF',
  syntaxString: '#7FDCA8',
  syntaxNumber: '#79BEFF',
  syntaxFunction: '#FFB27A',
};

export const WHITE = '#FFFFFF';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};
