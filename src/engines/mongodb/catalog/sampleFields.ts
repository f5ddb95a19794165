import { type MongodbDatabase, runCommand } from '../MongodbExecutor';
import type { Collection } from './listCollections';
import { type FieldSummary, summarizeFields } from './summarizeFields';

const DEFAULT_SAMPLE_SIZE = 200;
const SAMPLE_BYTE_LIMIT = 20 * 1024 * 1024;

export interface FieldSample {
  documentCount: number;
  fields: FieldSummary[];
}

/** Describes the fields of random documents. The result holds names and types, and no value. */
export async function sampleFields(
  database: MongodbDatabase,
  { name, kind }: Collection,
  size = DEFAULT_SAMPLE_SIZE,
): Promise<FieldSample> {
  // On a view, `$sample` would compute and sort every document.
  const stage = kind === 'view' ? { $limit: size } : { $sample: { size } };
  const command = { aggregate: name, pipeline: [stage], allowDiskUse: true, cursor: { batchSize: size + 1 } };
  const { documents } = await runCommand(database, command, { byteLimit: SAMPLE_BYTE_LIMIT });
  return { documentCount: documents.length, fields: summarizeFields(documents) };
}
