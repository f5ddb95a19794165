import { hasErrorCode } from '../../../errors/hasErrorCode';
import { isReplyLost } from '../../../errors/isReplyLost';
import type { RunOutcome, RunTask } from './Run';

interface CommandTaskOptions<Output> {
  mayWrite: boolean;
  sendCommand(signal: AbortSignal): Promise<RunOutcome<Output>>;
  /** Is also called after a write that failed, which may have changed some of the data. */
  onDatabaseChanged(): void;
}

/** Runs one MongoDB or Redis command. Neither server undoes a write that is cancelled or loses its connection. */
export function createCommandTask<Output>({
  mayWrite,
  sendCommand,
  onDatabaseChanged,
}: CommandTaskOptions<Output>): RunTask<Output> {
  return async ({ signal }) => {
    try {
      return await sendCommand(signal);
    } catch (error) {
      const isOutcomeUnknown = mayWrite && (isReplyLost(error) || hasErrorCode(error, 'cancelled'));
      return { failure: { error, consequence: isOutcomeUnknown ? 'outcomeUnknown' : undefined } };
    } finally {
      if (mayWrite) onDatabaseChanged();
    }
  };
}
