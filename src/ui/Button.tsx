import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { getHitSlop, RADIUS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

const SMALL_HEIGHT = 36;

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'fill' },
  soft: { foreground: 'accent', background: 'accentSoft' },
  plain: { foreground: 'accent', background: null },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  dangerPlain: { foreground: 'danger', background: null },
  warning: { foreground: 'onAccent', background: 'warning' },
  warningPlain: { foreground: 'warning', background: null },
  surface: { foreground: 'text', background: 'surface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

/** What a component needs to draw a button of its own style. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  /** Replaces the variant's text color. */
  color?: ColorName;
  isIconFilled?: boolean;
  /** Replaces `label` for screen readers where several buttons show the same text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  color = VARIANT_COLORS[variant].foreground,
  isIconFilled,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      hitSlop={isSmall ? getHitSlop(SMALL_HEIGHT) : 0}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={isSmall ? 16 : 19} color={color} isFilled={isIconFilled} />}
      <Text variant={isSmall ? 'control' : 'bodyStrong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7, maxWidth: '100%' },
  large: { minHeight: 50, paddingHorizontal: 20, paddingVertical: 8, borderRadius: RADIUS.button },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: 13, paddingVertical: 4, borderRadius: 11 },
  label: { flexShrink: 1 },
});
