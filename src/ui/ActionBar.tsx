import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from './theme/createStyles';
import { READABLE_WIDTH, SCREEN_MARGIN } from './theme/metrics';

interface ActionBarProps {
  children: ReactNode;
  /** A column stacks full-width buttons at a readable width. A row spans the window and wraps. */
  direction?: 'column' | 'row';
  style?: StyleProp<ViewStyle>;
}

export function ActionBar({ children, direction = 'column', style }: ActionBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[styles.content, styles[direction], style]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { width: '100%', gap: 10, paddingHorizontal: SCREEN_MARGIN },
  column: { maxWidth: READABLE_WIDTH, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', paddingVertical: 8 },
}));
