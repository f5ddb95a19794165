import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import { runStatement } from '../../../engines/sql/SqlExecutor';
import { commitTransaction } from '../../../sessions/commitTransaction';
import { useErrorText } from '../../../i18n/useErrorText';
import { useToast } from '../../../ui/useToast';
import { useRefreshDatabase } from '../../data-grid/catalogQuery';
import { useWorkspace } from '../../workspace/WorkspaceContext';

/** An outcome other than the one that the user asked for. It stays on screen until it is dismissed. */
export interface TransactionAlert {
  title: string;
  message: string;
}

export interface TransactionActions {
  isPending: boolean;
  alert: TransactionAlert | null;
  dismissAlert(): void;
  begin(): void;
  commit(): void;
  rollBack(): void;
}

export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation('editor');
  const { session, profile } = useWorkspace();
  const toast = useToast();
  const getErrorText = useErrorText();
  const refreshDatabase = useRefreshDatabase();
  const [isPending, setIsPending] = useState(false);
  const [alert, setAlert] = useState<TransactionAlert | null>(null);

  useEffect(() => session.editor.transaction.subscribe(({ status }) => status === 'open' && setAlert(null)), [session]);

  function startAction(action: () => Promise<unknown>): void {
    setIsPending(true);
    action()
      .catch(toast.showError)
      .finally(() => setIsPending(false));
  }

  async function sendCommit(): Promise<void> {
    const { outcome, error } = await commitTransaction(session.editor);
    // The alert below says what happened, and after an unknown outcome "rolled back" could be false.
    session.editor.acknowledgeLostTransaction();
    void refreshDatabase();
    if (outcome === 'committed') {
      toast.showSuccess(t('transaction.committed'));
    } else if (outcome === 'unknown') {
      setAlert({ title: t('transaction.unknownTitle'), message: t('transaction.unknownMessage') });
    } else {
      const message = error ? getErrorText(error) : t('transaction.rolledBackInstead');
      setAlert({ title: t('transaction.notCommitted'), message });
    }
  }

  async function sendRollback(): Promise<void> {
    const { notices } = await runStatement(session.editor, { sql: 'ROLLBACK' });
    void refreshDatabase();
    // MySQL warns here about changes to tables that have no transactions.
    if (notices.length > 0) setAlert({ title: t('transaction.rollbackWarning'), message: notices.join('\n') });
    else toast.showInfo(t('transaction.rolledBack'));
  }

  return {
    isPending,
    alert,
    dismissAlert: () => setAlert(null),
    begin: () => startAction(() => runStatement(session.editor, { sql: getSqlDialect(profile.engine).edit.beginSql })),
    commit: () => startAction(sendCommit),
    rollBack: () => startAction(sendRollback),
  };
}
