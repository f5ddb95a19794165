import { useMemo } from 'react';
import type { TerminalAppearance } from '../../../services/TerminalView';
import { DARK_ANSI_COLORS, LIGHT_ANSI_COLORS } from '../../../ui/theme/ansiColors';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useSettings } from '../../settings/useSettings';

/** A terminal loses columns as its font grows, and the user can still pinch beyond this. */
const MAX_SYSTEM_FONT_SCALE = 1.3;

export function useTerminalAppearance(): TerminalAppearance {
  const { colors, isDark, fontScale } = useTheme();
  const [{ terminalFontSize }] = useSettings();
  const fontSize = Math.round(terminalFontSize * Math.min(fontScale, MAX_SYSTEM_FONT_SCALE));
  return useMemo(
    () => ({ fontSize, colors, ansiColors: isDark ? DARK_ANSI_COLORS : LIGHT_ANSI_COLORS }),
    [colors, fontSize, isDark],
  );
}
