import { useNavigation } from '@react-navigation/native';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../ui/IconButton';
import { useStores } from '../StoresContext';
import { useWorkspace } from '../workspace/WorkspaceContext';

/** Opens a shell on the SSH connection that tunnels the workspace. Without a tunnel it renders nothing. */
export function OpenShellButton(): ReactNode {
  const { t } = useTranslation('terminal');
  const navigation = useNavigation();
  const { profile } = useWorkspace();
  const profiles = useStore(useStores().profiles);
  const tunnel = profile.engine !== 'sqlite' && profiles.find(({ id }) => id === profile.tunnelProfileId);
  if (!tunnel) return null;
  return (
    <IconButton
      icon={SquareTerminal}
      label={t('openShell', { name: tunnel.name })}
      onPress={() => navigation.navigate('Terminal', { profileId: tunnel.id })}
    />
  );
}
