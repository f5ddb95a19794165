import { FlashList } from '@shopify/flash-list';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import Table2 from 'lucide-react-native/icons/table-2';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Catalog, Table } from '../../engines/sql/catalog/Catalog';
import { useFormatters } from '../../i18n/useFormatters';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { CardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { SkeletonList } from '../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useObjectSearch } from '../workspace/ObjectSearchProvider';
import { SchemaChip } from '../workspace/SchemaChip';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { useCatalog } from './catalogQuery';
import { ObjectRow } from './ObjectRow';
import { RefreshFailure } from './RefreshFailure';
import { usePullToRefresh } from './usePullToRefresh';

type SectionName = 'tables' | 'views';

type ListItem =
  | { type: 'header'; sectionName: SectionName; tableCount: number }
  | { type: 'table'; table: Table; isFirst: boolean; isLast: boolean };

function listSectionItems(sectionName: SectionName, tables: Table[]): ListItem[] {
  if (tables.length === 0) return [];
  return [
    { type: 'header', sectionName, tableCount: tables.length },
    ...tables.map((table, index): ListItem => ({
      type: 'table',
      table,
      isFirst: index === 0,
      isLast: index === tables.length - 1,
    })),
  ];
}

function listItems(catalog: Catalog, query: string): ListItem[] {
  const matches = catalog.tables.filter((table) => table.name.toLowerCase().includes(query.toLowerCase()));
  const tables = matches.filter((table) => table.kind === 'table');
  const views = matches.filter((table) => table.kind !== 'table');
  return [...listSectionItems('tables', tables), ...listSectionItems('views', views)];
}

interface CatalogListProps {
  catalog: Catalog;
  query: string;
  onSelect: (table: Table) => void;
}

function EmptyCatalogList({ catalog: { schemaName }, query }: Omit<CatalogListProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const { openTab } = useWorkspace();
  if (query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('shared:noMatches.title')}
        message={t('shared:noMatches.message', { query })}
      />
    );
  }
  if (schemaName === '') {
    return <EmptyState icon={Database} title={t('objects.noDatabaseTitle')} message={t('objects.noDatabaseMessage')} />;
  }
  return (
    <EmptyState
      icon={Table2}
      title={t('objects.emptyTitle')}
      message={t('objects.emptyMessage', { schemaName })}
      action={{ label: t('objects.openEditor'), onPress: () => openTab('Sql') }}
    />
  );
}

function ImportButton(): ReactNode {
  const { t } = useTranslation('dataGrid');
  const navigation = useWorkspaceNavigation();
  return (
    <Button
      label={t('objects.importTable')}
      icon={Download}
      variant="plain"
      size="small"
      style={styles.importButton}
      onPress={() => navigation.navigate('Import', {})}
    />
  );
}

function CatalogList({ catalog, query, onSelect }: CatalogListProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { formatCount } = useFormatters();
  const { session } = useWorkspace();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const items = useMemo(() => listItems(catalog, query), [catalog, query]);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.type === 'header') {
      return (
        <SectionHeader
          label={t(`objects.${item.sectionName}`)}
          detail={formatCount(item.tableCount)}
          style={index > 0 && styles.laterHeader}
        />
      );
    }
    return (
      <CardItem isFirst={item.isFirst} isLast={item.isLast} separatorInset={SEPARATOR_INSET.icon}>
        <ObjectRow table={item.table} onPress={() => onSelect(item.table)} />
      </CardItem>
    );
  }

  return (
    <FlashList
      data={items}
      getItemType={(item) => item.type}
      keyExtractor={(item) => (item.type === 'header' ? item.sectionName : `table/${item.table.name}`)}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<EmptyCatalogList catalog={catalog} query={query} />}
      ListFooterComponent={session.isReadOnly || query !== '' || catalog.schemaName === '' ? null : ImportButton}
      onRefresh={onRefresh}
    />
  );
}

/** The searchable tables and views of the selected schema. By default, choosing one opens its rows. */
export function ObjectList({ onSelect }: { onSelect?: (table: Table) => void }): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { openObject } = useWorkspace();
  const { data: catalog, error, isPending, isLoadingError, refetch } = useCatalog();
  const { searchText, setSearchText } = useObjectSearch();
  return (
    <View style={styles.fill}>
      <View style={styles.searchBar}>
        <SearchField label={t('objects.search')} value={searchText} style={styles.fill} onChangeText={setSearchText} />
        <SchemaChip />
      </View>
      {isPending && <SkeletonList style={styles.content} />}
      {isLoadingError && <ErrorState title={t('objects.loadFailed')} error={error} onRetry={refetch} />}
      {catalog && error && <RefreshFailure error={error} onRetry={refetch} />}
      {catalog && (
        <CatalogList
          key={catalog.schemaName}
          catalog={catalog}
          query={searchText.trim()}
          onSelect={onSelect ?? openObject}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchBar: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 14 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  laterHeader: { marginTop: 16 },
  importButton: { alignSelf: 'center', marginTop: 12 },
});
