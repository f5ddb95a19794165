import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { RootScreenProps } from '../../navigation/routes';
import { ErrorState } from '../../ui/ErrorState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { AllowWithoutTlsButton } from '../connections/AllowWithoutTlsButton';
import { ConnectionFailureActions } from './ConnectionFailureActions';
import { useDatabaseTitle } from './useDatabaseTitle';
import { useSessionState, useWorkspace } from './WorkspaceContext';
import { WorkspaceStatus } from './WorkspaceStatus';

/** Replaces the tabs when the first connection fails. */
export function ConnectionFailure(): ReactNode {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation<RootScreenProps<'Workspace'>['navigation']>();
  const { session, profile } = useWorkspace();
  const { error } = useSessionState();
  const title = useDatabaseTitle();
  const isCancelled = hasErrorCode(error, 'connectionCancelled');

  useEffect(() => {
    if (isCancelled) navigation.goBack();
  }, [isCancelled, navigation]);

  if (isCancelled) return null;
  return (
    <Screen footer={<ConnectionFailureActions profileId={profile.id} onRetry={() => void session.reconnect()} />}>
      <Header title={title} subtitle={<WorkspaceStatus />} onBack={navigation.goBack} />
      <ErrorState title={t('connectionFailed')} error={error}>
        <AllowWithoutTlsButton
          profileId={profile.id}
          error={error}
          onProfileChanged={() => navigation.replace('Workspace', { profileId: profile.id })}
        />
      </ErrorState>
    </Screen>
  );
}
