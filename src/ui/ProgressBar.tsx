import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Pulse } from './Pulse';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

const INDETERMINATE_PERCENTAGE = 35;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null when the total is unknown. */
  fraction: number | null;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'accent', style }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = fraction === null ? null : Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  const bar = (
    <View
      style={[styles.bar, { width: `${percentage ?? INDETERMINATE_PERCENTAGE}%`, backgroundColor: colors[color] }]}
    />
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      {...(percentage !== null && { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percentage })}
      style={[styles.bar, { backgroundColor: colors.fill }, style]}
    >
      {percentage === null ? <Pulse style={styles.indeterminate}>{bar}</Pulse> : bar}
    </View>
  );
}

const styles = StyleSheet.create({
  indeterminate: { alignItems: 'center' },
  bar: { height: 5, minWidth: 3, borderRadius: 3, overflow: 'hidden' },
});
