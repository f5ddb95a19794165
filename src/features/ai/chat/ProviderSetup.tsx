import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import type { RemoteProviderType } from '../../../services/AiClient';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PROVIDER_ICONS } from '../providerIcons';

/** Replaces the composer while the selected provider is not ready. It fills the panel if there is no thread. */
export function ProviderSetup({ type, hasThread }: { type: RemoteProviderType; hasThread: boolean }): ReactNode {
  const { t } = useTranslation('ai');
  const navigation = useWorkspaceNavigation();
  const action = { label: t(`setup.${type}.action`), onPress: () => navigation.navigate('AiProvider', { type }) };

  return hasThread ? (
    <ActionBar>
      <Button variant="soft" {...action} />
    </ActionBar>
  ) : (
    <EmptyState
      icon={PROVIDER_ICONS[type]}
      tone="accent"
      title={t(`setup.${type}.title`)}
      message={t(`setup.${type}.message`)}
      action={action}
    />
  );
}
