import { useEffect, useEffectEvent } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../theme/ThemeProvider';
import type { SheetPresence } from './SheetHost';

export const ENTER_DURATION_MS = 280;
const EXIT_DURATION_MS = 180;
const DISMISS_DISTANCE = 100;
/** A flick counts as the distance that it would travel in this time. */
const FLICK_PROJECTION_SECONDS = 0.15;
const EASING = Easing.out(Easing.cubic);

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetMotion {
  backdropStyle: AnimatedViewStyle;
  panelStyle: AnimatedViewStyle;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
  createSwipeGesture: () => PanGesture;
}

export function useSheetMotion({ isOpen, onExited }: SheetPresence, onSwipeDown: () => void): SheetMotion {
  const { isWideWindow, shouldReduceMotion } = useTheme();
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(1000);
  const reportExit = useEffectEvent(onExited);

  useEffect(() => {
    const fullDuration = isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    const duration = shouldReduceMotion ? 0 : fullDuration;
    visibility.set(withTiming(isOpen ? 1 : 0, { duration, easing: EASING }));
    if (isOpen) return;
    const timer = setTimeout(() => reportExit(), duration);
    return () => clearTimeout(timer);
  }, [isOpen, shouldReduceMotion, visibility]);

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: visibility.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => {
    const travelDistance = isWideWindow ? 24 : panelHeight.get();
    return {
      opacity: isWideWindow ? visibility.get() : 1,
      transform: [{ translateY: (1 - visibility.get()) * travelDistance + dragOffset.get() }],
    };
  });

  function createSwipeGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(16)
      .failOffsetX([-20, 20])
      .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
      .onEnd((event, isCompleted) => {
        const projectedDistance = event.translationY + event.velocityY * FLICK_PROJECTION_SECONDS;
        if (isCompleted && projectedDistance > DISMISS_DISTANCE) scheduleOnRN(onSwipeDown);
        dragOffset.set(withTiming(0, { duration: ENTER_DURATION_MS }));
      });
  }

  return {
    backdropStyle,
    panelStyle,
    handlePanelLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
    createSwipeGesture,
  };
}
