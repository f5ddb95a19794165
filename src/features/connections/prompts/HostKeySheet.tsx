import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostKeyRequest } from '../../../sessions/Prompts';
import { formatProfileHost } from '../profiles/profileLabels';
import type { PromptProps } from './createPromptQueue';
import { TrustSheet } from './TrustSheet';

export function HostKeySheet({ request, onAnswer }: PromptProps<HostKeyRequest, true>): ReactNode {
  const { t } = useTranslation('connections');
  const { profile, hostKey, knownHost } = request;
  const address = formatProfileHost(profile);

  return (
    <TrustSheet
      title={knownHost ? t('trust.changedHostTitle') : t('trust.newHostTitle')}
      message={knownHost ? t('trust.changedHostMessage', { address }) : t('trust.newHostMessage', { address })}
      presented={{ algorithm: hostKey.algorithm, fingerprintSha256: hostKey.fingerprint }}
      trusted={knownHost}
      onAnswer={onAnswer}
    />
  );
}
