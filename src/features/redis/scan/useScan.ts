import { hashKey, type QueryKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { ScanPage } from '../../../engines/redis/ScanPage';
import { sortById } from '../../../engines/redis/sortById';
import { useRefreshControl } from '../../../ui/useRefreshControl';

export type IdentifiedPage = ScanPage<{ id: string }, unknown>;

interface ScanOptions<Page extends IdentifiedPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: Page['nextCursor'], signal: AbortSignal) => Promise<Page>;
  /** The scan pauses each time it has found this many more items. */
  batchSize: number;
  /** Sorts across pages. Otherwise each page is appended. */
  isSorted?: boolean;
  isEnabled?: boolean;
}

export interface Scan<Page extends IdentifiedPage> {
  items: Page['items'][number][];
  lastPage: Page | undefined;
  error: Error | null;
  isScanning: boolean;
  isComplete: boolean;
  /** Covers only a call of `refreshItems`. */
  isRefreshing: boolean;
  continueScan: () => void;
  stopScan: () => void;
  refreshItems: () => void;
}

/** Follows a cursor, across any number of empty pages, until it has a batch of items or the user stops it. */
export function useScan<Page extends IdentifiedPage>(options: ScanOptions<Page>): Scan<Page> {
  const { queryKey, fetchPage, batchSize, isSorted = false, isEnabled = true } = options;
  const queryClient = useQueryClient();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as Page['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    gcTime: 0,
  });
  const { isRefreshing, onRefresh } = useRefreshControl(refetch);
  const items = useMemo(() => {
    const entries = data?.pages.flatMap((page) => page.items.map((item) => [item.id, item] as const));
    const uniqueItems = [...new Map(entries).values()];
    return isSorted ? sortById(uniqueItems) : uniqueItems;
  }, [data, isSorted]);

  const queryHash = hashKey(queryKey);
  const [target, setTarget] = useState({ queryHash, itemCount: batchSize });
  if (target.queryHash !== queryHash) setTarget({ queryHash, itemCount: batchSize });
  const needsNextPage = isEnabled && hasNextPage && error === null && items.length < target.itemCount;

  useEffect(() => {
    if (needsNextPage && !isFetching) void fetchNextPage({ cancelRefetch: false });
  }, [data, fetchNextPage, isFetching, needsNextPage]);

  return {
    items,
    lastPage: data?.pages.at(-1),
    error,
    isScanning: isFetching || needsNextPage,
    isComplete: data !== undefined && !hasNextPage,
    isRefreshing,
    continueScan() {
      setTarget({ queryHash, itemCount: items.length + batchSize });
      void fetchNextPage({ cancelRefetch: false });
    },
    stopScan() {
      setTarget({ queryHash, itemCount: 0 });
      void queryClient.cancelQueries({ queryKey, exact: true });
    },
    refreshItems: onRefresh,
  };
}
