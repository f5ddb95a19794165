import type { ReactNode } from 'react';
import { CardItem } from '../../../ui/Card';
import { EmptyState, type EmptyStateProps } from '../../../ui/EmptyState';
import { SearchableList } from '../../../ui/SearchableList';

interface QueryListProps<Item> {
  items: Item[];
  emptyState: EmptyStateProps;
  getSearchText(item: Item): string;
  renderItem(item: Item): ReactNode;
}

export function QueryList<Item>({ items, emptyState, getSearchText, renderItem }: QueryListProps<Item>): ReactNode {
  if (items.length === 0) return <EmptyState {...emptyState} />;
  return (
    <SearchableList
      items={items}
      getSearchText={getSearchText}
      renderItem={(item, index, matches) => (
        <CardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderItem(item)}
        </CardItem>
      )}
    />
  );
}
