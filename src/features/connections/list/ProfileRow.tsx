import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isProfileReadOnly } from '../../../sessions/isProfileReadOnly';
import { getProfileType, type Profile } from '../../../storage/Profile';
import { Badge } from '../../../ui/Badge';
import { EngineTile } from '../../../ui/EngineTile';
import { EnvironmentBadge } from '../../../ui/EnvironmentBadge';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useStores } from '../../StoresContext';
import { useShellBadges } from '../../terminal/useShellBadges';
import { formatProfileHost, formatProfileLogin } from '../profiles/profileLabels';
import { SAMPLE_PROFILE_ID } from '../sample/sampleDatabase';
import { useProfileName } from '../useProfileName';

interface ProfileRowProps {
  profile: Profile;
  onOpen(): void;
  onShowMenu(): void;
}

/** Lets an address wrap after its punctuation instead of inside a word. */
function addLineBreakOpportunities(address: string): string {
  return address.replace(/[.@:]/g, '$&\u200B');
}

export function ProfileRow({ profile, onOpen, onShowMenu }: ProfileRowProps): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const { isLargeText } = useTheme();
  const profiles = useStore(useStores().profiles);
  const name = useProfileName()(profile);
  const isReadOnly = isProfileReadOnly(profile, profiles);
  const shellBadges = useShellBadges(profile.id);
  const badgeLabels = [
    profile.environment && t(`shared:environment.${profile.environment}`),
    isReadOnly && t('shared:readOnly'),
    ...shellBadges.map(({ label }) => label),
  ];

  function getSubtitle(): string {
    if (profile.engine === 'sqlite') return profile.sqlitePath === null ? t('noFile') : t('onThisDevice');
    const address = profile.kind === 'ssh' ? formatProfileLogin(profile) : formatProfileHost(profile);
    const tunnel = profiles.find(({ id }) => id === profile.tunnelProfileId);
    return tunnel ? t('viaTunnel', { address, name: tunnel.name }) : address;
  }

  return (
    <ListRow
      leading={<EngineTile engine={getProfileType(profile)} />}
      title={name}
      titleVariant="bodyStrong"
      titleAccessory={
        <>
          {profile.id === SAMPLE_PROFILE_ID && !isLargeText && <Icon icon={Pin} size={14} color="textMuted" />}
          <EnvironmentBadge environment={profile.environment} />
          {isReadOnly && <Badge icon={Lock} label={t('shared:readOnly')} />}
          {shellBadges.map((badge) => (
            <Badge key={badge.tone} {...badge} />
          ))}
        </>
      }
      subtitle={isLargeText ? addLineBreakOpportunities(getSubtitle()) : getSubtitle()}
      accessibilityDetail={badgeLabels.filter(Boolean).join(', ')}
      control={
        <IconButton
          icon={Ellipsis}
          iconSize={20}
          color="textMuted"
          label={t('actions.menu', { name })}
          onPress={onShowMenu}
        />
      }
      onPress={onOpen}
      onLongPress={onShowMenu}
    />
  );
}
