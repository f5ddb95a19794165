import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Catalog } from '../../engines/sql/catalog/Catalog';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { getQueryKey, type DatabaseScope } from './DatabaseScope';
import { refreshRows } from './rowQueries';
import { useDatabaseScope } from './useDatabaseScope';

export function getCatalogQuery(scope: DatabaseScope, schemaName: string | null): UseQueryOptions<Catalog> {
  const catalogKey = getQueryKey(scope, 'catalog');
  return {
    queryKey: [...catalogKey, schemaName],
    async queryFn({ client }) {
      const catalog = await scope.dialect.loadCatalog(scope.session.browse, schemaName);
      // Opening a table selects its schema by name, which must not load the same catalog again.
      if (schemaName === null) client.setQueryData([...catalogKey, catalog.schemaName], catalog);
      return catalog;
    },
    gcTime: Infinity,
  };
}

/** Returns the catalog of the workspace's selected schema. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery(getCatalogQuery(useDatabaseScope(), useWorkspace().schemaName));
}

/** Returns a function that reloads the catalog and the rows. Call it after DDL, a write or an import. */
export function useRefreshDatabase(): () => Promise<void> {
  const queryClient = useQueryClient();
  const scope = useDatabaseScope();
  return useCallback(async () => {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: getQueryKey(scope, 'catalog') }),
      refreshRows(queryClient, scope),
    ]);
  }, [queryClient, scope]);
}
