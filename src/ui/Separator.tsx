import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme/ThemeProvider';

/** Left insets that align a separator with the text of a row. */
export const SEPARATOR_INSET = { text: 14, icon: 46, tile: 66 } as const;

export function Separator({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }} />;
}
