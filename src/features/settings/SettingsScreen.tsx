import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollArea } from '../../ui/ScrollArea';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { AiSettingsSection } from '../ai/AiSettingsSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { FontSizeSection } from './FontSizeSection';
import { SecuritySection } from './SecuritySection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScrollArea>
        <AppearanceSection />
        <SecuritySection />
        <AiSettingsSection />
        <DataSection />
        <FontSizeSection />
        <Section label={t('about.title')}>
          <Card separatorInset={SEPARATOR_INSET.icon}>
            <ListRow icon={Info} title={t('about.version')} value={device.appVersion} />
            <ListRow
              icon={Scale}
              title={t('about.licenses')}
              hasChevron
              onPress={() => navigation.navigate('Licenses')}
            />
          </Card>
        </Section>
        <Text variant="caption" color="textMuted" align="center">
          {t('privacyNote')}
        </Text>
      </ScrollArea>
    </Screen>
  );
}
