import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { getFontStyle, type TextVariant } from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  maxFontScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontScale = Infinity,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const fontStyle = getFontStyle(variant, Math.min(fontScale, maxFontScale));
  return (
    <NativeText
      allowFontScaling={false}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
