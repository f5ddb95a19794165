import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import type { CertificateRequest } from '../../../sessions/Prompts';
import { formatAddress } from '../../../storage/formatAddress';
import { Card } from '../../../ui/Card';
import { DetailRow } from '../DetailRow';
import type { PromptProps } from './createPromptQueue';
import { TrustSheet } from './TrustSheet';

const DIGEST_ALGORITHM = 'SHA-256';

export function CertificateSheet({ request, onAnswer }: PromptProps<CertificateRequest, true>): ReactNode {
  const { t } = useTranslation('connections');
  const { formatDate } = useFormatters();
  const { certificate, pinnedCertificate } = request;
  const address = formatAddress(certificate);

  return (
    <TrustSheet
      title={pinnedCertificate ? t('trust.changedCertificateTitle') : t('trust.newCertificateTitle')}
      message={
        pinnedCertificate
          ? t('trust.changedCertificateMessage', { address })
          : t(`trust.certificateProblems.${certificate.problem}`, { address })
      }
      presented={{ algorithm: DIGEST_ALGORITHM, fingerprintSha256: certificate.fingerprint }}
      trusted={pinnedCertificate && { ...pinnedCertificate, algorithm: DIGEST_ALGORITHM }}
      onAnswer={onAnswer}
    >
      <Card>
        <DetailRow label={t('trust.subject')} value={certificate.subject} />
        <DetailRow label={t('trust.issuer')} value={certificate.issuer} />
        <DetailRow
          label={t('trust.expiry')}
          labelColor={certificate.problem === 'expired' ? 'danger' : 'textMuted'}
          value={formatDate(certificate.expiresAt)}
        />
      </Card>
    </TrustSheet>
  );
}
