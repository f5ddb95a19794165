import type { SchemaObject } from '../schema/SchemaObject';
import type { SchemaScope } from './AiFamily';

const SAMPLE_STALE_TIME_MS = 10 * 60_000;

/** Reuses a sampled schema, so that a question does not sample again and sends the text that the user has viewed. */
export function fetchCachedSample(
  { queryClient, session, databaseName }: SchemaScope,
  takeSample: () => Promise<SchemaObject[]>,
): Promise<SchemaObject[]> {
  return queryClient.fetchQuery({
    queryKey: ['aiSchemaSample', session.id, databaseName],
    queryFn: takeSample,
    staleTime: SAMPLE_STALE_TIME_MS,
    gcTime: SAMPLE_STALE_TIME_MS,
  });
}
