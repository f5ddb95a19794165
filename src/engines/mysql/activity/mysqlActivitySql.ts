import { MAX_OPERATION_TEXT_LENGTH } from '../../activity/Activity';

/** What differs between MySQL and MariaDB. */
export interface ActivityVariant {
  /** Together with its start time, identifies the statement in a row of the process list. */
  statementKeySql: string;
  /** The number that `KILL QUERY ID` takes, or NULL where statements have none. */
  statementIdSql: string;
  durationMsSql: string;
  /** Returns `waiter_id` and `blocker_id`. */
  lockWaitsSql: string;
}

export const START_TIME_SQL = 'UNIX_TIMESTAMP() - TIME';
/** A transaction has no stable id before its first write, so its start time tells two such transactions apart. */
export const TRANSACTION_KEY_SQL = `CONCAT(trx_id, ' ', trx_started)`;

export const STATUS_SQL = `SHOW GLOBAL STATUS WHERE Variable_name IN ('Uptime', 'Threads_connected')`;

export const LIMIT_SQL = 'SELECT @@max_connections AS connection_limit';

export const SIZE_SQL = `
  SELECT IF(DATABASE() IS NULL, NULL, COALESCE(SUM(DATA_LENGTH + INDEX_LENGTH), 0)) AS byte_count
  FROM information_schema.TABLES WHERE TABLE_SCHEMA = DATABASE()`;

export const TRANSACTIONS_SQL = `
  SELECT trx_mysql_thread_id AS id, trx_state AS state, ${TRANSACTION_KEY_SQL} AS transaction_key,
    TIMESTAMPDIFF(SECOND, trx_started, CONVERT_TZ(UTC_TIMESTAMP(), '+00:00', 'SYSTEM')) * 1000 AS duration_ms
  FROM information_schema.INNODB_TRX`;

export function buildProcessesSql({ statementKeySql, statementIdSql, durationMsSql }: ActivityVariant): string {
  return `
    SELECT ID AS id, USER AS username, HOST AS client, DB AS database_name, COMMAND AS command, STATE AS state,
      LEFT(INFO, ${MAX_OPERATION_TEXT_LENGTH + 1}) AS statement_text, ${durationMsSql} AS duration_ms,
      ${statementKeySql} AS statement_key, ${statementIdSql} AS statement_id, ${START_TIME_SQL} AS start_time
    FROM information_schema.PROCESSLIST
    WHERE ID <> CONNECTION_ID() AND COMMAND NOT IN ('Daemon', 'Binlog Dump', 'Binlog Dump GTID')
      AND (USER <> 'system user' OR INFO IS NOT NULL)`;
}

const WRITE_LOCK_TYPES = ['SHARED_WRITE', 'SHARED_WRITE_LOW_PRIO'];

/** The granted metadata locks on a table that each request waits for. EXCLUSIVE conflicts with every type. */
const CONFLICTING_LOCK_TYPES = {
  SHARED_READ: ['SHARED_NO_READ_WRITE'],
  SHARED_WRITE: ['SHARED_READ_ONLY', 'SHARED_NO_WRITE', 'SHARED_NO_READ_WRITE'],
  SHARED_WRITE_LOW_PRIO: ['SHARED_READ_ONLY', 'SHARED_NO_WRITE', 'SHARED_NO_READ_WRITE'],
  SHARED_UPGRADABLE: ['SHARED_UPGRADABLE', 'SHARED_NO_WRITE', 'SHARED_NO_READ_WRITE'],
  SHARED_READ_ONLY: [...WRITE_LOCK_TYPES, 'SHARED_NO_READ_WRITE'],
  SHARED_NO_WRITE: [...WRITE_LOCK_TYPES, 'SHARED_UPGRADABLE', 'SHARED_NO_WRITE', 'SHARED_NO_READ_WRITE'],
  SHARED_NO_READ_WRITE: [
    ...WRITE_LOCK_TYPES,
    'SHARED_READ',
    'SHARED_UPGRADABLE',
    'SHARED_READ_ONLY',
    'SHARED_NO_WRITE',
    'SHARED_NO_READ_WRITE',
  ],
};

