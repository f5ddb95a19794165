import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { BAR_MAX_FONT_SCALE } from './theme/typography';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  /** The size at font scale 1. An icon grows with the text, as far as a bar allows. */
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'accent', isFilled = false }: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const scaledSize = size * Math.min(Math.max(fontScale, 1), BAR_MAX_FONT_SCALE);
  return (
    <Glyph size={scaledSize} color={colors[color]} fill={isFilled ? colors[color] : 'none'} style={{ flexShrink: 0 }} />
  );
}
