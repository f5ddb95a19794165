import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollArea } from '../../ui/ScrollArea';
import { Section } from '../../ui/Section';
import { useStores } from '../StoresContext';
import { TrustRecordRow } from './list/TrustRecordRow';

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
          {knownHosts.length > 0 && (
            <Section label={t('knownHosts.hostKeys')}>
              <Card>
                {knownHosts.map((record) => (
                  <TrustRecordRow
                    key={record.id}
                    record={record}
                    detail={record.algorithm}
                    onRemove={stores.knownHosts.remove}
                  />
                ))}
              </Card>
            </Section>
          )}
          {certificates.length > 0 && (
            <Section label={t('knownHosts.certificates')}>
              <Card>
                {certificates.map((record) => (
                  <TrustRecordRow
                    key={record.id}
                    record={record}
                    detail={record.subject}
                    onRemove={stores.pinnedCertificates.remove}
                  />
                ))}
              </Card>
            </Section>
          )}
        </ScrollArea>
      )}
    </Screen>
  );
}
