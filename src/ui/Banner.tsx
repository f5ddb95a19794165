import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type Action, Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { createStyles } from './theme/createStyles';
import { CARD_PADDING, RADIUS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.body}>
        <Icon icon={icon} size={message ? 20 : 18} color={foreground} />
        <View style={styles.texts}>
          <Text variant="control" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button variant="surface" size="small" color={foreground} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingLeft: CARD_PADDING,
    paddingRight: 10,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  body: {
    flexGrow: 1,
    maxWidth: '100%',
    flexBasis: 150 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flex: 1 },
}));
