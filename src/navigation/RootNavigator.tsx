import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { AiConsentsScreen } from '../features/ai/AiConsentsScreen';
import { AiModelScreen } from '../features/ai/model/AiModelScreen';
import { AiProviderScreen } from '../features/ai/providers/AiProviderScreen';
import { ConnectionsScreen } from '../features/connections/ConnectionsScreen';
import { KnownHostsScreen } from '../features/connections/KnownHostsScreen';
import { ProfileEditorScreen } from '../features/connections/ProfileEditorScreen';
import { LicensesScreen } from '../features/settings/licenses/LicensesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TerminalScreen } from '../features/terminal/TerminalScreen';
import { WorkspaceScreen } from '../features/workspace/WorkspaceScreen';
import { useTheme } from '../ui/theme/ThemeProvider';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="KnownHosts" component={KnownHostsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="AiProvider" component={AiProviderScreen} />
        <Stack.Screen name="AiModel" component={AiModelScreen} />
        <Stack.Screen name="AiConsents" component={AiConsentsScreen} />
        {/* On iOS 26 a swipe anywhere would go back, which competes with panning the grid and the diagram. */}
        <Stack.Screen name="Workspace" component={WorkspaceScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Terminal" component={TerminalScreen} options={{ fullScreenGestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
