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
  /** How many pending edits end with `isOutcomeUnknown`. */
  expectedMarkedEditCount?: number;
  /** The ledger after the request has reached the server, where that alone completes the write. */
  entriesAfterDelivery?: string[];
}

export interface EngineFamily {
  operations: Operation[];
  exportOperation: Operation;
  createLedger(server: Login | undefined, index: number): Promise<Ledger>;
  /** Leaves what the Data tab stores before a save: pending row edits, or a draft. */
  storeUnsavedEdits(app: TestSession): Promise<void> | void;
  /** Reads as the Data tab does. */
  readEntries(app: TestSession): Promise<unknown>;
}
