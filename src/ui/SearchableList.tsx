import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { SCREEN_MARGIN } from './theme/metrics';

export type ItemRenderer<Item> = (item: Item, index: number, items: readonly Item[]) => ReactElement;

interface SearchableListProps<Item> {
  items: readonly Item[];
  getSearchText: (item: Item) => string;
  renderItem: ItemRenderer<Item>;
  /** Content above the search field. */
  children?: ReactNode;
}

/** A search field over a virtualized list of the items that contain its text. */
export function SearchableList<Item>({
  items,
  getSearchText,
  renderItem,
  children,
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = items.filter((item) => getSearchText(item).toLowerCase().includes(query));
  return (
    <>
      <View style={styles.top}>
        {children}
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {matches.length === 0 ? (
        <NoMatches query={searchText} />
      ) : (
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => renderItem(item, index, matches)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
