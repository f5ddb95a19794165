import { type PullToRefreshProps, useRefreshControl } from '../../ui/useRefreshControl';
import { useRefreshDatabase } from './catalogQuery';

export function usePullToRefresh(): PullToRefreshProps {
  return useRefreshControl(useRefreshDatabase());
}
