import { runWithAbortListener, waitUnlessAborted } from './abortSignals';

/** Runs tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();
  private readonly controllers = new Set<AbortController>();

  get isBusy(): boolean {
    return this.controllers.size > 0;
  }

  /** The task's signal aborts with `signal` or `cancelAll`. A task that is aborted while queued never starts. */
  add<Result>(task: (signal: AbortSignal) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    const previousTail = this.tail;
    const controller = new AbortController();
    this.controllers.add(controller);

    const runTask = async (): Promise<Result> => {
      try {
        await waitUnlessAborted(previousTail, controller.signal);
        return await task(controller.signal);
      } finally {
        this.controllers.delete(controller);
      }
    };
    const result = runWithAbortListener(signal, () => controller.abort(), runTask);
    // The tail holds no result, which could be megabytes of rows.
    this.tail = Promise.allSettled([previousTail, result]).then(() => undefined);
    return result;
  }

  cancelAll(): void {
    for (const controller of this.controllers) controller.abort();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.isBusy) await this.tail;
  }
}
