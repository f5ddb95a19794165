import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { MONO_FONT_FAMILY } from '../../../ui/theme/typography';
import type { TextSpan } from './parseAnswer';

export function SpanText({ spans, ...textProps }: TextProps & { spans: TextSpan[] }): ReactNode {
  const styles = useStyles();
  return (
    <Text selectable {...textProps}>
      {spans.map((span, index) => (
        <NativeText key={index} style={span.styles.map((name) => styles[name])}>
          {span.text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: { fontFamily: MONO_FONT_FAMILY, fontSize: 14 * fontScale, fontWeight: '400', backgroundColor: colors.fill },
}));
