import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollArea } from '../../ui/ScrollArea';
import { useStores } from '../StoresContext';
import { TrustRecordSection } from './list/TrustRecordSection';

export function KnownHostsScreen({ navigation }: RootScreenProps<'KnownHosts'>): ReactNode {
  const { t } = useTranslation('connections');
  const stores = useStores();
  const knownHosts = useStore(stores.knownHosts);
  const certificates = useStore(stores.pinnedCertificates);

  return (
    <Screen>
      <Header title={t('knownHosts.title')} onBack={navigation.goBack} />
      {knownHosts.length + certificates.length === 0 ? (
        <EmptyState icon={ShieldCheck} title={t('knownHosts.emptyTitle')} message={t('knownHosts.emptyMessage')} />
      ) : (
        <ScrollArea>
          <TrustRecordSection
            label={t('knownHosts.hostKeys')}
            records={knownHosts}
            onRemove={stores.knownHosts.remove}
          />
          <TrustRecordSection
            label={t('knownHosts.certificates')}
            records={certificates}
            onRemove={stores.pinnedCertificates.remove}
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
