import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import type { ColorName } from './theme/colors';
import { createStyles } from './theme/createStyles';
import { TOUCH_TARGET_SIZE } from './theme/metrics';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary';
  color?: ColorName;
  iconSize?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'accent',
  iconSize = 22,
  isIconFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, variant === 'primary' && styles.primary, style]} {...touchableProps}>
      <Icon icon={icon} size={iconSize} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  primary: { borderRadius: TOUCH_TARGET_SIZE / 2, backgroundColor: colors.accent },
}));
