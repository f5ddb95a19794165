import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProfileType, type NetworkProfile } from '../../../storage/Profile';
import { Badge } from '../../../ui/Badge';
import { EngineTile } from '../../../ui/EngineTile';
import { ListRow } from '../../../ui/ListRow';
import { useStores } from '../../StoresContext';
import { formatProfileLogin } from '../profiles/profileLabels';

/** Shows which account and host will receive what the user enters. */
export function LoginTargetRow({ profile }: { profile: NetworkProfile }): ReactNode {
  const { t } = useTranslation('connections');
  const { profiles } = useStores();
  const address = formatProfileLogin(profile);
  const tunnel = profile.tunnelProfileId === null ? undefined : profiles.find(profile.tunnelProfileId);
  const isUnencrypted =
    profile.kind === 'database' && profile.tlsMode === 'disable' && profile.tunnelProfileId === null;
  return (
    <ListRow
      leading={<EngineTile engine={getProfileType(profile)} />}
      title={profile.name}
      titleVariant="bodyStrong"
      titleAccessory={isUnencrypted && <Badge label={t('test.encryption.none')} tone="warning" />}
      subtitle={tunnel ? t('viaTunnel', { address, name: tunnel.name }) : address}
    />
  );
}
