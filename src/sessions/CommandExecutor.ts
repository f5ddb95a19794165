import type { MongodbExecutor } from '../engines/mongodb/MongodbExecutor';
import type { RedisExecutor } from '../engines/redis/RedisExecutor';
import type { SqlExecutor } from '../engines/sql/SqlExecutor';

/** The requests of all six engines. A connection serves the methods of its own engine. */
export interface CommandExecutor extends SqlExecutor, MongodbExecutor, RedisExecutor {
  explain: SqlExecutor['query'];
}
