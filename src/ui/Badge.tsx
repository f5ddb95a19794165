import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Fits a line of a header: no taller than its text, which does not scale. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, isCompact = false, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={11} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        maxFontScale={isCompact ? 1 : undefined}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  compact: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: 5 },
  label: { flexShrink: 1 },
});
