import type { SqlServerEngine } from '../../servers/engines';

const MYSQL_SLEEP = {
  sql: 'SELECT SLEEP(120)',
  activitySql: "SELECT 1 FROM information_schema.PROCESSLIST WHERE DB = DATABASE() AND STATE = 'User sleep'",
};

/** `sql` runs until it is cancelled, and `activitySql` returns a row for each session that is running it. */
export const SLEEPING_STATEMENTS: Record<SqlServerEngine, { sql: string; activitySql: string }> = {
  postgresql: {
    sql: 'SELECT pg_sleep(120)',
    activitySql: "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
  },
  mysql: MYSQL_SLEEP,
  mariadb: MYSQL_SLEEP,
};
