import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';

interface ConnectionFailureActionsProps {
  profileId: string;
  onRetry: () => void;
}

/** The footer of a workspace or a terminal whose first connection has failed. */
export function ConnectionFailureActions({ profileId, onRetry }: ConnectionFailureActionsProps): ReactNode {
  const { t } = useTranslation(['workspace', 'shared']);
  const navigation = useNavigation<RootScreenProps<'Workspace' | 'Terminal'>['navigation']>();
  return (
    <ActionBar>
      <Button label={t('shared:retry')} onPress={onRetry} />
      <Button
        label={t('editConnection')}
        variant="secondary"
        onPress={() => navigation.replace('ProfileEditor', { profileId })}
      />
    </ActionBar>
  );
}
