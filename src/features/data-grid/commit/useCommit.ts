import { useMutation, useQueries, useQueryClient } from '@tanstack/react-query';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableEdit } from '../../../engines/sql/edit/editTemplates';
import { useServices } from '../../../services/ServicesContext';
import type { PendingEdit } from '../../../storage/createPendingEditStore';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useSessionState, useWorkspace } from '../../workspace/WorkspaceContext';
import { getCatalogQuery, useRefreshDatabase } from '../catalogQuery';
import { getQueryKey } from '../DatabaseScope';
import { countChanges, listEffectiveEdits } from '../edits/editList';
import { useEditQueue, usePendingEdits } from '../edits/usePendingEdits';
import { applyEditsToCachedPages, refreshRows } from '../rowQueries';
import { useDatabaseScope } from '../useDatabaseScope';
import { commitEdits, type CommitReport } from './commitEdits';
import { resolveTableEdits } from './resolveTableEdits';

export interface Commit {
  edits: PendingEdit[];
  tableEdits: TableEdit[];
  /** The edits whose table or column no longer exists. */
  orphanedEdits: PendingEdit[];
  changeCount: number;
  /** The attempt that just failed. */
  report: CommitReport | undefined;
  /** False while the session is offline or read-only. */
  isWritable: boolean;
  isCommitting: boolean;
  isReviewOpen: boolean;
  openReview(): void;
  closeReview(): void;
  /** Opens the review first when the user needs to see it. */
  requestCommit(): Promise<void>;
  cancelCommit(): void;
}

export function useCommit(): Commit {
  const { t } = useTranslation('dataGrid');
  const { session, profile, openTab } = useWorkspace();
  const { status } = useSessionState();
  const { history } = useStores();
  const services = useServices();
  const { showSuccess, showError } = useToast();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const scope = useDatabaseScope();
  const queue = useEditQueue();
  const refreshDatabase = useRefreshDatabase();
  const abortController = useRef<AbortController>(null);
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const edits = listEffectiveEdits(usePendingEdits());
  const schemaNames = [...new Set(edits.map((edit) => edit.table.schemaName))];
  const catalogQueries = useQueries({ queries: schemaNames.map((schemaName) => getCatalogQuery(scope, schemaName)) });
  const catalogs = catalogQueries.flatMap(({ data }) => data ?? []);
  const tableEdits = resolveTableEdits(edits, catalogs);
  const unresolvedEdits = edits.filter((edit) => !tableEdits.some((tableEdit) => tableEdit.edit === edit));

  function showReport({ outcome, writtenEdits }: CommitReport): void {
    applyEditsToCachedPages(queryClient, scope, writtenEdits);
    const hasExactRowCounts = writtenEdits.some(({ table }) => table.isRowCountExact);
    void (hasExactRowCounts ? refreshDatabase() : refreshRows(queryClient, scope));
    if (outcome === 'committed') {
      showSuccess(t('commit.committed', { count: countChanges(writtenEdits.map(({ edit }) => edit)) }));
    } else {
      services.playHaptic('error');
      setIsReviewOpen(true);
    }
  }

  const mutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      // A slow count or prefetch would hold the connection. The rows are refreshed afterwards.
      await queryClient.cancelQueries({ queryKey: getQueryKey(scope, 'count') });
      await queryClient.cancelQueries({ queryKey: getQueryKey(scope, 'rows') });
      return commitEdits({ scope, queue, history, signal }, tableEdits);
    },
    onSuccess: showReport,
    onError(error) {
      showError(error);
      void refreshRows(queryClient, scope);
    },
    onSettled() {
      abortController.current = null;
    },
  });
  const report = mutation.data?.outcome === 'committed' ? undefined : mutation.data;

  /** Checks the ref, because a second tap can arrive before `isPending` disables the button. */
  function startCommit(): void {
    if (abortController.current) return;
    abortController.current = new AbortController();
    mutation.mutate(abortController.current.signal);
  }

  function openReview(): void {
    if (!mutation.isPending) mutation.reset();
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
    else if (unresolvedEdits.length > 0 || (needsReview && !isReviewOpen)) openReview();
    else if (await confirmRepeatedInserts()) startCommit();
  }

  if (isReviewOpen && edits.length === 0 && !mutation.isPending && !report?.writtenEdits.length) setIsReviewOpen(false);

  return {
    edits,
    tableEdits,
    orphanedEdits: catalogs.length === schemaNames.length ? unresolvedEdits : [],
    changeCount: countChanges(edits),
    report,
    isWritable: status === 'connected' && !session.isReadOnly,
    isCommitting: mutation.isPending,
    isReviewOpen,
    openReview,
    closeReview: () => setIsReviewOpen(false),
    requestCommit,
    cancelCommit: () => abortController.current?.abort(),
  };
}
