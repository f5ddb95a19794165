import { z } from 'zod';
import { DriverError, type RedisReply } from '../../../../modules/database-driver/src';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { SessionConnection } from '../../../sessions/SessionConnection';
import type { SchemaObject } from '../schema/SchemaObject';

const SAMPLED_KEY_COUNT = 1000;

/** A key name is data. Only a first segment that is a plain word and that many keys share counts as schema. */
const PREFIX_PATTERN = /^[A-Za-z_-]{1,24}:/;
const MIN_KEYS_PER_PREFIX = 10;

const scanReplySchema = z.tuple([z.string(), z.array(z.unknown())]);
const typeReplySchema = z.object({ status: z.string() });

function parseReply<Value>(reply: RedisReply | undefined, schema: z.ZodType<Value>): Value {
  if (reply && typeof reply === 'object' && 'error' in reply) throw new DriverError(reply.error);
  return schema.parse(reply);
}

/** Returns patterns such as `session:*`, each with the types of its keys as its fields. */
export async function sampleKeyPatterns(connection: SessionConnection): Promise<SchemaObject[]> {
  const [scanReply] = await connection.runRedisCommands([['SCAN', '0', 'COUNT', String(SAMPLED_KEY_COUNT)]]);
  const keys = parseReply(scanReply, scanReplySchema)[1].filter((key) => typeof key === 'string');
  if (keys.length === 0) return [];

  const typeReplies = await connection.runRedisCommands(keys.map((key) => ['TYPE', key]));
  const samples = keys.map((key, index) => ({
    prefix: PREFIX_PATTERN.exec(key)?.[0],
    type: parseReply(typeReplies[index], typeReplySchema).status,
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
