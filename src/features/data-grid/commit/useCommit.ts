import { useQueries } from '@tanstack/react-query';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableEdit } from '../../../engines/sql/edit/editTemplates';
import type { PendingEdit } from '../../../storage/createPendingEditStore';
import { useConfirm } from '../../../ui/useConfirm';
import { useSessionState, useWorkspace } from '../../workspace/WorkspaceContext';
import { getCatalogQuery } from '../catalogQuery';
import { countChanges, listEffectiveEdits } from '../edits/editList';
import { usePendingEdits } from '../edits/usePendingEdits';
import { useDatabaseScope } from '../useDatabaseScope';
import type { CommitReport } from './commitEdits';
import { resolveTableEdits } from './resolveTableEdits';
import { useCommitMutation } from './useCommitMutation';

export interface Commit {
  edits: PendingEdit[];
  tableEdits: TableEdit[];
  changeCount: number;
  /** The attempt that just failed. */
  report: CommitReport | undefined;
  /** False while the session is offline or read-only. */
  isWritable: boolean;
  isCommitting: boolean;
  isReviewOpen: boolean;
  /** True when the table or a column of `edit` no longer exists. */
  isOrphaned(edit: PendingEdit): boolean;
  openReview(): void;
  closeReview(): void;
  /** Opens the review first when the user needs to see it. */
  requestCommit(): Promise<void>;
  cancelCommit(): void;
}

/** The pending edits of the open database, with the review and the confirmations that precede their commit. */
export function useCommit(): Commit {
  const { t } = useTranslation('dataGrid');
  const { session, profile, openTab } = useWorkspace();
  const { status } = useSessionState();
  const confirm = useConfirm();
  const scope = useDatabaseScope();
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const edits = listEffectiveEdits(usePendingEdits());
  const schemaNames = [...new Set(edits.map((edit) => edit.table.schemaName))];
  const catalogQueries = useQueries({ queries: schemaNames.map((schemaName) => getCatalogQuery(scope, schemaName)) });
  const catalogs = catalogQueries.flatMap(({ data }) => data ?? []);
  const tableEdits = resolveTableEdits(edits, catalogs);
  const resolvedEdits = new Set(tableEdits.map(({ edit }) => edit));
  const { report, isCommitting, startCommit, cancelCommit, clearReport } = useCommitMutation(tableEdits, () =>
    setIsReviewOpen(true),
  );

  function openReview(): void {
    clearReport();
    setIsReviewOpen(true);
  }

  async function askToFinishTransaction(): Promise<void> {
    const shouldOpenEditor = await confirm({
      icon: GitCommitHorizontal,
      tone: 'warning',
      title: t('commit.editorTransactionTitle'),
      message: t('commit.editorTransactionMessage'),
      confirmLabel: t('objects.openEditor'),
    });
    if (!shouldOpenEditor) return;
    setIsReviewOpen(false);
    openTab('Sql');
  }

  /** A repeated update or delete is caught as a conflict. A repeated insert may not be. */
  async function confirmRepeatedInserts(): Promise<boolean> {
    if (!edits.some((edit) => edit.isOutcomeUnknown && edit.operation === 'insert')) return true;
    return confirm({
      icon: TriangleAlert,
      tone: 'warning',
      title: t('commit.recommitTitle'),
      message: t('commit.recommitMessage'),
      confirmLabel: t('commit.recommit'),
      isDestructive: true,
    });
  }

  async function requestCommit(): Promise<void> {
    const needsReview =
      profile.environment === 'production' ||
      edits.some((edit) => edit.isOutcomeUnknown) ||
      tableEdits.some(({ table }) => !table.canRollBack);
    if (session.editor.transaction.getState().status !== 'idle') await askToFinishTransaction();
    else if (tableEdits.length < edits.length || (needsReview && !isReviewOpen)) openReview();
    else if (await confirmRepeatedInserts()) startCommit();
  }

  if (isReviewOpen && edits.length === 0 && !isCommitting && !report?.writtenEdits.length) setIsReviewOpen(false);

  return {
    edits,
    tableEdits,
    changeCount: countChanges(edits),
    report,
    isWritable: status === 'connected' && !session.isReadOnly,
    isCommitting,
    isReviewOpen,
    isOrphaned: (edit) => catalogs.length === schemaNames.length && !resolvedEdits.has(edit),
    openReview,
    closeReview: () => setIsReviewOpen(false),
    requestCommit,
    cancelCommit,
  };
}
