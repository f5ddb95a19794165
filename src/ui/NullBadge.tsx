import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { createStyles } from './theme/createStyles';

interface NullBadgeProps {
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** SQL NULL. Its outline and typeface tell it apart from the text `NULL`. */
export function NullBadge({ color = 'textMuted', style }: NullBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="badge" color={color} numberOfLines={1} style={[styles.badge, style]}>
      NULL
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.borderStrong,
  },
}));
