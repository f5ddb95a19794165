import type { RedisExecutor } from '../../../engines/redis/RedisExecutor';
import { FIRST_SCAN_CURSOR, readScanReply, readText } from '../../../engines/redis/replies';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { SchemaObject } from '../schema/SchemaObject';

const SAMPLED_KEY_COUNT = 1000;

/** A key name is data. Only a first segment that is a plain word and that many keys share counts as schema. */
const PREFIX_PATTERN = /^[A-Za-z_-]{1,24}:/;
const MIN_KEYS_PER_PREFIX = 10;

/** Returns patterns such as `session:*`, each with the types of its keys as its fields. */
export async function sampleKeyPatterns(executor: RedisExecutor): Promise<SchemaObject[]> {
  const [scanReply] = await executor.runRedisCommands([
    ['SCAN', FIRST_SCAN_CURSOR, 'COUNT', String(SAMPLED_KEY_COUNT)],
  ]);
  const keys = readScanReply(scanReply).elements.filter((key) => typeof key === 'string');
  if (keys.length === 0) return [];

  const typeReplies = await executor.runRedisCommands(keys.map((key) => ['TYPE', key]));
  const samples = keys.map((key, index) => ({
    prefix: PREFIX_PATTERN.exec(key)?.[0],
    type: readText(typeReplies[index]),
  }));

  return [...groupBy(samples, ({ prefix }) => prefix)]
    .filter(([prefix, group]) => prefix !== undefined && group.length >= MIN_KEYS_PER_PREFIX)
    .map(([prefix, group]) => ({
      name: `${prefix}*`,
      fields: [...new Set(group.map(({ type }) => type))].sort().map((name) => ({ name, definition: '' })),
      relatedNames: [],
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
