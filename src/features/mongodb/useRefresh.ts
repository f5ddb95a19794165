import { useQueryClient } from '@tanstack/react-query';
import { type PullToRefreshProps, useRefreshControl } from '../../ui/useRefreshControl';
import { refreshPages } from '../data-grid/rowQueries';
import { getScopeKey } from './MongodbScope';
import { useMongodbScope } from './useMongodbScope';

/** Reloads everything that was read from the selected database. Only `pullProps` shows a spinner. */
export function useRefresh(): { refreshDatabase: () => Promise<void>; pullProps: PullToRefreshProps } {
  const queryClient = useQueryClient();
  const queryKey = getScopeKey(useMongodbScope());

  const refreshDatabase = (): Promise<void> => refreshPages(queryClient, queryKey, [...queryKey, 'count']);

  return { refreshDatabase, pullProps: useRefreshControl(refreshDatabase) };
}
