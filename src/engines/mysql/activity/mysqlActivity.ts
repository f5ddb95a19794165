import { truncateText } from '../../../encoding/truncateText';
import {
  type Activity,
  type ActivitySource,
  MAX_OPERATION_TEXT_LENGTH,
  type MissingPrivilege,
  type Operation,
} from '../../activity/Activity';
import { groupBy } from '../../sql/catalog/groupBy';
import { queryRecords, readRecords, type ResultRecord } from '../../sql/catalog/queryRecords';
import type { SqlExecutor } from '../../sql/SqlExecutor';
import { createMysqlStopActions } from './createMysqlStopActions';
import {
  type ActivityVariant,
  buildProcessesSql,
  LIMIT_SQL,
  MARIADB_VARIANT,
  MYSQL_VARIANT,
  SIZE_SQL,
  STATUS_SQL,
  TRANSACTIONS_SQL,
} from './mysqlActivitySql';

/** Access to a database, a table, a column or an operation is denied, or the server lacks the table. */
const HIDDEN_PART_ERRORS = new Set(['1044', '1142', '1143', '1227', '1109', '1146']);

/** Returns the records of each statement, or null for one that the account may not run. */
async function queryPermittedRecords(executor: SqlExecutor, sqlList: string[]): Promise<(ResultRecord[] | null)[]> {
  const statements = sqlList.map((sql) => ({ sql }));
  const { results, errors } = await executor.query(statements, { shouldContinueOnError: true });
  const failure = errors.find((error) => !HIDDEN_PART_ERRORS.has(error.engineCode ?? ''));
  if (failure) throw failure;
  return sqlList.map((_, index) =>
    errors.some((error) => error.statementIndex === index)
      ? null
      : readRecords(results.find((result) => result.statementIndex === index)),
  );
}

function readState(process: ResultRecord, transaction: ResultRecord | undefined): Operation['state'] {
  if (process.getText('command') === 'Sleep') return transaction ? 'idleInTransaction' : 'idle';
  const isWaiting =
    transaction?.getText('state') === 'LOCK WAIT' || /^(Waiting for .* lock|User lock)$/.test(process.getText('state'));
  return isWaiting ? 'waiting' : 'running';
}

function readOperations(
  variant: ActivityVariant,
  processes: ResultRecord[],
  transactions: ResultRecord[],
  lockWaits: ResultRecord[],
): Operation[] {
  const transactionsById = new Map(transactions.map((record) => [record.getText('id'), record]));
  const lockWaitsByWaiterId = groupBy(lockWaits, (record) => record.getText('waiter_id'));
  const blockerIds = new Set(lockWaits.map((record) => record.getText('blocker_id')));

  function readOperation(process: ResultRecord): Operation {
    const id = process.getText('id');
    const transaction = transactionsById.get(id);
    const text = process.findText('statement_text');
    return {
      id,
      state: readState(process, transaction),
      text: text && truncateText(text, MAX_OPERATION_TEXT_LENGTH),
      durationMs: process.findNumber('duration_ms'),
      transactionDurationMs: transaction?.findNumber('duration_ms'),
      username: process.findText('username'),
      database: process.findText('database_name'),
      client: process.findText('client'),
      serverState: process.findText('state'),
      blockerIds: lockWaitsByWaiterId.get(id)?.map((record) => record.getText('blocker_id')) ?? [],
      ...createMysqlStopActions(variant, process, transaction),
    };
  }

  return processes.map(readOperation).filter(({ id, state }) => state !== 'idle' || blockerIds.has(id));
}

function listMissingPrivileges(hasTransactions: boolean, hasLockWaits: boolean): MissingPrivilege[] {
  // The process list hides other users without an error, but the transaction list needs the same privilege.
  if (!hasTransactions) return [{ part: 'otherUsers', privilege: 'PROCESS' }];
  return hasLockWaits ? [] : [{ part: 'blockers', privilege: 'SELECT ON performance_schema.*' }];
}

async function loadActivity(variant: ActivityVariant, executor: SqlExecutor): Promise<Activity> {
  const [status, limits, processes, transactions, lockWaits] = await queryPermittedRecords(executor, [
    STATUS_SQL,
    LIMIT_SQL,
    buildProcessesSql(variant),
    TRANSACTIONS_SQL,
    variant.lockWaitsSql,
  ]);
  const findStatus = (name: string): number | null =>
    status?.find((record) => record.getText('Variable_name') === name)?.findNumber('Value') ?? null;
  const uptimeSeconds = findStatus('Uptime');
  const connectionCount = findStatus('Threads_connected');
  const connectionLimit = limits?.[0]?.findNumber('connection_limit') ?? null;
  return {
    uptimeMs: uptimeSeconds === null ? null : uptimeSeconds * 1000,
    connections: connectionCount === null ? null : { used: connectionCount, limit: connectionLimit },
    memory: null,
    operations: readOperations(variant, processes ?? [], transactions ?? [], lockWaits ?? []),
    missingPrivileges: listMissingPrivileges(Boolean(transactions), Boolean(lockWaits)),
  };
}

async function loadDatabaseSize(executor: SqlExecutor): Promise<number | null> {
  const { sizes } = await queryRecords(executor, { sizes: { sql: SIZE_SQL } });
  return sizes[0]?.findNumber('byte_count') ?? null;
}

function createActivitySource(variant: ActivityVariant): ActivitySource {
  return { loadActivity: (executor) => loadActivity(variant, executor), loadDatabaseSize };
}

export const mysqlActivity = createActivitySource(MYSQL_VARIANT);
export const mariadbActivity = createActivitySource(MARIADB_VARIANT);
