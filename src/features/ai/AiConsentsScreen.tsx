import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { getEndpointHost } from '../../services/ai/endpoints';
import type { AiConsent } from '../../storage/createAiStores';
import { getProfileType } from '../../storage/Profile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { EngineTile } from '../../ui/EngineTile';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollArea } from '../../ui/ScrollArea';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { useProfileName } from '../connections/useProfileName';
import { useStores } from '../StoresContext';

function ConsentRow({ consent }: { consent: AiConsent }): ReactNode {
  const { t } = useTranslation('ai');
  const { formatDate } = useFormatters();
  const { profiles, aiConsents } = useStores();
  const getProfileName = useProfileName();
  const profile = profiles.find(consent.profileId);
  const name = profile ? getProfileName(profile) : consent.profileId;
  const host = getEndpointHost(consent.endpoint);
  const scope = t(consent.includesSchema ? 'consents.withSchema' : 'consents.withoutSchema', {
    date: formatDate(consent.grantedAt),
  });

  return (
    <ListRow
      leading={profile && <EngineTile engine={getProfileType(profile)} />}
      title={name}
      subtitle={`${host}\n${scope}`}
      control={
        <Button
          variant="dangerPlain"
          size="small"
          label={t('consents.withdraw')}
          accessibilityLabel={t('consents.withdrawLabel', { name, host })}
          onPress={() => aiConsents.remove(consent.id)}
        />
      }
    />
  );
}

export function AiConsentsScreen({ navigation }: RootScreenProps<'AiConsents'>): ReactNode {
  const { t } = useTranslation('ai');
  const consents = useStore(useStores().aiConsents);
  return (
    <Screen>
      <Header title={t('consents.title')} onBack={navigation.goBack} />
      {consents.length === 0 ? (
        <EmptyState icon={ShieldCheck} title={t('consents.emptyTitle')} message={t('consents.emptyMessage')} />
      ) : (
        <ScrollArea>
          <Section footer={t('consents.note')}>
            <Card separatorInset={SEPARATOR_INSET.tile}>
              {consents.map((consent) => (
                <ConsentRow key={consent.id} consent={consent} />
              ))}
            </Card>
          </Section>
        </ScrollArea>
      )}
    </Screen>
  );
}
