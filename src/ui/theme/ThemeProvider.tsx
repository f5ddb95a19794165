import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { createRequiredContext } from '../../services/createRequiredContext';
import type { ThemePreference } from '../../services/Services';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

const MAX_FONT_SCALE = 2;
const LARGE_TEXT_FONT_SCALE = 1.35;
const WIDE_WINDOW_WIDTH = 700;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system font scale. `Text` and `TextInput` apply it, so a computed height can use the same factor. */
  fontScale: number;
  /** True when text is so large that parts which share a line need a line each. */
  isLargeText: boolean;
  isWideWindow: boolean;
  shouldReduceMotion: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

function useShouldReduceMotion(): boolean {
  const [shouldReduceMotion, setShouldReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setShouldReduceMotion(true);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setShouldReduceMotion);
    return () => subscription.remove();
  }, []);
  return shouldReduceMotion;
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const window = useWindowDimensions();
  const shouldReduceMotion = useShouldReduceMotion();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const isWideWindow = window.width >= WIDE_WINDOW_WIDTH;

  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
      isWideWindow,
      shouldReduceMotion,
    }),
    [isDark, fontScale, isWideWindow, shouldReduceMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
