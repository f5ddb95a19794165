import { useQuery } from '@tanstack/react-query';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import type { DocumentCursor } from '../../../engines/mongodb/page/buildReadCommand';
import { FIRST_DOCUMENT_CURSOR } from '../../../engines/mongodb/page/fetchDocumentPage';
import { type PagedQuery, usePagedQuery } from '../../data-grid/table/usePagedQuery';
import { getEstimatesQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import { getDocumentCountQuery, getDocumentPageQuery, getDocumentPagesKey } from './documentQueries';
import type { CollectionView } from './useCollectionView';

export type PagedDocuments = PagedQuery<JsonObject, DocumentCursor>;

export function useDocumentPage(collection: Collection, view: CollectionView): PagedDocuments {
  const scope = useMongodbScope();
  const { filter, jsonFilter, sort, pageSize } = view;
  const rowCount = useQuery(getEstimatesQuery(scope)).data?.get(collection.name);
  return usePagedQuery<JsonObject, DocumentCursor>(
    {
      pagesKey: getDocumentPagesKey(scope, collection),
      getPageQuery: (cursor = FIRST_DOCUMENT_CURSOR) =>
        getDocumentPageQuery(scope, collection, { filter, jsonFilter, sort, pageSize, cursor }),
      countQuery: getDocumentCountQuery(scope, collection, view),
      estimate: view.isFiltered || rowCount === undefined ? null : { rowCount, isExact: false },
    },
    view,
  );
}
