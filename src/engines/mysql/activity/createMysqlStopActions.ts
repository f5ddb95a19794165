import type { Operation, StopOperation } from '../../activity/Activity';
import { hasDistinctStartTime, START_TIME_TOLERANCE_SECONDS } from '../../activity/startTimes';
import type { ResultRecord } from '../../sql/catalog/queryRecords';
import { formatMysqlLiteral } from '../mysqlQuoting';
import { type ActivityVariant, START_TIME_SQL, TRANSACTION_KEY_SQL } from './mysqlActivitySql';

/** No thread, or no statement, has the id. */
const UNKNOWN_ID_ERRORS = new Set(['1094', '1957']);
/** InnoDB serves its previous list of transactions to a read that comes within 100 ms of the last one. */
const EXPIRE_TRANSACTION_LIST_SQL = 'DO SLEEP(0.11)';

/** The check and the KILL travel in one batch, so no round trip lies between the two. Nothing has the id -1. */
function createStop(target: 'CONNECTION' | 'QUERY' | 'QUERY ID', id: bigint, conditionSql: string): StopOperation {
  return async (executor) => {
    const { errors } = await executor.query([
      { sql: EXPIRE_TRANSACTION_LIST_SQL },
      { sql: `SET @stopped_id = IF(${conditionSql}, ${id}, -1)` },
      { sql: `KILL ${target} @stopped_id` },
    ]);
    if (errors[0] && !UNKNOWN_ID_ERRORS.has(errors[0].engineCode ?? '')) throw errors[0];
    return errors.length === 0;
  };
}

/** A statement id cannot match a later statement. It still needs `conditionSql`, because a restart reuses ids. */
function createCancel(threadId: bigint, statementId: string | null, conditionSql: string): StopOperation {
  return statementId === null
    ? createStop('QUERY', threadId, conditionSql)
    : createStop('QUERY ID', BigInt(statementId), conditionSql);
}

/** Returns null when a later statement could pass for this one. */
function buildStatementCondition(variant: ActivityVariant, threadId: bigint, process: ResultRecord): string | null {
  if (process.findText('statement_id') === null && !hasDistinctStartTime(process.findNumber('duration_ms')))
    return null;
  return `EXISTS (SELECT 1 FROM information_schema.PROCESSLIST WHERE ID = ${threadId}
    AND ${variant.statementKeySql} = ${formatMysqlLiteral(process.getText('statement_key'))}
    AND ABS(${START_TIME_SQL} - ${process.findNumber('start_time')}) <= ${START_TIME_TOLERANCE_SECONDS})`;
}

function buildTransactionCondition(threadId: bigint, transaction: ResultRecord | undefined): string | null {
  if (!transaction || !hasDistinctStartTime(transaction.findNumber('duration_ms'))) return null;
  return `EXISTS (SELECT 1 FROM information_schema.INNODB_TRX WHERE trx_mysql_thread_id = ${threadId}
    AND ${TRANSACTION_KEY_SQL} = ${formatMysqlLiteral(transaction.getText('transaction_key'))})`;
}

export function createMysqlStopActions(
  variant: ActivityVariant,
  process: ResultRecord,
  transaction: ResultRecord | undefined,
): Pick<Operation, 'actions' | 'isTooRecent'> {
  const threadId = BigInt(process.getText('id'));
  const statementCondition = buildStatementCondition(variant, threadId, process);
  const connectionCondition = buildTransactionCondition(threadId, transaction) ?? statementCondition;
  const actions: Operation['actions'] = {};
  if (connectionCondition) actions.terminate = createStop('CONNECTION', threadId, connectionCondition);
  if (statementCondition && process.getText('command') !== 'Sleep') {
    actions.cancel = createCancel(threadId, process.findText('statement_id'), statementCondition);
  }
  return { actions, isTooRecent: connectionCondition === null };
}
