import type { RedisString } from '../../../../modules/database-driver/src';
import type { RedisExecutor } from '../RedisExecutor';
import { createRedisString, getBytes } from '../redisStrings';
import { readString, readText } from '../replies';
import { assertKeyExists } from './assertKeyExists';
import { MISSING_TYPE } from './KeyType';

export const STRING_PAGE_BYTE_COUNT = 256 * 1024;
const MAX_CONTINUATION_BYTE_COUNT = 3;

export interface StringPage {
  value: RedisString;
  byteOffset: number;
  byteCount: number;
  hasNextPage: boolean;
}

/** Moves a page boundary past the end of a UTF-8 character, so that a page of text stays text. */
function alignBoundary(bytes: Uint8Array, index: number): number {
  let alignedIndex = index;
  while (alignedIndex < index + MAX_CONTINUATION_BYTE_COUNT && ((bytes[alignedIndex] ?? 0) & 0xc0) === 0x80) {
    alignedIndex++;
  }
  return Math.min(alignedIndex, bytes.length);
}

export function getLastPageIndex(byteCount: number): number {
  return Math.max(0, Math.ceil(byteCount / STRING_PAGE_BYTE_COUNT) - 1);
}

export function isWholeString({ byteOffset, hasNextPage }: StringPage): boolean {
  return byteOffset === 0 && !hasNextPage;
}

export async function fetchStringPage(
  executor: RedisExecutor,
  key: RedisString,
  pageIndex: number,
  signal?: AbortSignal,
): Promise<StringPage> {
  const firstOffset = pageIndex * STRING_PAGE_BYTE_COUNT;
  const lastOffset = firstOffset + STRING_PAGE_BYTE_COUNT + MAX_CONTINUATION_BYTE_COUNT;
  const commands = [
    ['GETRANGE', key, String(firstOffset), String(lastOffset)],
    ['TYPE', key],
  ];
  const [rangeReply, typeReply] = await executor.runRedisCommands(commands, { signal });
  // GETRANGE answers with an empty string for a missing key.
  assertKeyExists(readText(typeReply) !== MISSING_TYPE);

  const bytes = getBytes(readString(rangeReply));
  const start = pageIndex === 0 ? 0 : alignBoundary(bytes, 0);
  const end = alignBoundary(bytes, STRING_PAGE_BYTE_COUNT);
  return {
    value: createRedisString(bytes.subarray(start, end)),
    byteOffset: firstOffset + start,
    byteCount: end - start,
    hasNextPage: end < bytes.length,
  };
}
