import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { NoObjectSelected } from '../../workspace/NoObjectSelected';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../../workspace/WorkspaceScreenFrame';
import { getCollectionsQuery } from '../catalogQueries';
import { SkeletonCards } from '../documents/SkeletonCards';
import { DraftBanner } from '../edit/DraftBanner';
import { useMongodbScope } from '../useMongodbScope';
import { CollectionList } from './CollectionList';
import { useCollectionSelection } from './useCollectionSelection';

/** Renders a tab's screen for the selected collection, anew for each visit. Without one, it offers the list. */
export function CollectionGate({ renderScreen }: { renderScreen: (collection: Collection) => ReactNode }): ReactNode {
  const { t } = useTranslation(['mongodb', 'shared']);
  const { hasSidebar, objectName, objectVisitId, closeObject } = useWorkspace();
  const { selectCollection } = useCollectionSelection();
  const { data: collections, error, isFetching, refetch } = useQuery(getCollectionsQuery(useMongodbScope()));
  const collection = collections?.find(({ name }) => name === objectName);

  function renderUnavailableState(name: string): ReactNode {
    if (isFetching) return <SkeletonCards />;
    if (error) return <ErrorState title={t('collections.loadFailed')} error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon={SearchX}
        title={t('collections.missingTitle')}
        message={t('collections.missingMessage', { name })}
        action={{ label: t('shared:close'), onPress: closeObject }}
      />
    );
  }

  if (collection) return <Fragment key={objectVisitId}>{renderScreen(collection)}</Fragment>;
  if (objectName !== null) {
    return (
      <WorkspaceScreenFrame title={objectName} onBack={closeObject}>
        <DraftBanner collectionName={objectName} />
        {renderUnavailableState(objectName)}
      </WorkspaceScreenFrame>
    );
  }
  return (
    <WorkspaceScreenFrame>
      <DraftBanner />
      {hasSidebar ? <NoObjectSelected /> : <CollectionList onSelect={selectCollection} />}
    </WorkspaceScreenFrame>
  );
}
