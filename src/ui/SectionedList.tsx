import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardItem } from './Card';
import { SectionHeader } from './Section';
import { SCREEN_MARGIN } from './theme/metrics';

export interface ListSection {
  label: string;
  detail?: string;
  rows: ReactElement[];
}

interface SectionedListProps {
  /** Scrolls with the list. */
  header?: ReactElement;
  footer?: ReactElement;
  /** Is shown when no section has rows. */
  emptyState?: ReactElement;
  /** A section without rows is left out. */
  sections: ListSection[];
  separatorInset?: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A virtualized list of labeled cards that pulls to refresh. */
export function SectionedList({
  header,
  footer,
  emptyState,
  sections,
  separatorInset,
  isRefreshing,
  onRefresh,
}: SectionedListProps): ReactNode {
  const items = sections.flatMap((section) => section.rows.map((row, rowIndex) => ({ section, row, rowIndex })));

  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      onRefresh={onRefresh}
      renderItem={({ item: { section, row, rowIndex } }) => {
        const isLast = rowIndex === section.rows.length - 1;
        return (
          <View style={isLast && styles.lastRow}>
            {rowIndex === 0 && <SectionHeader label={section.label} detail={section.detail} />}
            <CardItem isFirst={rowIndex === 0} isLast={isLast} separatorInset={separatorInset}>
              {row}
            </CardItem>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  lastRow: { paddingBottom: 16 },
});
