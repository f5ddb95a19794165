import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { TableEdit } from '../../../engines/sql/edit/editTemplates';
import { useServices } from '../../../services/ServicesContext';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useExclusiveMutation } from '../../useExclusiveMutation';
import { useRefreshDatabase } from '../catalogQuery';
import { getQueryKey } from '../DatabaseScope';
import { countChanges } from '../edits/editList';
import { useEditQueue } from '../edits/usePendingEdits';
import { applyEditsToCachedPages, refreshRows } from '../rowQueries';
import { useDatabaseScope } from '../useDatabaseScope';
import { commitEdits, type CommitReport } from './commitEdits';

interface CommitMutation {
  /** The attempt that just failed. */
  report: CommitReport | undefined;
  isCommitting: boolean;
  startCommit(): void;
  cancelCommit(): void;
  clearReport(): void;
}

/** Runs one commit of `tableEdits` at a time, and refreshes the rows afterwards. */
export function useCommitMutation(tableEdits: TableEdit[], onFailure: () => void): CommitMutation {
  const { t } = useTranslation('dataGrid');
  const { history } = useStores();
  const services = useServices();
  const { showSuccess, showError } = useToast();
  const queryClient = useQueryClient();
  const scope = useDatabaseScope();
  const queue = useEditQueue();
  const refreshDatabase = useRefreshDatabase();

  function showReport({ outcome, writtenEdits }: CommitReport): void {
    applyEditsToCachedPages(queryClient, scope, writtenEdits);
    const hasExactRowCounts = writtenEdits.some(({ table }) => table.isRowCountExact);
    void (hasExactRowCounts ? refreshDatabase() : refreshRows(queryClient, scope));
    if (outcome === 'committed') {
      showSuccess(t('commit.committed', { count: countChanges(writtenEdits.map(({ edit }) => edit)) }));
    } else {
      services.playHaptic('error');
      onFailure();
    }
  }

  const mutation = useExclusiveMutation({
    async mutationFn({ signal }: AbortController) {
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
  });

  return {
    report: mutation.data?.outcome === 'committed' ? undefined : mutation.data,
    isCommitting: mutation.isPending,
    startCommit: () => mutation.mutate(new AbortController()),
    cancelCommit: () => mutation.variables?.abort(),
    clearReport() {
      if (!mutation.isPending) mutation.reset();
    },
  };
}
