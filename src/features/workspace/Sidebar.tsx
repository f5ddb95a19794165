import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SIDEBAR_WIDTH } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import type { TabName } from './tabs';
import { useStatusHeaderProps } from './useStatusHeaderProps';
import { useWorkspace, WorkspaceContext } from './WorkspaceContext';

/** The tabs that show the selected object, and so stay open when the sidebar opens another. */
const OBJECT_TAB_NAMES: (TabName | null)[] = ['Structure', 'ErDiagram'];

interface SidebarProps {
  tabName: TabName | null;
  children: ReactNode;
}

export function Sidebar({ tabName, children }: SidebarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerProps = useStatusHeaderProps();
  const workspace = useWorkspace();
  const listWorkspace = useMemo(
    () => (OBJECT_TAB_NAMES.includes(tabName) ? { ...workspace, openObject: workspace.selectObject } : workspace),
    [tabName, workspace],
  );
  return (
    <View style={{ width: SIDEBAR_WIDTH + insets.left, borderRightWidth: 1, borderColor: colors.border }}>
      <Screen insets={{ right: 0 }}>
        <Header {...headerProps} />
        <ErrorBoundary>
          <WorkspaceContext value={listWorkspace}>{children}</WorkspaceContext>
        </ErrorBoundary>
      </Screen>
    </View>
  );
}
