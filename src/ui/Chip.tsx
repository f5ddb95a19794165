import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { getHitSlop, RADIUS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

const PILL_HEIGHT = 32;
const SHAPES = {
  pill: { minHeight: PILL_HEIGHT, borderRadius: 999 },
  box: { minHeight: 40, borderRadius: RADIUS.control },
};

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Adds a remove button at the end. */
  onRemove?: () => void;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  tone?: Tone;
  /** `box` has the height and radius of a search field. */
  shape?: 'pill' | 'box';
  isSelected?: boolean;
  isMono?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  onRemove,
  icon,
  trailingIcon,
  isSelected,
  tone = isSelected ? 'accent' : 'neutral',
  shape = 'pill',
  isMono = false,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'text' : TONE_COLORS[tone].foreground;
  const { minHeight, borderRadius } = SHAPES[shape];
  const hitSlop = getHitSlop(PILL_HEIGHT);
  return (
    <View
      style={[
        styles.chip,
        onRemove && styles.removable,
        { borderRadius, backgroundColor: colors[TONE_COLORS[tone].background] },
        isSelected && { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
        style,
      ]}
    >
      <Touchable
        label={accessibilityLabel}
        aria-selected={isSelected}
        isDisabled={isDisabled}
        hitSlop={hitSlop}
        style={[styles.body, { minHeight }, onRemove && styles.removableBody]}
        onPress={onPress}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant={isMono ? 'mono' : 'control'}
          color={color}
          numberOfLines={1}
          style={[styles.label, !isMono && styles.medium]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </Touchable>
      {onRemove && (
        <Touchable label={t('removeItem', { name: label })} hitSlop={hitSlop} style={styles.remove} onPress={onRemove}>
          <Icon icon={X} size={15} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The body stretches across a column. In a row it would need `flexGrow`, which on a phone widens the chip itself.
  chip: { justifyContent: 'center', maxWidth: '100%' },
  removable: { flexDirection: 'row' },
  body: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 44,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  removableBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  medium: { fontWeight: '500' },
  remove: { width: PILL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
