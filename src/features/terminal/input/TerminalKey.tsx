import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Key } from '../../../ui/KeyBar';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeProvider';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 50;

interface TerminalKeyProps {
  label: string;
  legend: string | IconComponent;
  /** Set only for a key that toggles. */
  isActive?: boolean;
  shouldRepeat?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function TerminalKey(props: TerminalKeyProps): ReactNode {
  const { label, legend, isActive, shouldRepeat, style, onPress } = props;
  const { playHaptic } = useServices();
  const { colors } = useTheme();
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  const color = isActive ? 'onAccent' : 'text';

  useEffect(() => {
    if (!isHeld) return;
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Key
      label={label}
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      delayLongPress={REPEAT_DELAY_MS}
      style={[style, isActive && { backgroundColor: colors.accent }]}
      // With a mouse, a press would move the focus from the input to the key.
      onPointerDown={(event) => event.preventDefault()}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      onLongPress={shouldRepeat ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
    >
      {typeof legend === 'string' ? (
        <Text variant="mono" color={color} maxFontScale={1}>
          {legend}
        </Text>
      ) : (
        <Icon icon={legend} size={17} color={color} />
      )}
    </Key>
  );
}
