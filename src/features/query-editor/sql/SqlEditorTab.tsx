import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { EditorTab } from '../EditorTab';
import { QueryRunner } from '../run/QueryRunner';
import { TransactionBanner } from '../transaction/TransactionBanner';
import { TransactionChip } from '../transaction/TransactionChip';
import { useTransactionActions } from '../transaction/useTransactionActions';
import { useTransactionWarnings } from '../transaction/useTransactionWarnings';
import { prepareExplain } from './prepareExplain';
import type { SqlOutput } from './SqlOutput';
import { useSqlFamily } from './useSqlFamily';

export function SqlEditorTab(): ReactNode {
  const { t } = useTranslation('editor');
  const { session } = useWorkspace();
  const family = useSqlFamily();
  const [runner] = useState(() => new QueryRunner<SqlOutput>());
  const actions = useTransactionActions();
  const isBusy = useStore(runner.state, (state) => state.isBusy) || actions.isPending;
  useTransactionWarnings();

  return (
    <EditorTab
      title={t('sql.title')}
      family={family}
      runner={runner}
      isRunDisabled={actions.isPending}
      banner={!session.isReadOnly && <TransactionBanner actions={actions} isDisabled={isBusy} />}
      toolbarControl={!session.isReadOnly && <TransactionChip actions={actions} isDisabled={isBusy} />}
      statementAction={{
        label: t('plan.explain'),
        prepareRun: (text, signal) => prepareExplain(session, text, signal),
      }}
    />
  );
}
