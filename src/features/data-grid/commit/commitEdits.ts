import { formatEditScript, type TableEdit } from '../../../engines/sql/edit/editTemplates';
import { writeEdits, type EditFailure } from '../../../engines/sql/edit/writeEdits';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import type { SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { maskPasswords } from '../../../engines/sql/syntax/maskPasswords';
import { commitTransaction, type CommitResult } from '../../../sessions/commitTransaction';
import type { HistoryStore } from '../../../storage/createHistoryStore';
import type { DatabaseScope } from '../DatabaseScope';
import type { EditQueue } from '../edits/EditQueue';

export interface CommitReport extends CommitResult {
  failures: EditFailure[];
  /** Every edit after a commit. Otherwise those that a table without transactions kept. */
  writtenEdits: TableEdit[];
}

interface CommitContext {
  scope: DatabaseScope;
  queue: EditQueue;
  history: HistoryStore;
  signal?: AbortSignal;
}

/** Leaves the transaction open unless it commits. The browse connection then rolls it back. */
async function writeAndCommit(
  connection: SqlExecutor,
  dialect: SqlDialect,
  tableEdits: TableEdit[],
  { signal, onBeforeDurableWrite }: { signal?: AbortSignal; onBeforeDurableWrite: () => void },
): Promise<CommitReport> {
  const { failures, durableEdits } = await writeEdits(connection, dialect, tableEdits, onBeforeDurableWrite);
  const rollbackReport: CommitReport = { outcome: 'rolledBack', error: null, failures, writtenEdits: durableEdits };
  if (failures.length > 0 || signal?.aborted) return rollbackReport;

  onBeforeDurableWrite();
  try {
    const result = await commitTransaction(connection);
    return { ...result, failures, writtenEdits: result.outcome === 'committed' ? tableEdits : durableEdits };
  } catch (error) {
    return { ...rollbackReport, error };
  }
}

function recordHistory(
  { scope: { session, dialect }, history }: CommitContext,
  writtenEdits: TableEdit[],
  durationMs: number,
): void {
  const text = maskPasswords(formatEditScript(dialect, writtenEdits), dialect.syntax);
  try {
    history.record({ profileId: session.profile.id, text, durationMs, rowCount: writtenEdits.length, error: null });
  } catch {
    // A storage error would replace the report, and the user would repeat edits that are already written.
  }
}

/** Writes `tableEdits` in one transaction, removes the written ones from the queue and adds a history entry. */
export async function commitEdits(context: CommitContext, tableEdits: TableEdit[]): Promise<CommitReport> {
  const { scope, queue, signal } = context;
  const startTime = Date.now();
  // An edit that an earlier attempt may have written keeps its mark when this attempt fails.
  const unmarkedEdits = queue.listEdits().filter((edit) => !edit.isOutcomeUnknown);
  let mayHaveWritten = false;

  /** The mark is persisted first, so that it also covers the app being killed before the answer arrives. */
  function onBeforeDurableWrite(): void {
    queue.setOutcomeUnknown(unmarkedEdits, true);
    mayHaveWritten = true;
  }

  const report = await scope.session.browse
    .runExclusive(
      (connection) => writeAndCommit(connection, scope.dialect, tableEdits, { signal, onBeforeDurableWrite }),
      signal,
    )
    .catch((error: unknown): CommitReport => ({
      outcome: mayHaveWritten ? 'unknown' : 'rolledBack',
      error,
      failures: [],
      writtenEdits: [],
    }));

  queue.removeWrittenEdits(report.writtenEdits.map(({ edit }) => edit));
  if (mayHaveWritten && report.outcome !== 'unknown') queue.setOutcomeUnknown(unmarkedEdits, false);
  if (report.writtenEdits.length > 0) recordHistory(context, report.writtenEdits, Date.now() - startTime);
  return report;
}
