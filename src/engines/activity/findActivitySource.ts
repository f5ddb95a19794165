import { mongodbActivity } from '../mongodb/mongodbActivity';
import { mariadbActivity, mysqlActivity } from '../mysql/activity/mysqlActivity';
import { postgresqlActivity } from '../postgresql/postgresqlActivity';
import { redisActivity } from '../redis/redisActivity';
import type { ActivitySource } from './Activity';

const ACTIVITY_SOURCES: Partial<Record<string, ActivitySource>> = {
  postgresql: postgresqlActivity,
  mysql: mysqlActivity,
  mariadb: mariadbActivity,
  mongodb: mongodbActivity,
  redis: redisActivity,
};

/** Returns undefined for an engine without a server. */
export function findActivitySource(engine: string): ActivitySource | undefined {
  return ACTIVITY_SOURCES[engine];
}
