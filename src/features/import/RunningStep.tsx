import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useConfirm } from '../../ui/useConfirm';
import { RowProgress } from '../export/RowProgress';
import { WizardFrame } from './WizardFrame';

interface RunningStepProps {
  tableName: string;
  rowCount: number;
  totalRowCount: number;
  onCancel: () => void;
}

export function RunningStep({ tableName, rowCount, totalRowCount, onCancel }: RunningStepProps): ReactNode {
  const { t } = useTranslation('import');
  const confirm = useConfirm();

  // The screen stays even after a confirmation, because only the report says what became of the table.
  useLeaveConfirmation(async () => {
    const texts = { title: t('running.leaveTitle'), message: t('running.leaveMessage') };
    if (await confirm({ ...texts, confirmLabel: t('running.cancel'), cancelLabel: t('continue'), isDestructive: true }))
      onCancel();
    return false;
  });

  return (
    <WizardFrame
      step="report"
      tableName={tableName}
      closeButton={null}
      footer={<Button label={t('running.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <EmptyState icon={FileUp} title={t('running.title')} message={t('running.message')}>
        <RowProgress
          label={t('running.progress', { rowCount, totalRowCount })}
          rowCount={rowCount}
          totalRowCount={totalRowCount}
        />
      </EmptyState>
    </WizardFrame>
  );
}
