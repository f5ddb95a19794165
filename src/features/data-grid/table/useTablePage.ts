import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { Page } from '../../../engines/sql/page/fetchPage';
import { FIRST_PAGE_CURSOR } from '../../../engines/sql/page/tableStatements';
import { useIsSlow } from '../../../ui/useIsSlow';
import { useToast } from '../../../ui/useToast';
import { getQueryKey } from '../DatabaseScope';
import type { PagerProps } from '../Pager';
import { getCountQuery, getPageQuery, getPagesKey } from '../rowQueries';
import { useDatabaseScope } from '../useDatabaseScope';
import { getRowTotal } from './getRowTotal';
import type { TableView } from './useTableView';

export interface TablePage {
  /** Null while loading, and after loading failed or was stopped. */
  page: Page | null;
  isLoading: boolean;
  error: Error | null;
  pagerProps: PagerProps;
}

export function useTablePage(table: Table, { filter, sort, pageSize, cursors, setCursors }: TableView): TablePage {
  const scope = useDatabaseScope();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const request = { filter, sort, pageSize, cursor: cursors.at(-1) ?? FIRST_PAGE_CURSOR };
  const pagesKey = getPagesKey(scope, table);

  const { data, error, isFetching, isPlaceholderData } = useQuery({
    ...getPageQuery(scope, table, request),
    refetchOnMount: 'always',
    placeholderData: (previousPage, previousQuery) =>
      hashKey(previousQuery?.queryKey.slice(0, -1) ?? []) === hashKey(pagesKey) ? previousPage : undefined,
  });
  const nextCursor = isPlaceholderData ? null : (data?.nextCursor ?? null);
  // The prefetch is an observer, so it is cancelled on the server when the table, the filter or the sort changes.
  useQuery({
    ...getPageQuery(scope, table, { ...request, cursor: nextCursor ?? request.cursor }),
    enabled: nextCursor !== null && !isFetching,
    notifyOnChangeProps: [],
  });
  const count = useQuery({ ...getCountQuery(scope, [{ table, filter }]), enabled: false });

  const isSlow = useIsSlow(isFetching || count.isFetching);
  // The previous page only bridges a short wait. After that it would pass for the result of the new request.
  const page = isPlaceholderData && (isSlow || !isFetching) ? null : (data ?? null);
  const total = page && getRowTotal(table, filter, page, count.data?.[0]);

  async function countExactly(): Promise<void> {
    const result = await count.refetch();
    if (result.error) showError(result.error);
  }

  function cancelRequests(): void {
    void queryClient.cancelQueries({ queryKey: pagesKey });
    void queryClient.cancelQueries({ queryKey: getQueryKey(scope, 'count') });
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
