import type { RedisExecutor } from '../RedisExecutor';
import { isErrorReply, readArray, readText, type Reply } from '../replies';

const DEFAULT_DATABASE_COUNT = 16;
const MAX_EMPTY_DATABASE_COUNT = 256;

export interface RedisDatabase {
  index: number;
  /** Null when the ACL denies INFO. */
  keyCount: number | null;
}

function readKeyCounts(reply: Reply): Map<number, number> | null {
  if (isErrorReply(reply)) return null;
  const matches = readText(reply).matchAll(/^db(\d+):keys=(\d+)/gm);
  return new Map(Array.from(matches, ([, index, keyCount]) => [Number(index), Number(keyCount)]));
}

/** Hosted services and restricted users have no CONFIG. */
function readDatabaseCount(reply: Reply): number {
  const count = isErrorReply(reply) ? undefined : readArray(reply)[1];
  return Math.min(Number(count ?? DEFAULT_DATABASE_COUNT), MAX_EMPTY_DATABASE_COUNT);
}

export async function listDatabases(executor: RedisExecutor, signal?: AbortSignal): Promise<RedisDatabase[]> {
  const commands = [
    ['INFO', 'keyspace'],
    ['CONFIG', 'GET', 'databases'],
  ];
  const [keyspaceReply, configReply] = await executor.runRedisCommands(commands, { signal });
  const keyCounts = readKeyCounts(keyspaceReply);
  const indexes = new Set([...Array(readDatabaseCount(configReply)).keys(), ...(keyCounts?.keys() ?? [])]);
  return Array.from(indexes, (index) => ({ index, keyCount: keyCounts && (keyCounts.get(index) ?? 0) }));
}
