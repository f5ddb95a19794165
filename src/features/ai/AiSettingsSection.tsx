import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../i18n/useFormatters';
import { getEndpointHost } from '../../services/ai/endpoints';
import type { RemoteProviderType } from '../../services/AiClient';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { useStores } from '../StoresContext';
import { useModelManager } from './model/ModelManagerProvider';
import { ModelRow } from './model/ModelRow';
import { PROVIDER_ICONS } from './providerIcons';
import { useIsAiAvailable } from './useIsAiAvailable';

function ProviderRow({ type }: { type: RemoteProviderType }): ReactNode {
  const { t } = useTranslation('ai');
  const navigation = useNavigation();
  const provider = useStore(useStores().aiProviders).find((candidate) => candidate.type === type);
  const inactiveText = t(provider ? 'settings.off' : 'settings.notSetUp');
  return (
    <ListRow
      icon={PROVIDER_ICONS[type]}
      title={t(`types.${type}`)}
      value={provider?.isEnabled ? getEndpointHost(provider.endpoint) : inactiveText}
      hasChevron
      onPress={() => navigation.navigate('AiProvider', { type })}
    />
  );
}

export function AiSettingsSection(): ReactNode {
  const { t } = useTranslation('ai');
  const { formatCount } = useFormatters();
  const navigation = useNavigation();
  const { hasEnoughMemory } = useModelManager();
  const consentCount = useStore(useStores().aiConsents).length;
  const isAiAvailable = useIsAiAvailable();

  if (!isAiAvailable) return null;
  return (
    <Section label={t('settings.title')}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {hasEnoughMemory && <ModelRow title={t('types.ondevice')} onPress={() => navigation.navigate('AiModel')} />}
        <ProviderRow type="server" />
        <ProviderRow type="cloud" />
        <ListRow
          icon={Hand}
          title={t('consents.title')}
          value={formatCount(consentCount)}
          hasChevron
          onPress={() => navigation.navigate('AiConsents')}
        />
      </Card>
    </Section>
  );
}
