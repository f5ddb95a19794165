import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../storage/formatAddress';
import { Card } from '../../ui/Card';
import { EngineTile } from '../../ui/EngineTile';
import { EnvironmentBadge } from '../../ui/EnvironmentBadge';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useProfileName } from '../connections/useProfileName';
import { useStores } from '../StoresContext';
import { getTransportSecurity } from './getTransportSecurity';
import { useSessionState, useWorkspace } from './WorkspaceContext';

export function ConnectionDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['workspace', 'shared']);
  const { profiles } = useStores();
  const { session, profile } = useWorkspace();
  const { status, serverVersion, encryption } = useSessionState();
  const getProfileName = useProfileName();
  const server = profile.engine === 'sqlite' ? null : profile;
  const tunnel = server?.tunnelProfileId ? profiles.find(server.tunnelProfileId) : undefined;
  const security = getTransportSecurity(profile, encryption);

  return (
    <Sheet title={t('details.title')} closeButton="done" onClose={onClose}>
      <Card>
        <ListRow
          leading={<EngineTile engine={profile.engine} />}
          title={getProfileName(profile)}
          titleVariant="bodyStrong"
          titleAccessory={<EnvironmentBadge environment={profile.environment} />}
          subtitle={t(`shared:status.${status}`)}
        />
        {server && <ListRow title={t('details.server')} value={formatAddress(server)} />}
        {tunnel && <ListRow title={t('details.tunnel')} value={tunnel.name} />}
        {serverVersion !== null && <ListRow title={t('details.version')} value={serverVersion} />}
        {security && (
          <ListRow
            title={t('details.transport')}
            value={t(`security.${security}`)}
            valueColor={security === 'none' ? 'warning' : 'textMuted'}
          />
        )}
        <ListRow
          title={t('details.access')}
          value={session.isReadOnly ? t('shared:readOnly') : t('details.readWrite')}
        />
      </Card>
    </Sheet>
  );
}
