import type { RunOutcome } from '../../../../src/features/query-editor/run/Run';
import type { DatabaseSession } from '../../../../src/sessions/DatabaseSession';
import type { DatabaseLogin, Login } from '../../../servers/TestServer';
import type { TestSession } from '../../../setup/sessions/openTestSession';

/** A table, collection or list named `ledger` that starts with the entry `old` and accepts duplicates. */
export interface Ledger {
  login: DatabaseLogin;
  /** Reads through an independent client. */
  readStoredEntries(): Promise<unknown>;
}

/** What the app tells the user about an operation that ended early. */
export interface Report {
  error: unknown;
  outcome?: string;
}

export interface Operation {
  name: string;
  /** Matches the request during which the fault is injected. */
  pattern: RegExp;
  /** The request is still running on the server when the fault is injected. */
  isSlow?: boolean;
  /** Does what precedes the fault, and returns the rest. A rejection of that is its report. */
  prepare(app: TestSession): Promise<() => Promise<Report | void>>;
  expectedOutcome?: 'rolledBack' | 'unknown';
  expectedMessage?: string;
  /** The `isOutcomeUnknown` of each edit that stays pending. */
  expectedEditMarks?: boolean[];
  /** The ledger after the request has reached the server, where that alone completes the write. */
  entriesAfterDelivery?: string[];
}

export interface EngineFamily {
  operations: Operation[];
  exportOperation: Operation;
  createLedger(server: Login | undefined, index: number): Promise<Ledger>;
  /** Reads as the Data tab does. */
  readEntries(app: TestSession): Promise<unknown>;
}

export const UNKNOWN_WRITE_MESSAGE =
  'Connection lost. The change may have been saved, so check the data before you repeat it.';

/** Combines the editor's failure card with its transaction banner. */
export function getRunReport({ editor }: DatabaseSession, run: RunOutcome<unknown> | null): Report {
  const error = run?.failure?.error;
  const claims = [
    run?.failure?.consequence === 'outcomeUnknown' && 'unknown',
    editor.transaction.getState().isLost && 'rolledBack',
  ];
  return { error, outcome: claims.filter(Boolean).join(' and ') || undefined };
}
