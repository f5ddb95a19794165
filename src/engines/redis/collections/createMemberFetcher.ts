import type { RedisString } from '../../../../modules/database-driver/src';
import { assertKeyExists } from '../keys/assertKeyExists';
import type { KeyDetails } from '../keys/describeKey';
import { type CollectionType, MISSING_TYPE } from '../keys/KeyType';
import type { RedisExecutor } from '../RedisExecutor';
import { readText } from '../replies';
import type { PageFetcher } from '../ScanPage';
import type { Member } from './Collection';
import { COLLECTIONS } from './collections';

const PAGE_BYTE_COUNT = 1024 * 1024;

export type CollectionDetails = KeyDetails & { type: CollectionType };

interface MemberQuery {
  pattern: RedisString | null;
  maxPageSize: number;
}

/** Redis cannot shorten a member, so a collection of large members gets smaller pages. */
export function getPageSize({ length, memoryByteCount }: KeyDetails, maxPageSize: number): number {
  if (!memoryByteCount) return maxPageSize;
  return Math.max(1, Math.min(maxPageSize, Math.floor((PAGE_BYTE_COUNT * length) / memoryByteCount)));
}

export function createMemberFetcher(
  executor: RedisExecutor,
  details: CollectionDetails,
  { pattern, maxPageSize }: MemberQuery,
): PageFetcher<Member, string> {
  const collection = COLLECTIONS[details.type];
  return async (cursor, signal) => {
    const request = { key: details.key, cursor, pattern, pageSize: getPageSize(details, maxPageSize) };
    const commands = [collection.buildPageCommand(request), ['TYPE', details.key]];
    const [pageReply, typeReply] = await executor.runRedisCommands(commands, { signal });
    // A missing key has an empty last page, which would pass for the end of the collection.
    assertKeyExists(readText(typeReply) !== MISSING_TYPE);
    return collection.readPage(pageReply, request);
  };
}
