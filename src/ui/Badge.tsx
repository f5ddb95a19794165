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
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, maxFontScale, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={11} color={foreground} />}
      <Text variant="badge" color={foreground} maxFontScale={maxFontScale} numberOfLines={1} style={styles.label}>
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
  label: { flexShrink: 1 },
});
