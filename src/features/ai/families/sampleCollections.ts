import { type Collection, isSystemCollection, listCollections } from '../../../engines/mongodb/catalog/listCollections';
import { sampleFields } from '../../../engines/mongodb/catalog/sampleFields';
import type { FieldSummary } from '../../../engines/mongodb/catalog/summarizeFields';
import type { MongodbDatabase } from '../../../engines/mongodb/MongodbExecutor';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import type { SchemaField, SchemaObject } from '../schema/SchemaObject';

const MAX_SAMPLED_COLLECTION_COUNT = 40;
const SAMPLE_SIZE = 20;

/** A top-level name that does not look like an id, a date or an address. */
const PLAIN_NAME_PATTERN = /^(?!.*\d{3})[\w\u0080-\uffff -]+$/;

/** The keys of nested objects, and a field that only one document has, are often data themselves. */
function isSchemaField({ path, documentCount }: FieldSummary): boolean {
  return documentCount > 1 && PLAIN_NAME_PATTERN.test(path);
}

async function listSchemaFields(database: MongodbDatabase, collection: Collection): Promise<SchemaField[]> {
  try {
    const { fields } = await sampleFields(database, collection, SAMPLE_SIZE);
    return fields.filter(isSchemaField).map(({ path, types }) => {
      const typeNames = types.map(({ type }) => type).sort();
      return { name: path, definition: typeNames.join('|') };
    });
  } catch (error) {
    // The account may list a collection that it may not read.
    if (hasErrorCode(error, 'server')) return [];
    throw error;
  }
}

export async function sampleCollections(database: MongodbDatabase): Promise<SchemaObject[]> {
  if (database.name === '') return [];
  const collections = (await listCollections(database)).filter((collection) => !isSystemCollection(collection));
  const objects: SchemaObject[] = [];
  for (const collection of collections) {
    // Reading a view can run its whole pipeline.
    const shouldSample = collection.kind !== 'view' && objects.length < MAX_SAMPLED_COLLECTION_COUNT;
    const fields = shouldSample ? await listSchemaFields(database, collection) : [];
    objects.push({ name: collection.name, fields, relatedNames: [] });
  }
  return objects;
}
