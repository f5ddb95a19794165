import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Table } from '../../engines/sql/catalog/Catalog';
import type { Trigger } from '../../engines/sql/definition/DefinitionDialect';
import { type DatabaseScope, getQueryKey } from '../data-grid/DatabaseScope';
import { useDatabaseScope } from '../data-grid/useDatabaseScope';

/** The key extends the catalog's, so whatever refreshes the catalog refreshes the definitions too. */
function getDefinitionKey(scope: DatabaseScope, table: Table, part: 'triggers' | 'ddl'): QueryKey {
  return [...getQueryKey(scope, 'catalog'), table.schemaName, table.name, part];
}

export function useTriggers(table: Table): UseQueryResult<Trigger[]> {
  const scope = useDatabaseScope();
  return useQuery({
    queryKey: getDefinitionKey(scope, table, 'triggers'),
    queryFn: () => scope.dialect.definition.loadTriggers(scope.session.browse, table),
    // The tab stays mounted, and must not add a round trip to opening a table in the Data tab.
    enabled: useIsFocused(),
  });
}

export function useDdl(table: Table): UseQueryResult<string> {
  const scope = useDatabaseScope();
  return useQuery({
    queryKey: getDefinitionKey(scope, table, 'ddl'),
    queryFn: () => scope.dialect.definition.loadDdl(scope.session.browse, table),
  });
}