const CONFLICTING_PAIRS_SQL = Object.entries(CONFLICTING_LOCK_TYPES)
  .flatMap(([requestedType, grantedTypes]) => grantedTypes.map((type) => `('${requestedType}', '${type}')`))
  .join(', ');

/** A pending EXCLUSIVE request, such as that of ALTER TABLE, also blocks every weaker request. */
const MYSQL_LOCK_WAITS_SQL = `
  SELECT DISTINCT waiter.PROCESSLIST_ID AS waiter_id, blocker.PROCESSLIST_ID AS blocker_id
  FROM (
    SELECT request.OWNER_THREAD_ID AS waiter_thread, holder.OWNER_THREAD_ID AS blocker_thread
    FROM performance_schema.metadata_locks request
    JOIN performance_schema.metadata_locks holder ON holder.OWNER_THREAD_ID <> request.OWNER_THREAD_ID
      AND holder.OBJECT_TYPE = request.OBJECT_TYPE AND holder.OBJECT_SCHEMA <=> request.OBJECT_SCHEMA
      AND holder.OBJECT_NAME <=> request.OBJECT_NAME
    WHERE request.LOCK_STATUS = 'PENDING' AND CASE holder.LOCK_STATUS
      WHEN 'PENDING' THEN holder.LOCK_TYPE = 'EXCLUSIVE' AND request.LOCK_TYPE <> 'EXCLUSIVE'
      WHEN 'GRANTED' THEN 'EXCLUSIVE' IN (request.LOCK_TYPE, holder.LOCK_TYPE)
        OR (request.LOCK_TYPE, holder.LOCK_TYPE) IN (${CONFLICTING_PAIRS_SQL}) END
  ) waits
  JOIN performance_schema.threads waiter ON waiter.THREAD_ID = waiter_thread
  JOIN performance_schema.threads blocker ON blocker.THREAD_ID = blocker_thread AND blocker.PROCESSLIST_ID IS NOT NULL
  UNION
  SELECT waiter.trx_mysql_thread_id, blocker.trx_mysql_thread_id FROM performance_schema.data_lock_waits
  JOIN information_schema.INNODB_TRX waiter ON waiter.trx_id = REQUESTING_ENGINE_TRANSACTION_ID
  JOIN information_schema.INNODB_TRX blocker ON blocker.trx_id = BLOCKING_ENGINE_TRANSACTION_ID`;

const MARIADB_LOCK_WAITS_SQL = `
  SELECT DISTINCT waiter.trx_mysql_thread_id AS waiter_id, blocker.trx_mysql_thread_id AS blocker_id
  FROM information_schema.INNODB_LOCK_WAITS
  JOIN information_schema.INNODB_TRX waiter ON waiter.trx_requested_lock_id = requested_lock_id
  JOIN information_schema.INNODB_TRX blocker ON blocker.trx_id = blocking_trx_id AND blocker.trx_lock_structs > 0
  WHERE blocker.trx_mysql_thread_id <> waiter.trx_mysql_thread_id`;

export const MYSQL_VARIANT: ActivityVariant = {
  statementKeySql: `SHA2(CONCAT_WS(' ', HOST, COMMAND, INFO), 224)`,
  statementIdSql: 'NULL',
  durationMsSql: 'TIME * 1000',
  lockWaitsSql: MYSQL_LOCK_WAITS_SQL,
};

export const MARIADB_VARIANT: ActivityVariant = {
  statementKeySql: `CONCAT_WS(' ', HOST, COMMAND, QUERY_ID)`,
  statementIdSql: 'QUERY_ID',
  durationMsSql: 'TIME_MS',
  lockWaitsSql: MARIADB_LOCK_WAITS_SQL,
};
