import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Catalog, Table } from '../../engines/sql/catalog/Catalog';
import { useFormatters } from '../../i18n/useFormatters';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { NoMatches } from '../../ui/NoMatches';
import { SearchField } from '../../ui/SearchField';
import { type ListSection, SectionedList } from '../../ui/SectionedList';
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

interface CatalogListProps {
  catalog: Catalog;
  query: string;
  onSelect: (table: Table) => void;
}

function EmptyCatalogList({ catalog: { schemaName }, query }: Omit<CatalogListProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { openTab } = useWorkspace();
  if (query !== '') {
    return <NoMatches query={query} />;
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
  const pullToRefresh = usePullToRefresh();
  const matches = catalog.tables.filter((table) => table.name.toLowerCase().includes(query.toLowerCase()));
  const tables = matches.filter((table) => table.kind === 'table');
  const views = matches.filter((table) => table.kind !== 'table');
  const canImport = !session.isReadOnly && query === '' && catalog.schemaName !== '';

  const renderRow = (table: Table): ReactElement => <ObjectRow table={table} onPress={() => onSelect(table)} />;

  function createSection(label: string, members: Table[]): ListSection {
    return { label, detail: formatCount(members.length), rows: members.map(renderRow) };
  }

  return (
    <SectionedList
      sections={[createSection(t('objects.tables'), tables), createSection(t('objects.views'), views)]}
      separatorInset={SEPARATOR_INSET.icon}
      emptyState={<EmptyCatalogList catalog={catalog} query={query} />}
      footer={canImport ? <ImportButton /> : undefined}
      {...pullToRefresh}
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
      {isPending && <SkeletonList style={styles.skeleton} />}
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
  searchBar: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 10 },
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
  importButton: { alignSelf: 'center', marginBottom: SCREEN_MARGIN },
});
