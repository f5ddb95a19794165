import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { ErrorState } from '../../../ui/ErrorState';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { useStores } from '../../StoresContext';
import { ProviderForm } from './ProviderForm';
import { type ProviderInput, readApiKey } from './providerRecords';

export function AiProviderScreen({ route, navigation }: RootScreenProps<'AiProvider'>): ReactNode {
  const { t } = useTranslation('ai');
  const { type } = route.params;
  const stores = useStores();
  const savedValues = useQuery({
    queryKey: ['aiProviderForm', route.key],
    async queryFn(): Promise<ProviderInput | null> {
      const provider = stores.aiProviders.find(type);
      return provider ? { ...provider, apiKey: await readApiKey(stores, provider) } : null;
    },
    gcTime: 0,
  });

  if (savedValues.isSuccess) return <ProviderForm type={type} savedValues={savedValues.data} />;
  return (
    <Screen>
      <Header title={t(`types.${type}`)} onBack={navigation.goBack} />
      {savedValues.isError && (
        <ErrorState title={t('provider.loadFailed')} error={savedValues.error} onRetry={savedValues.refetch} />
      )}
    </Screen>
  );
}
