import { type CommandRisk, findCommandRisk } from '../../../engines/mongodb/command/findCommandRisk';
import { getCommandDatabaseName } from '../../../engines/mongodb/command/getCommandDatabaseName';
import { assertReadOnlyMongodbCommand, isReadOnlyCommand } from '../../../engines/mongodb/command/isReadOnlyCommand';
import { parseCommand } from '../../../engines/mongodb/command/parseCommand';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { type CommandResult, runCommand } from '../../../engines/mongodb/MongodbExecutor';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import { isReplyLost } from '../../../errors/isReplyLost';
import { RESULT_BYTE_LIMIT, RESULT_ROW_LIMIT, type RunTask } from '../../query-editor/run/Run';
import { findSyntaxErrorRange } from '../jsonEditing';
import type { MongodbScope } from '../MongodbScope';

interface CommandContext extends MongodbScope {
  confirmRisk(risk: CommandRisk, databaseName: string): Promise<boolean>;
  onDatabaseChanged(): void;
}

export async function prepareCommandRun(text: string, context: CommandContext): Promise<RunTask<CommandResult> | null> {
  const { session } = context;
  let command: JsonObject;
  try {
    command = parseCommand(text);
  } catch (error) {
    return async () => ({ failure: { error, errorRange: findSyntaxErrorRange(text, error) } });
  }
  // The session would refuse a write too, but only after the confirmation.
  if (session.isReadOnly) assertReadOnlyMongodbCommand(text);
  const databaseName = getCommandDatabaseName(command, context.databaseName);
  const risk = findCommandRisk(command);
  if (risk && !(await context.confirmRisk(risk, databaseName))) return null;

  return async ({ signal }) => {
    const database = { executor: session.editor, name: databaseName, signal };
    const isWrite = !isReadOnlyCommand(command);
    try {
      const output = await runCommand(database, command, { rowLimit: RESULT_ROW_LIMIT, byteLimit: RESULT_BYTE_LIMIT });
      return { output, rowCount: output.isCursor ? output.documents.length : undefined };
    } catch (error) {
      const isOutcomeUnknown = isWrite && (isReplyLost(error) || hasErrorCode(error, 'cancelled'));
      return { failure: { error, consequence: isOutcomeUnknown ? 'outcomeUnknown' : undefined } };
    } finally {
      // A failed write may have changed some documents.
      if (isWrite) context.onDatabaseChanged();
    }
  };
}
