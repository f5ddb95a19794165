import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useTheme } from './theme/ThemeProvider';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface PulseProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades its content in and out while work of unknown length runs. */
export function Pulse({ style, children }: PulseProps): ReactNode {
  const { shouldReduceMotion } = useTheme();
  return <Animated.View style={[style, !shouldReduceMotion && PULSE_ANIMATION]}>{children}</Animated.View>;
}
