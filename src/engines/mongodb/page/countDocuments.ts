import type { Collection } from '../catalog/listCollections';
import { findNumber } from '../json/BsonType';
import { type MongodbDatabase, runCommand } from '../MongodbExecutor';
import { buildQueryFilter } from './buildQueryFilter';
import type { DocumentSelection } from './buildReadCommand';

/** Counts exactly. Without a filter, the `count` command would only return the estimate. */
export async function countDocuments(
  database: MongodbDatabase,
  collection: Collection,
  { filter, jsonFilter }: DocumentSelection,
): Promise<number> {
  const pipeline = [{ $match: buildQueryFilter(filter, jsonFilter) }, { $count: 'count' }];
  const { documents } = await runCommand(database, { aggregate: collection.name, pipeline, cursor: {} });
  return findNumber(documents[0], 'count') ?? 0;
}
