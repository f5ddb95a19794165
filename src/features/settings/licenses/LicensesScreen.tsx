import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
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
import LICENSES from './generated/licenses.json';

const AI_PACKAGE_NAME = 'llama.rn';

type LicensedPackage = (typeof LICENSES.packages)[number];

function LicenseSheet({ entry, onClose }: { entry: LicensedPackage; onClose: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const text = entry.paragraphIndexes.map((index) => LICENSES.paragraphs[index]).join('\n\n');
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
  const [openEntry, setOpenEntry] = useState<LicensedPackage | null>(null);
  return (
    <Screen>
      <Header title={t('about.licenses')} onBack={navigation.goBack} />
      <View style={styles.column}>
        <SearchableList
          items={LICENSES.packages.filter(({ name }) => isAiAvailable || name !== AI_PACKAGE_NAME)}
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
      {openEntry && <LicenseSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...READABLE_COLUMN },
});
