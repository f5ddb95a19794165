import type { RedisReply, RedisString, RequestOptions } from '../../modules/database-driver/src';
import type { MongodbExecutor } from '../engines/mongodb/MongodbExecutor';
import type { SqlExecutor } from '../engines/sql/SqlExecutor';

/** The requests of all six engines. A connection serves the method of its own engine. */
export interface CommandExecutor extends SqlExecutor, MongodbExecutor {
  runRedisCommands(commands: RedisString[][], options?: RequestOptions): Promise<RedisReply[]>;
}
