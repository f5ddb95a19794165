import { QueryRunner } from '../../../src/features/query-editor/run/QueryRunner';
import type { CompletedRun, RunPreparer } from '../../../src/features/query-editor/run/Run';
import type { Risk } from '../../../src/features/query-editor/sql/findRisks';
import { prepareExplain } from '../../../src/features/query-editor/sql/prepareExplain';
import { ScriptRunner } from '../../../src/features/query-editor/sql/ScriptRunner';
import type { SqlOutput } from '../../../src/features/query-editor/sql/SqlOutput';
import type { DatabaseSession } from '../../../src/sessions/DatabaseSession';
import { getRowTexts } from '../getRowTexts';
import { createRunSource } from './createRunSource';

/** Null when the confirmation was declined. */
export type TestRun = CompletedRun<SqlOutput> | null;

/** Drives the code behind the editor's Run, Explain and Cancel buttons, without the screen. */
export function createTestEditor(session: DatabaseSession) {
  const runner = new QueryRunner<SqlOutput>();
  const scriptRunner = new ScriptRunner(session);
  const shownRisks: Risk[] = [];

  function startRun(text: string, prepareRun: RunPreparer<SqlOutput>): Promise<TestRun> {
    return runner.startRun(createRunSource(text), prepareRun);
  }

  return {
    session,
    shownRisks,
    runScript(text: string, { shouldConfirm = true } = {}) {
      const confirmRisks = async (risks: Risk[]) => {
        shownRisks.push(...risks);
        return shouldConfirm;
      };
      return startRun(text, (_, signal) => scriptRunner.prepareRun(text, { signal, confirmRisks }));
    },
    explainText: (text: string) => startRun(text, (_, signal) => prepareExplain(session, text, signal)),
    cancelRun: () => runner.cancelRun(),
    getTransactionStatus: () => session.editor.transaction.getState().status,
  };
}

export type TestEditor = ReturnType<typeof createTestEditor>;

/** Returns the output of a run, or throws its error. */
export function getOutput(run: TestRun): SqlOutput {
  if (run?.failure) throw run.failure.error;
  if (!run?.output) throw new Error('the run has no output');
  return run.output;
}

/** Returns the rows of each result as text. */
export function getResultRows(run: TestRun): (string | null)[][][] {
  return getOutput(run).results.map(({ rows }) => getRowTexts(rows));
}

export function getMarkedText(run: TestRun): string | undefined {
  const range = run?.failure?.errorRange;
  return range && run?.source.documentText.slice(range.start, range.end);
}
