import type {
  MongodbCommand,
  MongodbCommandOptions,
  MongodbOutcome,
  RedisReply,
  RedisString,
  RequestOptions,
} from '../../modules/database-driver/src';
import type { SqlExecutor } from '../engines/sql/SqlExecutor';

/** The requests of all six engines. A connection serves the method of its own engine. */
export interface CommandExecutor extends SqlExecutor {
  runRedisCommands(commands: RedisString[][], options?: RequestOptions): Promise<RedisReply[]>;
  runMongodbCommand(command: MongodbCommand, options?: MongodbCommandOptions): Promise<MongodbOutcome>;
}
