import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardItem } from '../../../ui/Card';
import { EmptyState, type EmptyStateProps } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/SearchField';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';

interface QueryListProps<Item> {
  items: Item[];
  searchLabel: string;
  emptyState: EmptyStateProps;
  getSearchedText(item: Item): string;
  renderItem(item: Item): ReactNode;
}

/** A searchable list. An item matches when it contains every word of the search text. */
export function QueryList<Item extends { id: string }>(props: QueryListProps<Item>): ReactNode {
  const { items, searchLabel, emptyState, getSearchedText, renderItem } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  if (items.length === 0) return <EmptyState {...emptyState} />;

  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  const matches = items.filter((item) => words.every((word) => getSearchedText(item).toLowerCase().includes(word)));
  return (
    <>
      <SearchField label={searchLabel} value={searchText} style={styles.search} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('noMatches.title')}
          message={t('noMatches.message', { query: searchText })}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={(item) => item.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <CardItem isFirst={index === 0} isLast={index === matches.length - 1}>
              {renderItem(item)}
            </CardItem>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
