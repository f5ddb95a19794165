import { findNumber } from '../json/BsonType';
import type { JsonInput } from '../json/formatExactJson';
import { findString } from '../json/JsonValue';
import { type MongodbDatabase, runCommand } from '../MongodbExecutor';
import { type Collection, isSystemCollection } from './listCollections';

const MAX_COLLECTION_COUNT = 200;

function buildCountStages(collectionName: string): JsonInput[] {
  return [{ $collStats: { count: {} } }, { $project: { name: { $literal: collectionName }, count: 1 } }];
}

/** Reads the counts that the server keeps as metadata, by collection name, in one round trip. */
export async function estimateDocumentCounts(
  database: MongodbDatabase,
  collections: Collection[],
): Promise<Map<string, number>> {
  // The built-in roles have no `collStats` privilege on system collections.
  const [firstName, ...otherNames] = collections
    .filter((collection) => collection.kind === 'collection' && !isSystemCollection(collection))
    .slice(0, MAX_COLLECTION_COUNT)
    .map(({ name }) => name);
  if (firstName === undefined) return new Map();

  const pipeline = [
    ...buildCountStages(firstName),
    ...otherNames.map((name) => ({ $unionWith: { coll: name, pipeline: buildCountStages(name) } })),
    // A sharded collection reports one count for each shard.
    { $group: { _id: '$name', count: { $sum: '$count' } } },
  ];
  const { documents } = await runCommand(database, {
    aggregate: firstName,
    pipeline,
    collation: { locale: 'simple' },
    cursor: { batchSize: MAX_COLLECTION_COUNT + 1 },
  });
  return new Map(documents.map((entry) => [findString(entry, '_id') ?? '', findNumber(entry, 'count') ?? 0]));
}
