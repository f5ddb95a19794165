import type { RedisReply, RedisString, RequestOptions } from '../../../modules/database-driver/src';

/** A command's name followed by its arguments. */
export type RedisCommand = RedisString[];

export interface RedisExecutor {
  /** Sends one pipeline. A command that fails has an error reply, and the later ones still run. */
  runRedisCommands(commands: RedisCommand[], options?: RequestOptions): Promise<RedisReply[]>;
}
