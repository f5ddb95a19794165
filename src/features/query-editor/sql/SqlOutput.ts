import type { StatementResult } from '../../../../modules/database-driver/src';
import type { Plan } from '../../../engines/sql/plan/Plan';
import { type ClassifiedStatement, isWriteKind } from '../../../engines/sql/syntax/classifyStatement';
import type { TrackedTransaction } from './TransactionTracker';

/** One result of a script. A MySQL `CALL` has one for each of its result sets. */
export interface ScriptResult extends StatementResult {
  statement: ClassifiedStatement;
  /** The number of statements that shared the request. `durationMs` is the time of all of them. */
  batchSize: number;
  durationMs: number;
  /** True when it is truncated because the run's results have reached their total size limit. */
  isOverBudget: boolean;
  /** The transaction in which the statement ran. */
  transaction: TrackedTransaction | null;
  /** Set when the statement ended the transaction in a way that its text does not suggest. */
  transactionEvent: 'committedImplicitly' | 'rolledBackInstead' | null;
}

export interface StatementPlan extends Plan {
  statement: ClassifiedStatement;
}

export interface SqlOutput {
  results: ScriptResult[];
  plan?: StatementPlan;
}

export function hasResultSet(result: ScriptResult): boolean {
  return result.columns.length > 0;
}

/** MySQL and SQLite also report a count for statements that change no rows, such as CREATE TABLE. */
export function getChangedRowCount(result: ScriptResult): number | null {
  return result.statement.kind === 'dataChange' ? result.affectedRowCount : null;
}

/** Returns null when no result reports changed rows. */
export function getTotalChangedRowCount(results: ScriptResult[]): number | null {
  const counts = results.flatMap((result) => getChangedRowCount(result) ?? []);
  return counts.length === 0 ? null : counts.reduce((total, count) => total + count, 0);
}

/** Returns the rows changed, or else those of the last result set, unless the run dropped some of them. */
export function getHistoryRowCount(results: ScriptResult[]): number | undefined {
  const lastResultSet = results.filter(hasResultSet).at(-1);
  return getTotalChangedRowCount(results) ?? (lastResultSet?.isOverBudget ? undefined : lastResultSet?.rows.length);
}

/** True when Commit would save, and Rollback would undo, every change that `results` report. */
export function isAwaitingCommit(results: ScriptResult[]): boolean {
  const isPending = ({ statement, transaction }: ScriptResult): boolean =>
    transaction?.isOpen === true && statement.canRollBack;
  const changes = results.filter(({ statement, transaction }) => transaction !== null || isWriteKind(statement.kind));
  return changes.length > 0 && changes.every(isPending);
}
