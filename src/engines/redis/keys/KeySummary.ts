import type { RedisString } from '../../../../modules/database-driver/src';
import type { RedisCommand } from '../RedisExecutor';
import { formatName } from '../redisStrings';
import { findNumber, isErrorReply, readText, type Reply } from '../replies';
import { MISSING_TYPE } from './KeyType';

/** The reply of PTTL for a key that does not exist. */
const MISSING_TTL = -2;

export interface KeySummary {
  /** The key as `formatName` writes it. */
  id: string;
  key: RedisString;
  /** Null when the ACL lets the user list the key but not read it. */
  type: string | null;
  /** A time on the device's clock, or null for a key that does not expire. */
  expiresAt: number | null;
}

export function buildSummaryCommands(key: RedisString): RedisCommand[] {
  return [
    ['TYPE', key],
    ['PTTL', key],
  ];
}

/** Returns null when the key does not exist. */
export function readKeySummary(key: RedisString, typeReply: Reply, ttlReply: Reply): KeySummary | null {
  const type = isErrorReply(typeReply) ? null : readText(typeReply);
  const ttlMs = findNumber(ttlReply);
  if (type === MISSING_TYPE || ttlMs === MISSING_TTL) return null;
  return { id: formatName(key), key, type, expiresAt: ttlMs === null || ttlMs < 0 ? null : Date.now() + ttlMs };
}
