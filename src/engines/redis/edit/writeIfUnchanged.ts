import type { RedisReply, RedisString } from '../../../../modules/database-driver/src';
import { AppError } from '../../../errors/AppError';
import { type KeyType, MISSING_TYPE } from '../keys/KeyType';
import type { RedisCommand, RedisExecutor } from '../RedisExecutor';
import { readArray, readReply, readText } from '../replies';
import { sendWrite } from './sendWrite';

const MAX_ATTEMPT_COUNT = 5;

export interface WriteTarget {
  /** No other request may use it during the write. */
  connection: RedisExecutor;
  key: RedisString;
}

interface ConditionalWrite {
  expectedType: KeyType | typeof MISSING_TYPE;
  reads?: RedisCommand[];
  /** Receives the replies of `reads`, and throws to write nothing. */
  buildCommands(replies: RedisReply[]): RedisCommand[];
}

function assertType(type: string, expectedType: string): void {
  if (type === expectedType) return;
  const message = `expected a key of type ${expectedType}, found ${type}`;
  if (expectedType === MISSING_TYPE) throw new AppError('redisKeyExists', message);
  throw new AppError(type === MISSING_TYPE ? 'redisKeyMissing' : 'redisTypeChanged', message, { type });
}

/** MULTI goes before the write's own pipeline: if an ACL refused it there, the commands would run unguarded. */
async function beginWrite({ connection, key }: WriteTarget, write: ConditionalWrite): Promise<RedisCommand[]> {
  const { expectedType, reads = [] } = write;
  const pipeline = [['WATCH', key], ['TYPE', key], ...reads, ['MULTI']];
  const [watchReply, typeReply, ...replies] = await connection.runRedisCommands(pipeline);
  try {
    [watchReply, replies.at(-1)].forEach(readReply);
    assertType(readText(typeReply), expectedType);
    return write.buildCommands(replies.slice(0, -1));
  } catch (error) {
    await connection.runRedisCommands([['DISCARD'], ['UNWATCH']]);
    throw error;
  }
}

/**
 * Writes in a transaction that the server drops if the key changes or expires after the reads. That change may be to
 * another member, so the reads are then checked again.
 */
export async function writeIfUnchanged(target: WriteTarget, write: ConditionalWrite): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const commands = await beginWrite(target, write);
    const replies = await sendWrite(target.connection, [...commands, ['EXEC']]);
    const execReply = replies.map(readReply).at(-1);
    if (execReply !== null) {
      readArray(execReply).forEach(readReply);
      return;
    }
  }
  throw new AppError('redisKeyBusy', `key changed during each of ${MAX_ATTEMPT_COUNT} attempts`);
}
