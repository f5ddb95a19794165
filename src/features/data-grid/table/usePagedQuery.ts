import { hashKey, type QueryKey, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Page } from '../../../engines/sql/page/fetchPage';
import { useIsSlow } from '../../../ui/useIsSlow';
import { useToast } from '../../../ui/useToast';
import type { PagerProps, RowTotal } from '../Pager';
import { getRowTotal } from './getRowTotal';
import type { TableView } from './useTableView';

export interface PagedQuery<Row, Cursor> {
  /** Null while loading, and after loading failed or was stopped. */
  page: Page<Row, Cursor> | null;
  isLoading: boolean;
  error: Error | null;
  pagerProps: PagerProps;
}

interface PageSource<Row, Cursor> {
  /** The key of every page query, without its last element. */
  pagesKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  getPageQuery(cursor: Cursor | undefined): UseQueryOptions<Page<Row, Cursor>>;
  /** Its first number is the exact total. It runs only when the user asks. */
  countQuery: UseQueryOptions<number[]>;
  estimate: RowTotal | null;
}

/** Loads the current page, prefetches the next one, and drives a `Pager`. */
export function usePagedQuery<Row, Cursor>(
  { pagesKey, getPageQuery, countQuery, estimate }: PageSource<Row, Cursor>,
  { cursors, setCursors }: Pick<TableView<Cursor>, 'cursors' | 'setCursors'>,
): PagedQuery<Row, Cursor> {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const cursor = cursors.at(-1);

  const { data, error, isFetching, isPlaceholderData } = useQuery({
    ...getPageQuery(cursor),
    refetchOnMount: 'always',
    placeholderData: (previousPage, previousQuery) =>
      hashKey(previousQuery?.queryKey.slice(0, -1) ?? []) === hashKey(pagesKey) ? previousPage : undefined,
  });
  const nextCursor = isPlaceholderData ? null : (data?.nextCursor ?? null);
  // The prefetch is an observer, so it is cancelled on the server when the table, the filter or the sort changes.
  useQuery({
    ...getPageQuery(nextCursor ?? cursor),
    enabled: nextCursor !== null && !isFetching,
    notifyOnChangeProps: [],
  });
  const count = useQuery({ ...countQuery, enabled: false });

  // The count shares the connection, so rows that are requested after it would wait for it.
  const cancelCount = useEffectEvent(() => queryClient.cancelQueries({ queryKey: countQuery.queryKey }));
  useEffect(() => {
    if (isFetching) void cancelCount();
  }, [isFetching]);

  const isSlow = useIsSlow(isFetching || count.isFetching);
  // The previous page only bridges a short wait. After that it would pass for the result of the new request.
  const page = isPlaceholderData && (isSlow || !isFetching) ? null : (data ?? null);
  const total = page && getRowTotal(page, count.data?.[0], estimate);

  async function countExactly(): Promise<void> {
    const result = await count.refetch();
    if (result.error) showError(result.error);
  }

  function cancelRequests(): void {
    void queryClient.cancelQueries({ queryKey: pagesKey });
    void queryClient.cancelQueries({ queryKey: countQuery.queryKey });
  }

  return {
    page,
    isLoading: page === null && isFetching,
    error,
    pagerProps: {
      offset: page?.offset ?? 0,
      rowCount: page?.rows.length ?? 0,
      total,
      durationMs: page?.durationMs,
      onCount: page && !total?.isExact ? countExactly : undefined,
      onCancel: isSlow ? cancelRequests : undefined,
      onPrevious: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : undefined,
      onNext: nextCursor ? () => setCursors([...cursors, nextCursor]) : undefined,
    },
  };
}
