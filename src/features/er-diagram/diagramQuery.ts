import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Catalog } from '../../engines/sql/catalog/Catalog';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { buildDiagramModel, selectNeighborhood } from './buildDiagramModel';
import type { Diagram } from './Diagram';
import { layOutDiagram } from './layout/layOutDiagram';

async function createDiagram(catalog: Catalog, focusedId: string | null): Promise<Diagram> {
  // The layout is one synchronous task, so the loading state has to reach the screen first.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  const model = buildDiagramModel(catalog);
  return layOutDiagram(focusedId === null ? model : selectNeighborhood(model, focusedId));
}

/** Lays out the catalog while the tab is visible. After a refresh, the previous diagram stays until the next is ready. */
export function useDiagram(
  { data: catalog, dataUpdatedAt }: UseQueryResult<Catalog>,
  focusedId: string | null,
): UseQueryResult<Diagram> {
  const { session } = useWorkspace();
  const subject = JSON.stringify([catalog?.databaseName, catalog?.schemaName, focusedId]);
  return useQuery({
    queryKey: ['erDiagram', session.id, subject, dataUpdatedAt],
    queryFn: catalog ? () => createDiagram(catalog, focusedId) : skipToken,
    enabled: useIsFocused(),
    placeholderData: (diagram, query) => (query?.queryKey.includes(subject) ? diagram : undefined),
    structuralSharing: false,
  });
}
