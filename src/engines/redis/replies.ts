import {
  DriverError,
  type DriverErrorData,
  type RedisReply,
  type RedisString,
} from '../../../modules/database-driver/src';
import { AppError } from '../../errors/AppError';

/** An element taken from an array of replies. Each `read` function throws for an error reply or another type. */
export type Reply = RedisReply | undefined;

export function isErrorReply(reply: Reply): reply is { error: DriverErrorData } {
  return typeof reply === 'object' && reply !== null && 'error' in reply;
}

export function isStringReply(reply: Reply): reply is RedisString {
  return typeof reply === 'string' || (typeof reply === 'object' && reply !== null && 'bytes' in reply);
}

function createReplyError(error: DriverErrorData): Error {
  if (error.engineCode !== 'MOVED' && error.engineCode !== 'ASK') return new DriverError(error);
  const [, , node = ''] = error.message.split(' ');
  return new AppError('redisRedirected', error.message, { node });
}

function createTypeError(expectedType: string): DriverError {
  return new DriverError({ code: 'protocol', message: `expected a reply of type ${expectedType}` });
}

export function readReply(reply: Reply): Exclude<RedisReply, { error: unknown }> {
  if (reply === undefined) throw new DriverError({ code: 'protocol', message: 'a reply is missing' });
  if (isErrorReply(reply)) throw createReplyError(reply.error);
  return reply;
}

export function readArray(reply: Reply): RedisReply[] {
  const value = readReply(reply);
  if (!Array.isArray(value)) throw createTypeError('array');
  return value;
}

export function readString(reply: Reply): RedisString {
  const value = readReply(reply);
  if (!isStringReply(value)) throw createTypeError('string');
  return value;
}

/** Reads a UTF-8 string, a status or the digits of an integer. */
export function readText(reply: Reply): string {
  const value = readReply(reply);
  if (typeof value === 'string') return value;
  if (value && 'status' in value) return value.status;
  if (value && 'integer' in value) return value.integer;
  throw createTypeError('text');
}

export function readNumber(reply: Reply): number {
  return Number(readText(reply));
}

/** Returns null for a nil or an error, such as that of a command which the ACL denies. */
export function findNumber(reply: Reply): number | null {
  return reply === null || isErrorReply(reply) ? null : readNumber(reply);
}

/** Reads a flat array of alternating names and values. */
export function readPairs(reply: Reply): [RedisString, RedisString][] {
  const items = readArray(reply);
  return Array.from({ length: Math.ceil(items.length / 2) }, (_, index) => [
    readString(items[2 * index]),
    readString(items[2 * index + 1]),
  ]);
}

export const FIRST_SCAN_CURSOR = '0';

/** Reads the reply of SCAN, HSCAN, SSCAN or ZSCAN. The cursor stays text, because it can exceed 2^53. */
export function readScanReply(reply: Reply): { nextCursor: string | null; elements: RedisString[] } {
  const [cursorReply, elements] = readArray(reply);
  const cursor = readText(cursorReply);
  return { nextCursor: cursor === FIRST_SCAN_CURSOR ? null : cursor, elements: readArray(elements).map(readString) };
}
