import { type CommandRisk, findCommandRisk } from '../../../engines/mongodb/command/findCommandRisk';
import { getCommandDatabaseName } from '../../../engines/mongodb/command/getCommandDatabaseName';
import { assertReadOnlyMongodbCommand, isReadOnlyCommand } from '../../../engines/mongodb/command/isReadOnlyCommand';
import { parseCommand } from '../../../engines/mongodb/command/parseCommand';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import { type CommandResult, runCommand } from '../../../engines/mongodb/MongodbExecutor';
import { createCommandTask } from '../../query-editor/run/createCommandTask';
import { RESULT_BYTE_LIMIT, RESULT_ROW_LIMIT, type RunTask } from '../../query-editor/run/Run';
import { findSyntaxErrorRange } from '../jsonEditing';
import type { MongodbScope } from '../MongodbScope';

interface CommandContext extends MongodbScope {
  confirmRisk(risk: CommandRisk, databaseName: string): Promise<boolean>;
  onDatabaseChanged: () => void;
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

  return createCommandTask({
    mayWrite: !isReadOnlyCommand(command),
    async sendCommand(signal) {
      const database = { executor: session.editor, name: databaseName, signal };
      const output = await runCommand(database, command, { rowLimit: RESULT_ROW_LIMIT, byteLimit: RESULT_BYTE_LIMIT });
      return { output, rowCount: output.isCursor ? output.documents.length : undefined };
    },
    onDatabaseChanged: context.onDatabaseChanged,
  });
}
