import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Screen } from '../../ui/Screen';
import { SIDEBAR_WIDTH } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { WorkspaceHeader } from './WorkspaceHeader';

export function Sidebar({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ width: SIDEBAR_WIDTH + insets.left, borderRightWidth: 1, borderColor: colors.border }}>
      <Screen insets={{ right: 0 }}>
        <WorkspaceHeader />
        <ErrorBoundary>{children}</ErrorBoundary>
      </Screen>
    </View>
  );
}
