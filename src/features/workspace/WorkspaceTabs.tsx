import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderScreenLayout } from '../../navigation/renderScreenLayout';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TabRequestHandler } from './TabRequestHandler';
import type { TabName, TabRoutes } from './tabs';
import { useWorkspace } from './WorkspaceContext';
import { WORKSPACE_FAMILIES } from './workspaceFamilies';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The navigator keeps its position in the tree with and without the sidebar, so a resize keeps every tab's state. */
export function WorkspaceTabs(): ReactNode {
  const { profile, hasSidebar, tabNames } = useWorkspace();
  const { tabs, ObjectList } = WORKSPACE_FAMILIES[profile.engine];
  const [focusedTabName, setFocusedTabName] = useState<TabName | null>(null);
  const tabBarPosition = useIsShortWindow() ? 'left' : 'bottom';
  return (
    <View style={styles.columns}>
      {hasSidebar && (
        <Sidebar tabName={focusedTabName}>
          <ObjectList />
        </Sidebar>
      )}
      <View style={styles.content}>
        <Tab.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false, tabBarPosition }}
          layout={({ navigation, children }) => (
            <TabRequestHandler onNavigate={navigation.navigate}>{children}</TabRequestHandler>
          )}
          screenLayout={renderScreenLayout}
          screenListeners={({ route }) => ({ focus: () => setFocusedTabName(route.name) })}
          tabBar={(props) => !hasSidebar && <TabBar position={tabBarPosition} {...props} />}
        >
          {tabNames.map((name) => {
            const component = tabs[name];
            return component && <Tab.Screen key={name} name={name} component={component} />;
          })}
        </Tab.Navigator>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
