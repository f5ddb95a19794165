import type { FetchQueryOptions } from '@tanstack/react-query';
import { useSessionState, useWorkspace } from '../../workspace/WorkspaceContext';
import { useAiFamily } from '../families/useAiFamily';
import type { SchemaObject } from './SchemaObject';

/** It is always stale, because each family caches what it reads from the server and knows when that changes. */
export function useSchemaQuery(): FetchQueryOptions<SchemaObject[]> {
  const { session, schemaName } = useWorkspace();
  const databaseName = useSessionState().database;
  const family = useAiFamily();
  return {
    queryKey: ['aiSchema', session.id, databaseName, schemaName],
    queryFn: ({ client }) => family.loadSchema({ queryClient: client, session, databaseName, schemaName }),
    staleTime: 0,
    structuralSharing: false,
  };
}
