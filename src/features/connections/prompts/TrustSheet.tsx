import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ButtonGroup } from '../../../ui/ButtonGroup';
import { Card } from '../../../ui/Card';
import { MessageSheet } from '../../../ui/MessageSheet';
import { DetailRow } from '../DetailRow';

interface Fingerprint {
  algorithm: string;
  fingerprintSha256: string;
}

interface TrustSheetProps {
  title: string;
  message: string;
  presented: Fingerprint;
  /** What was trusted before. When it is set, the sheet is a warning whose primary action is Cancel. */
  trusted: (Fingerprint & { trustedAt: string }) | null;
  onAnswer(answer: true | null): void;
  children?: ReactNode;
}

export function TrustSheet({ title, message, presented, trusted, onAnswer, children }: TrustSheetProps): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const { formatDate } = useFormatters();
  const services = useServices();
  const hasChanged = trusted !== null;
  const acceptServer = (): void => onAnswer(true);
  const refuseServer = (): void => onAnswer(null);

  useEffect(() => {
    if (hasChanged) services.playHaptic('error');
  }, [hasChanged, services]);

  return (
    <MessageSheet
      icon={hasChanged ? ShieldAlert : ShieldQuestionMark}
      tone={hasChanged ? 'danger' : 'accent'}
      title={title}
      message={message}
      onClose={refuseServer}
      footer={
        <ButtonGroup>
          {!hasChanged && <Button label={t('trust.trust')} onPress={acceptServer} />}
          <Button label={t('shared:cancel')} variant={hasChanged ? 'primary' : 'secondary'} onPress={refuseServer} />
          {hasChanged && <Button label={t('trust.replace')} variant="danger" onPress={acceptServer} />}
        </ButtonGroup>
      }
    >
      {trusted ? (
        <Card>
          <DetailRow
            label={t('trust.trustedOn', { date: formatDate(trusted.trustedAt), detail: trusted.algorithm })}
            value={trusted.fingerprintSha256}
          />
          <DetailRow
            label={t('trust.presentedNow', { detail: presented.algorithm })}
            labelColor="danger"
            value={presented.fingerprintSha256}
          />
        </Card>
      ) : (
        <Card>
          <DetailRow label={presented.algorithm} value={presented.fingerprintSha256} />
        </Card>
      )}
      {children}
    </MessageSheet>
  );
}
