import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { WHITE } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'iconColor' | 'subtitle' | 'isDisabled'> {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ label, value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      title={label}
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} thumbColor={WHITE} trackColor={{ false: colors.borderStrong, true: colors.accent }} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
