import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { CodeText, type CodeTextProps } from './CodeText';
import { CARD_PADDING } from './theme/metrics';

interface CodeBlockProps extends Pick<CodeTextProps, 'code' | 'numberOfLines'> {
  /** When false, long lines scroll horizontally. */
  shouldWrap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Selectable code on a card. */
export function CodeBlock({ shouldWrap = true, style, ...codeProps }: CodeBlockProps): ReactNode {
  const text = <CodeText selectable {...codeProps} />;
  return (
    <Card isPadded={shouldWrap} style={style}>
      {shouldWrap ? (
        text
      ) : (
        <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
          {text}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scrollContent: { padding: CARD_PADDING },
});
