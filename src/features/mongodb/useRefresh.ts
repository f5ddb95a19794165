import { useQueryClient } from '@tanstack/react-query';
import { type PullToRefreshProps, useRefreshControl } from '../../ui/useRefreshControl';
import { getScopeKey } from './MongodbScope';
import { useMongodbScope } from './useMongodbScope';

/** Reloads everything that was read from the selected database. Only `pullProps` shows a spinner. */
export function useRefresh(): { refreshDatabase: () => Promise<void>; pullProps: PullToRefreshProps } {
  const queryClient = useQueryClient();
  const queryKey = getScopeKey(useMongodbScope());

  function refreshDatabase(): Promise<void> {
    queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries({ queryKey: [...queryKey, 'count'] });
    return queryClient.invalidateQueries({ queryKey });
  }

  return { refreshDatabase, pullProps: useRefreshControl(refreshDatabase) };
}
