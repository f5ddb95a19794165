import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface RowProgressProps {
  label: string;
  rowCount: number;
  totalRowCount?: number | null;
}

export function RowProgress({ label, rowCount, totalRowCount }: RowProgressProps): ReactNode {
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={label}
        fraction={totalRowCount && rowCount <= totalRowCount ? rowCount / totalRowCount : null}
      />
      <Text variant="caption" color="textMuted" align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: 8, paddingVertical: 4 },
  label: { fontVariant: ['tabular-nums'] },
});
