import type { UseQueryOptions } from '@tanstack/react-query';
import { estimateDocumentCounts } from '../../engines/mongodb/catalog/estimateDocumentCounts';
import { type Collection, listCollections } from '../../engines/mongodb/catalog/listCollections';
import { listDatabaseNames } from '../../engines/mongodb/catalog/listDatabaseNames';
import { type CollectionIndex, listIndexes } from '../../engines/mongodb/catalog/listIndexes';
import { type FieldSample, sampleFields } from '../../engines/mongodb/catalog/sampleFields';
import { getBrowseDatabase, getScopeKey, type MongodbScope } from './MongodbScope';

export function getDatabaseNamesQuery(scope: MongodbScope): UseQueryOptions<string[]> {
  return {
    queryKey: [...getScopeKey(scope), 'databases'],
    queryFn: () => listDatabaseNames(scope.session.browse),
    staleTime: 0,
  };
}

export function getCollectionsQuery(scope: MongodbScope): UseQueryOptions<Collection[]> {
  return {
    queryKey: [...getScopeKey(scope), 'collections'],
    queryFn: () => (scope.databaseName === '' ? [] : listCollections(getBrowseDatabase(scope))),
    gcTime: Infinity,
  };
}

/** Fails without the `collStats` privilege, and screens then show no estimate. */
export function getEstimatesQuery(scope: MongodbScope): UseQueryOptions<Map<string, number>> {
  return {
    queryKey: [...getScopeKey(scope), 'estimates'],
    queryFn: async ({ client }) =>
      estimateDocumentCounts(getBrowseDatabase(scope), await client.fetchQuery(getCollectionsQuery(scope))),
    retryOnMount: false,
  };
}

export function getFieldSampleQuery(scope: MongodbScope, collection: Collection): UseQueryOptions<FieldSample> {
  return {
    queryKey: [...getScopeKey(scope), 'fields', collection],
    queryFn: ({ signal }) => sampleFields(getBrowseDatabase(scope, signal), collection),
  };
}

export function getIndexesQuery(scope: MongodbScope, collection: Collection): UseQueryOptions<CollectionIndex[]> {
  return {
    queryKey: [...getScopeKey(scope), 'indexes', collection],
    queryFn: ({ signal }) => listIndexes(getBrowseDatabase(scope, signal), collection),
  };
}
