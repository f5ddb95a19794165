import type { RedisReply } from '../../../../modules/database-driver/src';
import { awaitWriteReply } from '../../../errors/awaitWriteReply';
import type { RedisCommand, RedisExecutor } from '../RedisExecutor';

export function sendWrite(connection: RedisExecutor, commands: RedisCommand[]): Promise<RedisReply[]> {
  return awaitWriteReply(connection.runRedisCommands(commands));
}
