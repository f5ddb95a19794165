import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isProfileReadOnly } from '../../sessions/isProfileReadOnly';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import type { Environment } from '../../storage/Profile';
import { formatProfileLogin } from '../connections/profiles/profileLabels';
import { useStores } from '../StoresContext';

interface ShellProfile {
  /** The profile's name, numbered from its second shell on. */
  name: string;
  login: string;
  environment: Environment | null;
  isReadOnly: boolean;
  usesTmux: boolean;
}

const DELETED_PROFILE: ShellProfile = { name: '', login: '', environment: null, isReadOnly: true, usesTmux: false };

export function useShellProfile({ profileId, number }: ShellSession): ShellProfile {
  const { t } = useTranslation('terminal');
  const profiles = useStore(useStores().profiles);
  const profile = profiles.find(({ id }) => id === profileId);
  if (profile?.kind !== 'ssh') return DELETED_PROFILE;
  return {
    name: number === 1 ? profile.name : t('numberedName', { name: profile.name, number }),
    login: formatProfileLogin(profile),
    environment: profile.environment,
    isReadOnly: isProfileReadOnly(profile, profiles),
    usesTmux: profile.tmuxSessionName !== null,
  };
}
