import Lock from 'lucide-react-native/icons/lock';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EnvironmentBadge } from '../../ui/EnvironmentBadge';
import { Icon } from '../../ui/Icon';
import { CONNECTION_STATUS_TONES, StatusLine } from '../../ui/StatusLine';
import { useProfileName } from '../connections/useProfileName';
import { getTransportSecurity } from './getTransportSecurity';
import { useSessionState, useWorkspace } from './WorkspaceContext';

/** The status chip, with the environment and the marks for a read-only or unencrypted connection. */
export function WorkspaceStatus(): ReactNode {
  const { t } = useTranslation(['shared', 'workspace']);
  const { session, profile } = useWorkspace();
  const { status, encryption } = useSessionState();
  const getProfileName = useProfileName();
  return (
    <View style={styles.line}>
      <StatusLine
        tone={CONNECTION_STATUS_TONES[status]}
        name={getProfileName(profile)}
        status={t(`status.${status}`)}
      />
      <View style={styles.marks}>
        <EnvironmentBadge environment={profile.environment} isCompact />
        {session.isReadOnly && (
          <View accessible role="img" aria-label={t('readOnly')}>
            <Icon icon={Lock} size={13} color="textMuted" />
          </View>
        )}
        {getTransportSecurity(profile, encryption) === 'none' && (
          <View accessible role="img" aria-label={t('workspace:security.none')}>
            <Icon icon={ShieldOff} size={13} color="warning" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
