import { useQuery } from '@tanstack/react-query';
import Braces from 'lucide-react-native/icons/braces';
import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { IconButton } from '../../../ui/IconButton';
import { NoMatches } from '../../../ui/NoMatches';
import { SearchField } from '../../../ui/SearchField';
import { SkeletonList } from '../../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { RefreshFailure } from '../../data-grid/RefreshFailure';
import { useObjectSearch } from '../../workspace/ObjectSearchProvider';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getCollectionsQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import { CollectionSections } from './CollectionSections';
import { NewCollectionSheet } from './NewCollectionSheet';
import { useCollectionSelection } from './useCollectionSelection';

function NoDatabaseSelected(): ReactNode {
  const { t } = useTranslation('mongodb');
  const { openDatabaseSwitcher } = useWorkspace();
  return (
    <EmptyState
      icon={Database}
      title={t('collections.noDatabaseTitle')}
      message={t('collections.noDatabaseMessage')}
      action={openDatabaseSwitcher && { label: t('collections.chooseDatabase'), onPress: openDatabaseSwitcher }}
    />
  );
}

/** The searchable collections and views of the selected database. By default, choosing one opens its documents. */
export function CollectionList({ onSelect }: { onSelect?: (name: string) => void }): ReactNode {
  const { t } = useTranslation(['mongodb', 'shared']);
  const scope = useMongodbScope();
  const { openCollection } = useCollectionSelection();
  const { data: collections, error, isPending, refetch } = useQuery(getCollectionsQuery(scope));
  const { searchText, setSearchText } = useObjectSearch();
  const [isCreating, setIsCreating] = useState(false);
  const query = searchText.trim();
  const createAction = scope.session.isReadOnly
    ? undefined
    : { label: t('collections.create'), onPress: () => setIsCreating(true) };

  function renderContent(): ReactNode {
    if (isPending) return <SkeletonList style={styles.skeleton} />;
    if (!collections) return <ErrorState title={t('collections.loadFailed')} error={error} onRetry={refetch} />;
    if (collections.length === 0) {
      return (
        <EmptyState
          icon={Braces}
          title={t('collections.emptyTitle')}
          message={t('collections.emptyMessage', { name: scope.databaseName })}
          action={createAction ?? { label: t('shared:refresh'), onPress: refetch }}
        />
      );
    }
    const matches = collections.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()));
    if (matches.length > 0) return <CollectionSections collections={matches} onSelect={onSelect ?? openCollection} />;
    return <NoMatches query={query} />;
  }

  if (scope.databaseName === '') return <NoDatabaseSelected />;
  return (
    <View style={styles.fill}>
      {collections?.length !== 0 && (
        <View style={styles.searchBar}>
          <SearchField
            label={t('collections.search')}
            value={searchText}
            style={styles.fill}
            onChangeText={setSearchText}
          />
          {createAction && <IconButton icon={Plus} style={styles.createButton} {...createAction} />}
        </View>
      )}
      {collections && error && <RefreshFailure error={error} onRetry={refetch} />}
      {renderContent()}
      {isCreating && <NewCollectionSheet onClose={() => setIsCreating(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 10,
  },
  createButton: { marginRight: -10 },
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
});
