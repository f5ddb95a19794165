import type { TextRange } from '../../../services/CodeEditor';

export const RESULT_ROW_LIMIT = 10_000;
export const RESULT_BYTE_LIMIT = 32 * 1024 * 1024;

/** The part of a query tab that is run. */
export interface RunSource {
  documentId: string;
  documentText: string;
  range: TextRange;
}

/** Its ranges are offsets in the text that was run. */
export interface RunFailure {
  error: unknown;
  /** The failed statement. The default is all of the text. */
  statementRange?: TextRange;
  /** The token that the error refers to. */
  errorRange?: TextRange;
  /** What the failure means for the user's data, where the error itself does not say. */
  consequence?: 'outcomeUnknown' | 'transactionEnded' | 'needsTransaction';
}

/** A script that stops at an error has both an output and a failure. */
export interface RunOutcome<Output> {
  output?: Output;
  failure?: RunFailure;
  /** The rows returned or changed, for the history. */
  rowCount?: number;
}

export interface RunProgress {
  statementNumber: number;
  /** Above `statementNumber` while a batch runs. */
  lastStatementNumber: number;
  statementCount: number;
}

export interface RunContext {
  /** Aborts when the user cancels. */
  signal: AbortSignal;
  reportProgress(progress: RunProgress): void;
}

/** A thrown error becomes the run's failure. */
export type RunTask<Output> = (context: RunContext) => Promise<RunOutcome<Output>>;

/** Checks `text` and asks for confirmation. Resolves to null when the user declines, and throws to refuse it. */
export type RunPreparer<Output> = (text: string, signal: AbortSignal) => Promise<RunTask<Output> | null>;

export interface CompletedRun<Output> extends RunOutcome<Output> {
  id: number;
  source: RunSource;
  durationMs: number;
}

export function getSourceText({ documentText, range }: RunSource): string {
  return documentText.slice(range.start, range.end);
}

/** Converts a range in the text that was run to one in its document. */
export function getDocumentRange(source: RunSource, range: TextRange): TextRange {
  return { start: source.range.start + range.start, end: source.range.start + range.end };
}
