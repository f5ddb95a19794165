import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { Card, CardItem } from '../../../ui/Card';
import { Header } from '../../../ui/Header';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { SearchableList } from '../../../ui/SearchableList';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { READABLE_COLUMN } from '../../../ui/theme/metrics';
import { useIsAiAvailable } from '../../ai/useIsAiAvailable';
import type { LicensedPackage, LicenseList } from './LicenseList';

const AI_PACKAGE_NAME = 'llama.rn';

interface LicenseSheetProps {
  entry: LicensedPackage;
  paragraphs: string[];
  onClose(): void;
}

function LicenseSheet({ entry, paragraphs, onClose }: LicenseSheetProps): ReactNode {
  const { t } = useTranslation('settings');
  const text = entry.paragraphIndexes.map((index) => paragraphs[index]).join('\n\n');
  return (
    <Sheet title={entry.name} closeButton="done" onClose={onClose}>
      <Section label={entry.license} detail={entry.source}>
        <Card isPadded>
          <Text selectable variant="caption">
            {text || t('about.noLicenseFile')}
          </Text>
        </Card>
      </Section>
    </Sheet>
  );
}

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation('settings');
  const isAiAvailable = useIsAiAvailable();
  const { readBundledJson } = useServices();
  const [{ packages, paragraphs }] = useState(() => readBundledJson('licenses.json') as LicenseList);
  const [openEntry, setOpenEntry] = useState<LicensedPackage | null>(null);
  return (
    <Screen>
      <Header title={t('about.licenses')} onBack={navigation.goBack} />
      <View style={styles.column}>
        <SearchableList
          items={packages.filter(({ name }) => isAiAvailable || name !== AI_PACKAGE_NAME)}
          getSearchText={(entry) => entry.name}
          renderItem={(entry, index, { length }) => (
            <CardItem isFirst={index === 0} isLast={index === length - 1}>
              <ListRow
                title={entry.name}
                subtitle={entry.license}
                value={entry.source}
                valueVariant="caption"
                hasChevron
                onPress={() => setOpenEntry(entry)}
              />
            </CardItem>
          )}
        />
      </View>
      {openEntry && <LicenseSheet entry={openEntry} paragraphs={paragraphs} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...READABLE_COLUMN },
});
