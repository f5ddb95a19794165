import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from './Text';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

export interface CodeSpan {
  text: string;
  color?: ColorName;
}

export interface CodeTextProps extends Omit<TextProps, 'children'> {
  code: string | readonly CodeSpan[];
}

export function CodeText({ code, ...textProps }: CodeTextProps): ReactNode {
  const { colors } = useTheme();
  const spans: readonly CodeSpan[] = typeof code === 'string' ? [{ text: code }] : code;
  return (
    <Text variant="mono" {...textProps}>
      {spans.map(({ text, color }, index) =>
        color ? (
          <NativeText key={index} style={{ color: colors[color] }}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
