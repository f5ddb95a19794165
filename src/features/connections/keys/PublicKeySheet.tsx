import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicKeyDetails } from '../../../../modules/database-driver/src';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ButtonGroup } from '../../../ui/ButtonGroup';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { useToast } from '../../../ui/useToast';
import { DetailRow } from '../DetailRow';

export function PublicKeySheet({ details, onClose }: { details: PublicKeyDetails; onClose(): void }): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const copyToClipboard = useCopyToClipboard();

  return (
    <Sheet
      title={t('keys.publicKey')}
      closeButton="done"
      onClose={onClose}
      footer={
        <ButtonGroup>
          <Button label={t('shared:copy')} icon={Copy} onPress={() => copyToClipboard(details.publicKey)} />
          <Button
            label={t('shared:share')}
            icon={Share}
            variant="secondary"
            onPress={() => shareSheet.shareText(details.publicKey).catch(showError)}
          />
        </ButtonGroup>
      }
    >
      <Section footer={t('keys.publicKeyNote')}>
        <Card>
          <DetailRow label={details.algorithm} value={details.publicKey} />
          <DetailRow label={t('keys.fingerprint')} value={details.fingerprint} />
        </Card>
      </Section>
    </Sheet>
  );
}
