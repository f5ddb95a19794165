import { AppError } from '../../../errors/AppError';
import type { RedisCommand } from '../RedisExecutor';
import { createCommandMatcher, getKeyword } from './commandNames';

const isBlocking = createCommandMatcher('BLPOP BRPOP BLMOVE BLMPOP BRPOPLPUSH BZPOPMIN BZPOPMAX BZMPOP WAIT WAITAOF');

const isStreaming = createCommandMatcher(
  'SUBSCRIBE PSUBSCRIBE SSUBSCRIBE UNSUBSCRIBE PUNSUBSCRIBE SUNSUBSCRIBE MONITOR SYNC PSYNC',
);

/** These change how the server replies, or undo the login and the database that the session shows. */
const isConnectionChange = createCommandMatcher('CLIENT|REPLY HELLO|3 SCRIPT|DEBUG REPLCONF RESET QUIT');

const isStreamRead = createCommandMatcher('XREAD XREADGROUP');

/** A group, a consumer or a stream may itself be named BLOCK. */
function hasBlockOption(command: RedisCommand): boolean {
  for (let index = 1; index < command.length; index++) {
    const option = getKeyword(command[index]);
    if (option === 'BLOCK') return true;
    if (option === 'STREAMS') return false;
    if (option === 'GROUP') index += 2;
  }
  return false;
}

export function isBlockedCommand(command: RedisCommand): boolean {
  if (isStreamRead(command)) return hasBlockOption(command);
  return isBlocking(command) || isStreaming(command) || isConnectionChange(command);
}

export function assertSupportedRedisCommand(command: RedisCommand): void {
  if (isBlockedCommand(command)) {
    throw new AppError('redisCommandUnsupported', `the command ${getKeyword(command[0])} is not supported`);
  }
}
