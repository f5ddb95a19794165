import { useMutation } from '@tanstack/react-query';
import { useRefreshDatabase } from './catalogQuery';

/** `isRefreshing` covers only a refresh that the user started, so a background refetch does not move the list. */
export function usePullToRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: useRefreshDatabase() });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
