import type { Cell, RedisReply } from '../../../../modules/database-driver/src';
import { isErrorReply, isStringReply, readText } from '../../../engines/redis/replies';

export interface ReplyLine {
  /** The position in each enclosing array, counted from 1 as in redis-cli. */
  path: number[];
  /** The items of an array follow on their own lines. */
  reply: RedisReply;
}

/** Flattens a reply into at most `maxLineCount` lines. An outermost array with items has no line of its own. */
export function listReplyLines(reply: RedisReply, maxLineCount: number): { lines: ReplyLine[]; isTruncated: boolean } {
  const lines: ReplyLine[] = [];

  function addLines(item: RedisReply, path: number[]): void {
    const children = Array.isArray(item) ? item : [];
    if (path.length > 0 || children.length === 0) lines.push({ path, reply: item });
    for (const [index, child] of children.entries()) {
      if (lines.length > maxLineCount) return;
      addLines(child, [...path, index + 1]);
    }
  }

  addLines(reply, []);
  return { lines: lines.slice(0, maxLineCount), isTruncated: lines.length > maxLineCount };
}

function getTypeAndValue(reply: RedisReply): [string, Cell] {
  if (reply === null) return ['nil', null];
  if (Array.isArray(reply)) return ['array', null];
  if (isStringReply(reply)) return ['string', reply];
  if (isErrorReply(reply)) return ['error', reply.error.message];
  return ['integer' in reply ? 'integer' : 'status', readText(reply)];
}

export const REPLY_COLUMN_NAMES = ['position', 'type', 'value'];

export function getReplyRow({ path, reply }: ReplyLine): Cell[] {
  return [path.join('.'), ...getTypeAndValue(reply)];
}
