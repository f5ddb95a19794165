import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SIDEBAR_WIDTH } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useStatusHeaderProps } from './useStatusHeaderProps';

export function Sidebar({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerProps = useStatusHeaderProps();
  return (
    <View style={{ width: SIDEBAR_WIDTH + insets.left, borderRightWidth: 1, borderColor: colors.border }}>
      <Screen insets={{ right: 0 }}>
        <Header {...headerProps} />
        <ErrorBoundary>{children}</ErrorBoundary>
      </Screen>
    </View>
  );
}
