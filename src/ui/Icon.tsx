import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'accent', isFilled = false }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} style={{ flexShrink: 0 }} />;
}
