import { truncateText } from '../../encoding/truncateText';
import {
  type Activity,
  type ActivitySource,
  MAX_OPERATION_TEXT_LENGTH,
  type Operation,
  type StopOperation,
} from '../activity/Activity';
import { queryRecords, type ResultRecord } from '../sql/catalog/queryRecords';
import type { SqlExecutor } from '../sql/SqlExecutor';

const STATEMENT_KEY_SQL = `concat(extract(epoch FROM backend_start), ' ', extract(epoch FROM query_start), ' ', state)`;
/** Stays the same from one statement of a transaction to the next, so that a busy transaction can be terminated. */
const TRANSACTION_KEY_SQL = `coalesce(extract(epoch FROM xact_start)::text, ${STATEMENT_KEY_SQL})`;

const SUMMARY_SQL = `
  SELECT extract(epoch FROM clock_timestamp() - pg_postmaster_start_time()) * 1000 AS uptime_ms,
    (SELECT count(*) FROM pg_catalog.pg_stat_activity WHERE datid IS NOT NULL AND usesysid IS NOT NULL
      AND coalesce(backend_type, 'client backend') = 'client backend') AS connection_count,
    current_setting('max_connections') AS connection_limit,
    pg_has_role('pg_read_all_stats', 'USAGE') AS can_see_other_users`;

/** `pg_blocking_pids` briefly locks the lock manager, so it is called only for the processes that wait for a lock. */
const OPERATIONS_SQL = `
  WITH processes AS (
    SELECT *, CASE WHEN wait_event_type = 'Lock' THEN array_remove(pg_blocking_pids(pid), 0) END AS blocker_pids
    FROM pg_catalog.pg_stat_activity WHERE pid <> pg_backend_pid()
  )
  SELECT pid, usename, datname, application_name, host(client_addr) AS client, state, wait_event_type, wait_event,
    left(query, ${MAX_OPERATION_TEXT_LENGTH + 1}) AS query,
    octet_length(query) >= pg_size_bytes(current_setting('track_activity_query_size')) - 4 AS is_query_truncated,
    extract(epoch FROM clock_timestamp() - CASE WHEN state = 'active' THEN query_start ELSE state_change END) * 1000
      AS duration_ms,
    extract(epoch FROM clock_timestamp() - xact_start) * 1000 AS transaction_ms,
    array_to_json(blocker_pids::text[]) AS blocker_ids,
    ${STATEMENT_KEY_SQL} AS statement_key, ${TRANSACTION_KEY_SQL} AS transaction_key
  FROM processes
  WHERE (state <> 'idle' AND backend_type NOT IN ('parallel worker', 'walsender'))
    OR pid IN (SELECT unnest(blocker_pids) FROM processes)`;

/** One statement checks the key and sends the signal, so no round trip lies between the two. */
function createStop(functionName: string, keySql: string, parameters: [pid: string, key: string]): StopOperation {
  const sql = `SELECT pg_catalog.${functionName}(pid) AS is_stopped
    FROM pg_catalog.pg_stat_activity WHERE pid = $1 AND ${keySql} = $2`;
  return async (executor) => {
    const { matches } = await queryRecords(executor, { matches: { sql, parameters } });
    return matches.some((record) => record.getBoolean('is_stopped'));
  };
}

function readState(record: ResultRecord): Operation['state'] {
  const state = record.findText('state');
  if (state === null || state === 'disabled') return 'unknown';
  if (state === 'idle') return 'idle';
  if (state.startsWith('idle in transaction')) return 'idleInTransaction';
  return record.findText('wait_event_type') === 'Lock' ? 'waiting' : 'running';
}

function readOperation(record: ResultRecord): Operation {
  const id = record.getText('pid');
  const state = readState(record);
  const isActive = state === 'running' || state === 'waiting';
  const query = record.getText('query') + (record.getBoolean('is_query_truncated') ? '…' : '');
  const waitEvent = isActive ? record.findText('wait_event') : null;
  const cancel = createStop('pg_cancel_backend', STATEMENT_KEY_SQL, [id, record.getText('statement_key')]);
  const terminate = createStop('pg_terminate_backend', TRANSACTION_KEY_SQL, [id, record.getText('transaction_key')]);
  return {
    id,
    state,
    text: state === 'unknown' ? null : truncateText(query, MAX_OPERATION_TEXT_LENGTH),
    durationMs: record.findNumber('duration_ms'),
    transactionDurationMs: record.findNumber('transaction_ms'),
    username: record.findText('usename'),
    database: record.findText('datname'),
    client: record.findText('client'),
    application: record.findText('application_name'),
    serverState: waitEvent && `${record.getText('wait_event_type')}: ${waitEvent}`,
    blockerIds: [...new Set(record.getList('blocker_ids'))],
    // A process whose details are hidden has no key.
    actions: state === 'unknown' ? {} : { terminate, ...(isActive && { cancel }) },
  };
}

async function loadActivity(executor: SqlExecutor): Promise<Activity> {
  const records = await queryRecords(executor, { summary: { sql: SUMMARY_SQL }, operations: { sql: OPERATIONS_SQL } });
  const [summary] = records.summary;
  if (!summary) throw new Error('the activity summary query returned no row');
  return {
    uptimeMs: summary.findNumber('uptime_ms'),
    connections: { used: Number(summary.getText('connection_count')), limit: summary.findNumber('connection_limit') },
    memory: null,
    operations: records.operations.map(readOperation),
    missingPrivileges: summary.getBoolean('can_see_other_users')
      ? []
      : [{ part: 'otherUsers', privilege: 'pg_read_all_stats' }],
  };
}

async function loadDatabaseSize(executor: SqlExecutor): Promise<number | null> {
  const sql = 'SELECT pg_database_size(current_database()) AS byte_count';
  const { sizes } = await queryRecords(executor, { sizes: { sql } });
  return sizes[0]?.findNumber('byte_count') ?? null;
}

export const postgresqlActivity: ActivitySource = { loadActivity, loadDatabaseSize };
