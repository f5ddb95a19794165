import type { UseQueryOptions } from '@tanstack/react-query';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import type { DocumentSelection } from '../../../engines/mongodb/page/buildReadCommand';
import { countDocuments } from '../../../engines/mongodb/page/countDocuments';
import {
  type DocumentPage,
  type DocumentPageRequest,
  fetchDocumentPage,
} from '../../../engines/mongodb/page/fetchDocumentPage';
import { PAGE_GC_TIME_MS, PAGE_STALE_TIME_MS } from '../../data-grid/rowQueries';
import { getBrowseDatabase, getScopeKey, type MongodbScope } from '../MongodbScope';

export function getDocumentPagesKey(scope: MongodbScope, collection: Collection): unknown[] {
  return [...getScopeKey(scope), 'documents', collection];
}

export function getDocumentPageQuery(
  scope: MongodbScope,
  collection: Collection,
  request: DocumentPageRequest,
): UseQueryOptions<DocumentPage> {
  return {
    queryKey: [...getDocumentPagesKey(scope, collection), request],
    queryFn: ({ signal }) => fetchDocumentPage(getBrowseDatabase(scope, signal), collection, request),
    staleTime: PAGE_STALE_TIME_MS,
    gcTime: PAGE_GC_TIME_MS,
  };
}

export function getDocumentCountQuery(
  scope: MongodbScope,
  collection: Collection,
  selection: DocumentSelection,
): UseQueryOptions<number[]> {
  return {
    queryKey: [...getScopeKey(scope), 'count', collection, selection.filter, selection.jsonFilter],
    queryFn: async ({ signal }) => [await countDocuments(getBrowseDatabase(scope, signal), collection, selection)],
    gcTime: 0,
  };
}
