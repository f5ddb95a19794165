import type { CommandResult } from '../../../src/engines/mongodb/MongodbExecutor';
import { prepareCommandRun } from '../../../src/features/mongodb/command/prepareCommandRun';
import type { MongodbScope } from '../../../src/features/mongodb/MongodbScope';
import { QueryRunner } from '../../../src/features/query-editor/run/QueryRunner';
import type { RunOutcome } from '../../../src/features/query-editor/run/Run';
import { createRunSource } from '../editor/createRunSource';

/** Runs `text` as the Command tab does. A declined command has neither an output nor a failure. */
export async function runCommandText(
  scope: MongodbScope,
  text: string,
  { isRiskAccepted = true } = {},
): Promise<RunOutcome<CommandResult>> {
  const context = { ...scope, confirmRisk: async () => isRiskAccepted, onDatabaseChanged: () => undefined };
  return (
    (await new QueryRunner<CommandResult>().startRun(createRunSource(text), () => prepareCommandRun(text, context))) ??
    {}
  );
}
