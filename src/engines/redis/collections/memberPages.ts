import type { RedisString } from '../../../../modules/database-driver/src';
import type { RedisCommand } from '../RedisExecutor';
import { FIRST_SCAN_CURSOR, readScanReply, type Reply } from '../replies';
import { sortById } from '../sortById';
import type { Member, MemberPage, MemberRequest } from './Collection';

export function buildScanCommand(commandName: string, { key, cursor, pattern, pageSize }: MemberRequest): RedisCommand {
  return [commandName, key, cursor ?? FIRST_SCAN_CURSOR, 'MATCH', pattern ?? '*', 'COUNT', String(pageSize)];
}

export function readScanPage(reply: Reply, readMembers: (elements: RedisString[]) => Member[]): MemberPage {
  const { nextCursor, elements } = readScanReply(reply);
  return { items: sortById(readMembers(elements)), nextCursor };
}

/** The cursor of a range is the index of its first member. */
export function getRangeStart({ cursor }: MemberRequest): number {
  return Number(cursor ?? 0);
}

/** Asks for one member more than a page, which tells whether another page follows. */
export function buildRangeCommand(commandName: string, request: MemberRequest): RedisCommand {
  const start = getRangeStart(request);
  return [commandName, request.key, String(start), String(start + request.pageSize)];
}

export function createRangePage(members: Member[], request: MemberRequest): MemberPage {
  const { pageSize } = request;
  const nextCursor = members.length > pageSize ? String(getRangeStart(request) + pageSize) : null;
  return { items: members.slice(0, pageSize), nextCursor };
}
