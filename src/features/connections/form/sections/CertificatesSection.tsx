import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../ui/Card';
import { Section } from '../../../../ui/Section';
import { ClientKeyRow } from '../../keys/ClientKeyRow';
import { findClientKey, readCertificateFile } from '../../keys/pemFiles';
import { PemFileRow } from '../../keys/PemFileRow';
import type { TextFile } from '../../pickTextFile';
import { useProfileField } from '../useProfileField';

export function CertificatesSection(): ReactNode {
  const { t } = useTranslation('connections');
  const caCertificate = useProfileField('caCertificate');
  const clientCertificate = useProfileField('clientCertificate');
  const privateKey = useProfileField('privateKey');

  function acceptClientCertificate(file: TextFile): void {
    clientCertificate.setValue(readCertificateFile(file));
    const bundledKey = findClientKey(file);
    if (bundledKey !== null) privateKey.setValue(bundledKey);
  }

  return (
    <Section label={t('editor.sections.certificates')} footer={t('editor.certificatesNote')}>
      <Card>
        <PemFileRow
          label={t('fields.caCertificate')}
          value={caCertificate.value?.fileName ?? null}
          onPick={(file) => caCertificate.setValue(readCertificateFile(file))}
          onRemove={() => caCertificate.setValue(null)}
        />
        <PemFileRow
          label={t('fields.clientCertificate')}
          value={clientCertificate.value?.fileName ?? null}
          onPick={acceptClientCertificate}
          onRemove={() => clientCertificate.setValue(null)}
        />
        {clientCertificate.value && (
          <ClientKeyRow privateKey={privateKey.value} error={privateKey.errorText} onChange={privateKey.setValue} />
        )}
      </Card>
    </Section>
  );
}
