import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from '../../../storage/ReadableStore';
import {
  type CompletedRun,
  getSourceText,
  type RunOutcome,
  type RunPreparer,
  type RunProgress,
  type RunSource,
} from './Run';

export interface ActiveRun {
  startedAt: number;
  /** A store of its own, so that each statement of a script re-renders only the progress card. */
  progress: ReadableStore<RunProgress>;
}

interface RunnerState<Output> {
  /** Also true while a run is checked or waits for confirmation. */
  isBusy: boolean;
  activeRun: ActiveRun | null;
  /** The latest run of each query tab, by document id. */
  completedRuns: Record<string, CompletedRun<Output> | undefined>;
}

/** Runs one text at a time, because all query tabs share the editor's connection. */
export class QueryRunner<Output> {
  private readonly store = createStore<RunnerState<Output>>(() => ({
    isBusy: false,
    activeRun: null,
    completedRuns: {},
  }));
  readonly state: ReadableStore<RunnerState<Output>> = this.store;
  private abortController = new AbortController();
  private lastRunId = 0;
  private readonly closedDocumentIds = new Set<string>();

  /** Resolves to null when another run is in progress or the user declined. It never rejects. */
  async startRun(source: RunSource, prepareRun: RunPreparer<Output>): Promise<CompletedRun<Output> | null> {
    if (this.state.getState().isBusy) return null;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({ isBusy: true });
    try {
      const task = await prepareRun(getSourceText(source), signal);
      if (!task) return null;
      const progress = createStore<RunProgress>(() => ({
        statementNumber: 1,
        lastStatementNumber: 1,
        statementCount: 1,
      }));
      this.store.setState({ activeRun: { startedAt: Date.now(), progress } });
      return this.completeRun(source, await task({ signal, reportProgress: progress.setState }));
    } catch (error) {
      return this.completeRun(source, { failure: { error } });
    } finally {
      this.store.setState({ isBusy: false, activeRun: null });
    }
  }

  cancelRun(): void {
    this.abortController.abort();
  }

  /** Releases the result of a closed tab, including that of a run that is still in progress. */
  discardRun(documentId: string): void {
    this.closedDocumentIds.add(documentId);
    this.setCompletedRun(documentId, undefined);
  }

  private completeRun(source: RunSource, outcome: RunOutcome<Output>): CompletedRun<Output> {
    const { activeRun } = this.state.getState();
    const durationMs = activeRun ? Math.max(0, Date.now() - activeRun.startedAt) : 0;
    const run = { ...outcome, id: ++this.lastRunId, source, durationMs };
    if (!this.closedDocumentIds.has(source.documentId)) this.setCompletedRun(source.documentId, run);
    return run;
  }

  private setCompletedRun(documentId: string, run: CompletedRun<Output> | undefined): void {
    this.store.setState(({ completedRuns }) => ({ completedRuns: { ...completedRuns, [documentId]: run } }));
  }
}
