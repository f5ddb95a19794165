import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { renderScreenLayout } from '../../navigation/renderScreenLayout';
import type { WorkspaceRoutes } from '../../navigation/routes';
import { ActivityScreen } from '../activity/ActivityScreen';
import { ImportScreen } from '../import/ImportScreen';
import { WorkspaceTabs } from './WorkspaceTabs';

const Stack = createNativeStackNavigator<WorkspaceRoutes>();

export function WorkspaceNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={WorkspaceTabs} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
