import type { RunOutcome } from '../../../../src/features/query-editor/run/Run';
import type { DatabaseSession } from '../../../../src/sessions/DatabaseSession';
import type { Report } from './EngineFamily';

/** Combines the editor's failure card with its transaction banner. */
export function getRunReport({ editor }: DatabaseSession, run: RunOutcome<unknown> | null): Report {
  const outcomes = [
    run?.failure?.consequence === 'outcomeUnknown' && 'unknown',
    editor.transaction.getState().isLost && 'rolledBack',
  ];
  return { error: run?.failure?.error, outcome: outcomes.filter(Boolean).join(' and ') || undefined };
}
