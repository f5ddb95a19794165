import { DriverError, type RedisReply } from '../../../../modules/database-driver/src';
import { getKeyword } from '../../../engines/redis/command/commandNames';
import type { RedisCommand } from '../../../engines/redis/RedisExecutor';
import { isErrorReply, readReply, type Reply } from '../../../engines/redis/replies';
import { AppError } from '../../../errors/AppError';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import type { ExclusiveConnection, SessionConnection } from '../../../sessions/SessionConnection';

const STATE_COMMAND_NAMES = ['MULTI', 'EXEC', 'DISCARD', 'WATCH', 'UNWATCH', 'AUTH', 'HELLO'];

/** Sends typed commands, and refuses the first one after a reconnect that undid an AUTH or a WATCH. */
export class CommandSender {
  private readonly editor: SessionConnection;
  private readonly activeStates = new Set<'AUTH' | 'WATCH'>();
  private connectionId: number | null = null;

  constructor(editor: SessionConnection) {
    this.editor = editor;
  }

  sendCommand(command: RedisCommand, signal?: AbortSignal): Promise<RedisReply> {
    return this.editor.runExclusive(async (connection) => {
      this.assertStateKept(connection);
      try {
        const [reply] = await connection.runRedisCommands([command]);
        this.recordState(command, reply);
        return readReply(reply);
      } catch (error) {
        // A cancelled command still runs, and without its reply the state of the connection is unknown.
        if (hasErrorCode(error, 'cancelled') && STATE_COMMAND_NAMES.includes(getKeyword(command[0]))) {
          this.editor.drop(new DriverError({ code: 'connectionLost', message: 'a state command was cancelled' }));
        }
        throw error;
      }
    }, signal);
  }

  private assertStateKept({ connectionId }: ExclusiveConnection): void {
    const isStateLost = connectionId !== this.connectionId && this.activeStates.size > 0;
    this.connectionId = connectionId;
    if (!isStateLost) return;
    this.activeStates.clear();
    throw new AppError('redisConnectionStateLost', `connection ${connectionId} lacks the state of its predecessor`);
  }

  private recordState(command: RedisCommand, reply: Reply): void {
    const name = getKeyword(command[0]);
    if (isErrorReply(reply)) {
      if (reply.error.engineCode === 'EXECABORT') this.activeStates.delete('WATCH');
    } else if (name === 'AUTH' || name === 'WATCH') {
      this.activeStates.add(name);
    } else if (name === 'HELLO' && command.map(getKeyword).includes('AUTH')) {
      this.activeStates.add('AUTH');
    } else if (name === 'EXEC' || name === 'DISCARD' || name === 'UNWATCH') {
      this.activeStates.delete('WATCH');
    }
  }
}
