import type { RedisString } from '../../../../modules/database-driver/src';
import type { RedisExecutor } from '../RedisExecutor';
import { findNumber, readNumber, readReply, readText } from '../replies';
import { buildSummaryCommands, type KeySummary, readKeySummary } from './KeySummary';
import { isKeyType, type KeyType } from './KeyType';

const LENGTH_COMMAND_NAMES: Record<KeyType, string> = {
  string: 'STRLEN',
  hash: 'HLEN',
  list: 'LLEN',
  set: 'SCARD',
  zset: 'ZCARD',
  stream: 'XLEN',
};

export interface KeyDetails extends KeySummary {
  type: string;
  /** The bytes of a string or the members of a collection. Zero for other types. */
  length: number;
  /** The server's estimate, or null when it does not tell. */
  memoryByteCount: number | null;
}

/** Resolves to null when the key does not exist. */
export async function describeKey(
  executor: RedisExecutor,
  key: RedisString,
  signal?: AbortSignal,
): Promise<KeyDetails | null> {
  const commands = [...buildSummaryCommands(key), ['MEMORY', 'USAGE', key]];
  const [typeReply, ttlReply, memoryReply] = await executor.runRedisCommands(commands, { signal });
  const type = readText(typeReply);
  const summary = readKeySummary(key, typeReply, readReply(ttlReply));
  if (!summary) return null;

  const details = { ...summary, type, length: 0, memoryByteCount: findNumber(memoryReply) };
  if (!isKeyType(type)) return details;
  const [lengthReply] = await executor.runRedisCommands([[LENGTH_COMMAND_NAMES[type], key]], { signal });
  return { ...details, length: readNumber(lengthReply) };
}
