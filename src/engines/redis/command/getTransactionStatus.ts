import type { RedisReply, TransactionStatus } from '../../../../modules/database-driver/src';
import type { RedisCommand } from '../RedisExecutor';
import { isErrorReply } from '../replies';
import { getKeyword } from './commandNames';

/** Returns the status of a connection after a pipeline. A refused EXEC also ends the transaction. */
export function getTransactionStatus(
  previousStatus: TransactionStatus,
  commands: RedisCommand[],
  replies: RedisReply[],
): TransactionStatus {
  return commands.reduce<TransactionStatus>((status, command, index) => {
    const name = getKeyword(command[0]);
    const isAccepted = !isErrorReply(replies[index]);
    if (name === 'EXEC' || (name === 'DISCARD' && isAccepted)) return 'idle';
    return name === 'MULTI' && isAccepted ? 'open' : status;
  }, previousStatus);
}
