import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { Table } from '../../engines/sql/catalog/Catalog';
import { groupBy } from '../../engines/sql/catalog/groupBy';
import type { TableEdit } from '../../engines/sql/edit/editTemplates';
import { countRows, type CountRequest } from '../../engines/sql/page/countRows';
import { fetchPage, type Page } from '../../engines/sql/page/fetchPage';
import type { PageRequest } from '../../engines/sql/page/tableStatements';
import { createBrowseExecutor, getQueryKey, type DatabaseScope } from './DatabaseScope';
import { applyEdits } from './edits/applyEdits';

export const PAGE_STALE_TIME_MS = 15_000;
export const PAGE_GC_TIME_MS = 60_000;

/** Includes the column names, because a page's cells are only meaningful for the columns that it was read with. */
export function getPagesKey(scope: DatabaseScope, { schemaName, name, columns }: Table): unknown[] {
  return [...getQueryKey(scope, 'rows'), schemaName, name, JSON.stringify(columns.map((column) => column.name))];
}

export function getPageQuery(scope: DatabaseScope, table: Table, request: PageRequest): UseQueryOptions<Page> {
  return {
    queryKey: [...getPagesKey(scope, table), request],
    queryFn: ({ signal }) => fetchPage(createBrowseExecutor(scope, signal), scope.dialect, table, request),
    staleTime: PAGE_STALE_TIME_MS,
    gcTime: PAGE_GC_TIME_MS,
  };
}

export function getCountQuery(scope: DatabaseScope, requests: CountRequest[]): UseQueryOptions<number[]> {
  return {
    queryKey: [
      ...getQueryKey(scope, 'count'),
      requests.map(({ table, filter }) => [table.schemaName, table.name, filter]),
    ],
    queryFn: ({ signal }) => countRows(createBrowseExecutor(scope, signal), scope.dialect, requests),
    gcTime: 0,
  };
}

/** Reloads the observed queries under `queryKey`, drops the others, and forgets the exact counts under `countKey`. */
export function refreshPages(queryClient: QueryClient, queryKey: QueryKey, countKey: QueryKey): Promise<void> {
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({ queryKey: countKey });
  return queryClient.invalidateQueries({ queryKey });
}

export function refreshRows(queryClient: QueryClient, scope: DatabaseScope): Promise<void> {
  return refreshPages(queryClient, getQueryKey(scope, 'rows'), getQueryKey(scope, 'count'));
}

/** Keeps committed values on screen until the refreshed rows arrive. */
export function applyEditsToCachedPages(queryClient: QueryClient, scope: DatabaseScope, tableEdits: TableEdit[]): void {
  for (const [table, group] of groupBy(tableEdits, (tableEdit) => tableEdit.table)) {
    const edits = group.map(({ edit }) => edit);
    queryClient.setQueriesData<Page>({ queryKey: getPagesKey(scope, table) }, (page) => {
      if (!page) return undefined;
      const remainingRows = applyEdits(table, page.rows, edits).filter((row) => !row.status);
      return { ...page, rows: remainingRows.map((row) => row.cells.map((cell) => cell ?? null)) };
    });
  }
}
