import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import { streamDocuments } from '../../../engines/mongodb/MongodbExecutor';
import { buildReadCommand, type DocumentSelection } from '../../../engines/mongodb/page/buildReadCommand';
import { listFieldNames } from '../../../engines/mongodb/page/listFieldNames';
import type { DocumentStream } from '../documents/createDocumentSource';
import { getBrowseDatabase, type MongodbScope } from '../MongodbScope';

export function createCollectionStream(
  scope: MongodbScope,
  collection: Collection,
  selection: DocumentSelection,
): DocumentStream {
  return {
    listFieldNames: (signal) => listFieldNames(getBrowseDatabase(scope, signal), collection, selection),
    readDocuments: (onDocuments, signal) =>
      streamDocuments(getBrowseDatabase(scope, signal), buildReadCommand(collection, selection), onDocuments),
  };
}
