import { useMutation } from '@tanstack/react-query';

export interface PullToRefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** `isRefreshing` covers only a refresh that the user started, so a background refetch does not move the list. */
export function useRefreshControl(refreshData: () => Promise<unknown>): PullToRefreshProps {
  const { isPending, mutate } = useMutation({ mutationFn: () => refreshData() });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
