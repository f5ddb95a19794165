import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ConnectionFailure } from './ConnectionFailure';
import { ObjectSearchProvider } from './ObjectSearchProvider';
import { useDatabaseSession } from './useDatabaseSession';
import { useSessionState } from './WorkspaceContext';
import { WorkspaceNavigator } from './WorkspaceNavigator';
import { WorkspaceProvider } from './WorkspaceProvider';

function WorkspaceContent(): ReactNode {
  const { t } = useTranslation();
  const { status, serverVersion } = useSessionState();
  useAnnouncement(t(`status.${status}`));
  const hasNeverConnected = status === 'offline' && serverVersion === null;
  return hasNeverConnected ? <ConnectionFailure /> : <WorkspaceNavigator />;
}

export function WorkspaceScreen({ route }: RootScreenProps<'Workspace'>): ReactNode {
  const session = useDatabaseSession(route.params.profileId);
  if (!session) return null;
  return (
    <WorkspaceProvider key={session.id} session={session}>
      <ObjectSearchProvider>
        <WorkspaceContent />
      </ObjectSearchProvider>
    </WorkspaceProvider>
  );
}
