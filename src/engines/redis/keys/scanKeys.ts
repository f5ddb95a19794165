import type { RedisString } from '../../../../modules/database-driver/src';
import type { RedisCommand, RedisExecutor } from '../RedisExecutor';
import { findNumber, FIRST_SCAN_CURSOR, readScanReply } from '../replies';
import type { ScanPage } from '../ScanPage';
import { buildSummaryCommands, type KeySummary, readKeySummary } from './KeySummary';
import type { KeyType } from './KeyType';

const STEP_KEY_COUNT = 500;
/** After a step with few matches. It still occupies the server for only a few milliseconds. */
const SPARSE_STEP_KEY_COUNT = 5000;

export interface KeyFilter {
  pattern: RedisString | null;
  type: KeyType | null;
}

export interface KeyCursor {
  serverCursor: string;
  /** About how many keys the earlier steps examined. */
  scannedKeyCount: number;
  stepKeyCount: number;
}

export interface KeyPage extends ScanPage<KeySummary, KeyCursor> {
  /** The size of the database, or null when the server does not tell. */
  totalKeyCount: number | null;
}

const FIRST_CURSOR: KeyCursor = { serverCursor: FIRST_SCAN_CURSOR, scannedKeyCount: 0, stepKeyCount: STEP_KEY_COUNT };

function buildScanCommand({ pattern, type }: KeyFilter, { serverCursor, stepKeyCount }: KeyCursor): RedisCommand {
  const typeOption = type === null ? [] : ['TYPE', type];
  return ['SCAN', serverCursor, 'MATCH', pattern ?? '*', 'COUNT', String(stepKeyCount), ...typeOption];
}

function getNextCursor(cursor: KeyCursor, serverCursor: string, matchCount: number): KeyCursor {
  const isSparse = matchCount / cursor.stepKeyCount <= STEP_KEY_COUNT / SPARSE_STEP_KEY_COUNT;
  return {
    serverCursor,
    scannedKeyCount: cursor.scannedKeyCount + cursor.stepKeyCount,
    stepKeyCount: isSparse ? SPARSE_STEP_KEY_COUNT : STEP_KEY_COUNT,
  };
}

/** Runs one step of SCAN, and reads the types and TTLs of its keys in a second round trip. */
export async function scanKeys(
  executor: RedisExecutor,
  filter: KeyFilter,
  pageCursor: KeyCursor | null,
  signal?: AbortSignal,
): Promise<KeyPage> {
  const cursor = pageCursor ?? FIRST_CURSOR;
  const commands = [buildScanCommand(filter, cursor), ['DBSIZE']];
  const [scanReply, sizeReply] = await executor.runRedisCommands(commands, { signal });
  const { nextCursor, elements: keys } = readScanReply(scanReply);
  const replies =
    keys.length > 0 ? await executor.runRedisCommands(keys.flatMap(buildSummaryCommands), { signal }) : [];

  return {
    items: keys.flatMap((key, index) => readKeySummary(key, replies[2 * index], replies[2 * index + 1]) ?? []),
    nextCursor: nextCursor === null ? null : getNextCursor(cursor, nextCursor, keys.length),
    totalKeyCount: findNumber(sizeReply),
  };
}
