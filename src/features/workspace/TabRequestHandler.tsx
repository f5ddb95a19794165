import type { ReactNode } from 'react';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { dismissKeyboard } from '../../ui/dismissKeyboard';
import type { TabName } from './tabs';
import { useHandover } from './useHandover';
import { useWorkspace } from './WorkspaceContext';

interface TabRequestHandlerProps {
  onNavigate: (tabName: TabName) => void;
  children: ReactNode;
}

/** Carries out `openTab`, also when another screen covers the tabs. */
export function TabRequestHandler({ onNavigate, children }: TabRequestHandlerProps): ReactNode {
  const stackNavigation = useWorkspaceNavigation();
  useHandover(useWorkspace().requestedTab, (tabName) => {
    dismissKeyboard();
    if (!stackNavigation.isFocused()) stackNavigation.popTo('Tabs');
    onNavigate(tabName);
  });
  return children;
}
