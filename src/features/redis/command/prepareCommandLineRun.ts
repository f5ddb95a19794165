import type { RedisReply } from '../../../../modules/database-driver/src';
import { getKeyword } from '../../../engines/redis/command/commandNames';
import { assertSupportedRedisCommand } from '../../../engines/redis/command/isBlockedCommand';
import { assertReadOnlyRedisCommand, isReadOnlyCommand } from '../../../engines/redis/command/isReadOnlyCommand';
import { parseCommandLine } from '../../../engines/redis/command/parseCommandLine';
import type { RedisCommand } from '../../../engines/redis/RedisExecutor';
import { AppError } from '../../../errors/AppError';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import { createCommandTask } from '../../query-editor/run/createCommandTask';
import type { RunOutcome, RunTask } from '../../query-editor/run/Run';
import type { CommandSender } from './CommandSender';

const RISKY_COMMAND_NAMES = ['FLUSHALL', 'FLUSHDB', 'SHUTDOWN'] as const;
type RiskyCommandName = (typeof RISKY_COMMAND_NAMES)[number];

export interface CommandOutput {
  reply: RedisReply;
}

export interface CommandContext {
  session: DatabaseSession;
  sender: CommandSender;
  confirmRisk(name: RiskyCommandName): Promise<boolean>;
  onDatabaseChanged: () => void;
  onDatabaseSelected(): void;
}

/** Switches the whole session, so that the title and the key list never name another database than the editor uses. */
function prepareSelect(command: RedisCommand, context: CommandContext): RunTask<CommandOutput> {
  const { session } = context;
  const indexText = getKeyword(command[1]);
  if (command.length !== 2 || !/^\d{1,9}$/.test(indexText)) {
    throw new AppError('redisSelectInvalid', 'SELECT needs exactly one index');
  }
  if (session.editor.transaction.getState().status !== 'idle') {
    throw new AppError('redisSelectInTransaction', 'SELECT was typed after MULTI');
  }
  return async () => {
    await session.switchDatabase(String(Number(indexText)));
    context.onDatabaseSelected();
    return { output: { reply: { status: 'OK' } } };
  };
}

/** Keeps the outcome of a command and the notice of a lost transaction from contradicting each other. */
function reconcileLostTransaction(
  { editor }: DatabaseSession,
  commandName: string,
  outcome: RunOutcome<CommandOutput>,
): RunOutcome<CommandOutput> {
  if (outcome.failure?.consequence !== 'outcomeUnknown') return outcome;
  // EXEC may have run the queued commands. Any other command was only queued, and is lost with them.
  if (commandName === 'EXEC') editor.acknowledgeLostTransaction();
  return editor.transaction.getState().isLost ? { failure: { error: outcome.failure.error } } : outcome;
}

export async function prepareCommandLineRun(
  text: string,
  context: CommandContext,
): Promise<RunTask<CommandOutput> | null> {
  const command = parseCommandLine(text);
  const name = getKeyword(command[0]);
  if (name === 'SELECT') return prepareSelect(command, context);

  // The session refuses these too, but only after the confirmation and while it is online.
  assertSupportedRedisCommand(command);
  if (context.session.isReadOnly) assertReadOnlyRedisCommand(command);
  const riskyName = RISKY_COMMAND_NAMES.find((candidate) => candidate === name);
  if (riskyName && !(await context.confirmRisk(riskyName))) return null;

  const runCommand = createCommandTask<CommandOutput>({
    mayWrite: name === 'EXEC' || !isReadOnlyCommand(command),
    async sendCommand(signal) {
      const reply = await context.sender.sendCommand(command, signal);
      return { output: { reply }, rowCount: Array.isArray(reply) ? reply.length : undefined };
    },
    onDatabaseChanged: context.onDatabaseChanged,
  });
  return async (runContext) => reconcileLostTransaction(context.session, name, await runCommand(runContext));
}
