import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Activity } from '../../engines/activity/Activity';
import { useServices } from '../../services/ServicesContext';
import { useSessionState, useWorkspace } from '../workspace/WorkspaceContext';
import { closeMonitorConnection, loadActivity, loadDatabaseSize } from './activityRequests';

const REFRESH_INTERVAL_MS = 3000;

function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => lifecycle.subscribeToAppStatus((status) => setIsInBackground(status === 'background')), [lifecycle]);
  return useIsFocused() && !isInBackground;
}

/** Refreshes while the screen is visible and the session is online. An earlier visit's data is never shown. */
export function useActivity(isPaused: boolean): UseQueryResult<Activity> {
  const { session } = useWorkspace();
  const isOnline = useSessionState().status !== 'offline';
  const isVisible = useIsScreenVisible();
  useEffect(() => () => closeMonitorConnection(session), [session]);
  return useQuery({
    queryKey: ['activity', session.id],
    queryFn: () => loadActivity(session),
    enabled: isVisible && isOnline && !isPaused,
    // Without data, each refetch would replace the error with the skeleton.
    refetchInterval: (query) => query.state.data !== undefined && REFRESH_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Loads once a visit. */
export function useDatabaseSize(): UseQueryResult<number | null> {
  const { session } = useWorkspace();
  return useQuery({
    queryKey: ['databaseSize', session.id],
    queryFn: () => loadDatabaseSize(session),
    gcTime: 0,
  });
}
