import { scanKeys } from '../../../engines/redis/keys/scanKeys';
import type { RedisExecutor } from '../../../engines/redis/RedisExecutor';
import { FIRST_SCAN_CURSOR } from '../../../engines/redis/replies';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { SchemaObject } from '../schema/SchemaObject';

const SAMPLE_CURSOR = { serverCursor: FIRST_SCAN_CURSOR, scannedKeyCount: 0, stepKeyCount: 1000 };

/** A key name is data. Only a first segment that is a plain word and that many keys share counts as schema. */
const PREFIX_PATTERN = /^[A-Za-z_-]{1,24}:/;
const MIN_KEYS_PER_PREFIX = 10;

/** Returns patterns such as `session:*`, each with the types of its keys as its fields. */
export async function sampleKeyPatterns(executor: RedisExecutor): Promise<SchemaObject[]> {
  const { items } = await scanKeys(executor, { pattern: null, type: null }, SAMPLE_CURSOR);
  const samples = items.flatMap(({ key, type }) => {
    const prefix = typeof key === 'string' && PREFIX_PATTERN.exec(key)?.[0];
    return prefix && type ? { prefix, type } : [];
  });

  return [...groupBy(samples, ({ prefix }) => prefix)]
    .filter(([, group]) => group.length >= MIN_KEYS_PER_PREFIX)
    .map(([prefix, group]) => ({
      name: `${prefix}*`,
      fields: [...new Set(group.map(({ type }) => type))].sort().map((name) => ({ name, definition: '' })),
      relatedNames: [],
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
