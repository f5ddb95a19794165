import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { getHitSlop, TOUCH_TARGET_SIZE } from './theme/metrics';
import { BAR_MAX_FONT_SCALE } from './theme/typography';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT = 30;
const SEGMENT_HIT_SLOP = { top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT) };

interface Segment<Value> {
  value: Value;
  label: string;
  /** Is drawn in place of the label. */
  icon?: IconComponent;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'radiogroup' | 'tablist';
  /** Set it inside a row, where on a phone the growing segments would make the control take the whole line. */
  shouldFitContent?: boolean;
  segmentMinWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
  shouldFitContent = false,
  segmentMinWidth = TOUCH_TARGET_SIZE,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const segmentSize = { flexGrow: shouldFitContent ? 0 : 1, minWidth: segmentMinWidth };
  return (
    <View role={role} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            {...(role === 'tablist'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            isDisabled={option.isDisabled}
            hitSlop={SEGMENT_HIT_SLOP}
            style={[styles.segment, segmentSize, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.icon ? (
              <Icon icon={option.icon} size={16} color="text" />
            ) : (
              <Text variant="label" align="center" maxFontScale={BAR_MAX_FONT_SCALE}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', maxWidth: '100%', padding: 2, borderRadius: 11, backgroundColor: colors.fill },
  segment: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.fillSelected, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)' },
}));
