import { useEffect } from 'react';
import { PASSWORD_MASK } from '../../../engines/sql/syntax/maskPasswords';
import { AppError } from '../../../errors/AppError';
import type { EditorDocument } from '../../../services/CodeEditor';
import { useServices } from '../../../services/ServicesContext';
import { useErrorText } from '../../../i18n/useErrorText';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { EditorFamily } from '../EditorFamily';
import type { QueryRunner } from './QueryRunner';
import { removeUnknownQuotations } from './redactErrors';
import { type CompletedRun, getSourceText, type RunPreparer, type RunSource } from './Run';

/** What runs when nothing is selected: the whole tab, or the statement at the cursor. */
export type RunScope = 'document' | 'statement';

interface RunActions<Output> {
  /** Runs the text and records it in the history. */
  runText(scope: RunScope): void;
  /** Runs another action, such as Explain, on the selection or the statement at the cursor. */
  runOnStatement(prepareRun: RunPreparer<Output>): void;
}

export function useRunActions<Output>(
  runner: QueryRunner<Output>,
  family: EditorFamily<Output>,
  { id, text, selection }: EditorDocument,
): RunActions<Output> {
  const { profile } = useWorkspace();
  const { history } = useStores();
  const { playHaptic } = useServices();
  const getErrorText = useErrorText();
  const toast = useToast();

  useEffect(() => () => runner.cancelRun(), [runner]);

  async function findSource(scope: RunScope): Promise<RunSource> {
    const source = { documentId: id, documentText: text, range: { start: 0, end: text.length } };
    if (selection.start < selection.end) return { ...source, range: selection };
    if (scope === 'document' || !family.findStatementRange) return source;
    return { ...source, range: (await family.findStatementRange(text, selection.end)) ?? selection };
  }

  async function startRun(scope: RunScope, prepareRun: RunPreparer<Output>): Promise<CompletedRun<Output> | null> {
    const run = await runner.startRun(await findSource(scope), prepareRun);
    if (run?.failure) playHaptic('error');
    return run;
  }

  /** A statement reopened from the history would otherwise set a password to the asterisks that mask it. */
  const prepareUnmaskedRun: RunPreparer<Output> = (runText, signal) => {
    const hasMask = runText.includes(PASSWORD_MASK);
    if (hasMask && family.maskSecrets(runText.replaceAll(PASSWORD_MASK, 'x')).includes(PASSWORD_MASK)) {
      throw new AppError('passwordMasked', 'text has PASSWORD_MASK in place of a password');
    }
    return family.prepareRun(runText, signal);
  };

  function recordRun({ source, failure, durationMs, rowCount }: CompletedRun<Output>): void {
    const runText = getSourceText(source).trim();
    if (runText === '') return;
    const maskedText = family.maskSecrets(runText);
    const errorText = failure ? getErrorText(failure.error) : null;
    const error = errorText && maskedText !== runText ? removeUnknownQuotations(errorText, maskedText) : errorText;
    history.record({ profileId: profile.id, text: maskedText, durationMs, rowCount: rowCount ?? null, error });
  }

  return {
    runText(scope) {
      startRun(scope, prepareUnmaskedRun)
        .then((run) => run && recordRun(run))
        .catch(toast.showError);
    },
    runOnStatement(prepareRun) {
      startRun('statement', prepareRun).catch(toast.showError);
    },
  };
}
