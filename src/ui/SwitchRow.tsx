import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { ListRow, type ListRowProps } from './ListRow';
import { WHITE } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors, shouldReduceMotion } = useTheme();
  const transitionDuration = shouldReduceMotion ? '0ms' : '160ms';
  const backgroundColor = isOn ? colors.accent : colors.borderStrong;
  const transform = [{ translateX: isOn ? THUMB_TRAVEL : 0 }];
  return (
    <Animated.View
      style={[styles.track, { backgroundColor, transitionProperty: 'backgroundColor', transitionDuration }]}
    >
      <Animated.View style={[styles.thumb, { transform, transitionProperty: 'transform', transitionDuration }]} />
    </Animated.View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'subtitle' | 'isDisabled'> {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({ label, value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      title={label}
      isChecked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderRadius: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE,
    backgroundColor: WHITE,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
