import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createStyles } from './theme/createStyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress' | 'onLongPress'> {
  label: string;
  /** `highlight` suits rows, and `fade` suits controls that have a shape of their own. */
  feedback?: 'fade' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The base of every control: a role, a label, a pressed state and haptic feedback on a long press. */
export function Touchable({
  label,
  feedback = 'fade',
  isDisabled = false,
  style,
  onPress,
  onLongPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const services = useServices();

  function handleLongPress(): void {
    services.playHaptic('longPress');
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.fill },
  disabled: { opacity: 0.4 },
}));
