import type { Collection } from '../catalog/listCollections';
import { escapeFieldName } from '../json/fieldNames';
import { listElements } from '../json/JsonValue';
import { type MongodbDatabase, streamDocuments } from '../MongodbExecutor';
import { buildQueryFilter } from './buildQueryFilter';
import type { DocumentSelection } from './buildReadCommand';

/** Returns the top-level field names of all selected documents. No value is transferred. */
export async function listFieldNames(
  database: MongodbDatabase,
  collection: Collection,
  { filter, jsonFilter }: DocumentSelection,
): Promise<string[]> {
  // `$group` would apply the collection's collation, and could merge names that differ only in case.
  const pipeline = [
    { $match: buildQueryFilter(filter, jsonFilter) },
    { $replaceWith: { names: { $map: { input: { $objectToArray: '$$ROOT' }, in: '$$this.k' } } } },
  ];
  const names = new Set<string>();
  await streamDocuments(database, { aggregate: collection.name, pipeline, cursor: {} }, async (documents) => {
    for (const name of documents.flatMap((document) => listElements(document, 'names'))) names.add(String(name));
  });
  return Array.from(names, escapeFieldName);
}
