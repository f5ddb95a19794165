import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCellPreview } from '../../encoding/cells';
import { Button } from '../../ui/Button';
import { ButtonGroup } from '../../ui/ButtonGroup';
import { CodeBlock } from '../../ui/CodeBlock';
import { MessageSheet } from '../../ui/MessageSheet';
import type { FormulaHandling } from './runExport';

interface FormulaSheetProps {
  cellText: string;
  onAnswer: (handling: FormulaHandling) => void;
  onClose: () => void;
}

export function FormulaSheet({ cellText, onAnswer, onClose }: FormulaSheetProps): ReactNode {
  const { t } = useTranslation(['export', 'shared']);
  return (
    <MessageSheet
      icon={ShieldAlert}
      tone="warning"
      title={t('formulas.title')}
      message={t('formulas.message')}
      onClose={onClose}
      footer={
        <ButtonGroup>
          <Button label={t('formulas.protect')} onPress={() => onAnswer('protect')} />
          <Button label={t('formulas.keep')} variant="secondary" onPress={() => onAnswer('keep')} />
          <Button label={t('shared:cancel')} variant="plain" onPress={onClose} />
        </ButtonGroup>
      }
    >
      <CodeBlock code={getCellPreview(cellText)} />
    </MessageSheet>
  );
}
