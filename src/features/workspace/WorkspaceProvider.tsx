import { type ReactNode, useCallback, useMemo, useReducer, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DatabaseSession } from '../../sessions/DatabaseSession';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { useToast } from '../../ui/useToast';
import { useIsAiAvailable } from '../ai/useIsAiAvailable';
import { createWorkspaceActions } from './createWorkspaceActions';
import { EMPTY_SELECTION, reduceSelection } from './reduceSelection';
import { TAB_NAMES } from './tabs';
import { LeaveGuardContext, useLeaveGuardRegistry } from './useLeaveGuard';
import { type Workspace, WorkspaceContext } from './WorkspaceContext';
import { WORKSPACE_FAMILIES } from './workspaceFamilies';

const SIDEBAR_MIN_WINDOW_WIDTH = 800;

interface WorkspaceProviderProps {
  session: DatabaseSession;
  children: ReactNode;
}

export function WorkspaceProvider({ session, children }: WorkspaceProviderProps): ReactNode {
  const { tabs, DatabaseSwitcher } = WORKSPACE_FAMILIES[session.profile.engine];
  const { showError } = useToast();
  const isAiAvailable = useIsAiAvailable();
  const { width } = useWindowDimensions();
  // A phone is turned to landscape to see more columns.
  const isShortWindow = useIsShortWindow();
  const hasSidebar = width >= SIDEBAR_MIN_WINDOW_WIDTH && !isShortWindow;
  const { addLeaveGuard, confirmLeave } = useLeaveGuardRegistry();
  const [selection, dispatch] = useReducer(reduceSelection, EMPTY_SELECTION);
  const [actions] = useState(() => createWorkspaceActions(dispatch, tabs.Sql ? 'Sql' : 'Command'));
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const switchDatabase = useCallback(
    async (databaseName: string) => {
      if (!(await confirmLeave())) return;
      dispatch({ type: 'selectSchema', schemaName: null });
      await session.switchDatabase(databaseName).catch(showError);
    },
    [confirmLeave, session, showError],
  );

  const workspace = useMemo<Workspace>(() => {
    const tabNames = TAB_NAMES.filter((name) => name in tabs && (name !== 'Ai' || isAiAvailable));
    const visit = selection.visits.at(-1);
    return {
      ...actions,
      session,
      profile: session.profile,
      hasSidebar,
      tabNames,
      schemaName: selection.schemaName,
      objectName: visit?.name ?? null,
      objectFilter: visit?.filter ?? null,
      objectVisitId: visit?.id ?? 0,
      openDatabaseSwitcher: DatabaseSwitcher && (() => setIsSwitcherOpen(true)),
      switchDatabase,
      askAi: tabNames.includes('Ai') ? actions.askAi : null,
    };
  }, [DatabaseSwitcher, actions, hasSidebar, isAiAvailable, selection, session, switchDatabase, tabs]);

  return (
    <WorkspaceContext value={workspace}>
      <LeaveGuardContext value={addLeaveGuard}>{children}</LeaveGuardContext>
      {isSwitcherOpen && DatabaseSwitcher && <DatabaseSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </WorkspaceContext>
  );
}
