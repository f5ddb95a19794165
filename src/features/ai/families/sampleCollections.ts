import { z } from 'zod';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import type { SessionConnection } from '../../../sessions/SessionConnection';
import type { SchemaField, SchemaObject } from '../schema/SchemaObject';

const MAX_SAMPLED_COLLECTION_COUNT = 40;

/** A field name is often data when only one document has it, or when it looks like an id, a date or an address. */
const FIELD_NAME_PATTERN = /^(?!.*\d{3})[\w\u0080-\uffff -]+$/;

/** Groups on the server, so no value leaves it. Nested objects are not opened, because their keys are often data. */
const FIELD_PIPELINE = [
  { $limit: 100 },
  { $project: { field: { $objectToArray: '$$ROOT' } } },
  { $unwind: '$field' },
  { $group: { _id: '$field.k', types: { $addToSet: { $type: '$field.v' } }, documentCount: { $sum: 1 } } },
  { $match: { documentCount: { $gte: 2 } } },
  { $sort: { _id: 1 } },
];

const collectionSchema = z.object({ name: z.string(), type: z.string().optional() });
const fieldSchema = z.object({ _id: z.string(), types: z.array(z.string()) });

/** Returns the collections of `database` with the top-level fields of their first documents. */
export async function sampleCollections(connection: SessionConnection, database: string): Promise<SchemaObject[]> {
  async function readDocuments<Document>(command: object, schema: z.ZodType<Document>): Promise<Document[]> {
    const { documents } = await connection.runMongodbCommand({ database, command: JSON.stringify(command) });
    return documents.map((text) => schema.parse(JSON.parse(text)));
  }

  async function sampleFields(name: string): Promise<SchemaField[]> {
    const command = { aggregate: name, pipeline: FIELD_PIPELINE, cursor: {}, maxTimeMS: 2000 };
    try {
      return (await readDocuments(command, fieldSchema))
        .filter((field) => FIELD_NAME_PATTERN.test(field._id))
        .map((field) => ({ name: field._id, definition: field.types.sort().join('|') }));
    } catch (error) {
      // The account may list a collection that it may not read.
      if (hasErrorCode(error, 'server')) return [];
      throw error;
    }
  }

  const listCommand = { listCollections: 1, nameOnly: true, authorizedCollections: true };
  const collections = (await readDocuments(listCommand, collectionSchema))
    .filter(({ name }) => !name.startsWith('system.'))
    .sort((first, second) => (first.name < second.name ? -1 : 1));

  const objects: SchemaObject[] = [];
  for (const { name, type } of collections) {
    // Reading a view runs its whole pipeline.
    const shouldSample = type !== 'view' && objects.length < MAX_SAMPLED_COLLECTION_COUNT;
    objects.push({ name, fields: shouldSample ? await sampleFields(name) : [], relatedNames: [] });
  }
  return objects;
}
