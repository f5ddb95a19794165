import { DARK_COLORS, LIGHT_COLORS, WHITE } from './colors';

export const LIGHT_ANSI_COLORS = {
  black: LIGHT_COLORS.text,
  red: LIGHT_COLORS.danger,
  green: LIGHT_COLORS.success,
  yellow: LIGHT_COLORS.warning,
  blue: LIGHT_COLORS.syntaxNumber,
  magenta: LIGHT_COLORS.syntaxKeyword,
  cyan: '#0B6E7D',
  white: '#C9CDD8',
  brightBlack: LIGHT_COLORS.textMuted,
  brightRed: '#CF2F38',
  brightGreen: '#0E7C49',
  brightYellow: '#9A5F00',
  brightBlue: '#1268CC',
  brightMagenta: '#8A45DB',
  brightCyan: '#08778A',
  brightWhite: WHITE,
};

export const DARK_ANSI_COLORS: typeof LIGHT_ANSI_COLORS = {
  black: DARK_COLORS.surfaceRaised,
  red: DARK_COLORS.danger,
  green: DARK_COLORS.success,
  yellow: DARK_COLORS.warning,
  blue: DARK_COLORS.syntaxNumber,
  magenta: DARK_COLORS.syntaxKeyword,
  cyan: '#62D4E3',
  white: '#C9CDD8',
  brightBlack: '#7D869C',
  brightRed: '#FF9C9C',
  brightGreen: DARK_COLORS.syntaxString,
  brightYellow: '#FFD37F',
  brightBlue: '#94CBFF',
  brightMagenta: '#D8B8FF',
  brightCyan: '#8AE3EE',
  brightWhite: WHITE,
};
