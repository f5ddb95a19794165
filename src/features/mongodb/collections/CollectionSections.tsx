import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import { useFormatters } from '../../../i18n/useFormatters';
import { ListRow } from '../../../ui/ListRow';
import { type ListSection, SectionedList } from '../../../ui/SectionedList';
import { SEPARATOR_INSET } from '../../../ui/Separator';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getEstimatesQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';
import { getCollectionIcon } from './getCollectionIcon';

interface CollectionSectionsProps {
  collections: Collection[];
  onSelect: (name: string) => void;
}

export function CollectionSections({ collections, onSelect }: CollectionSectionsProps): ReactNode {
  const { t } = useTranslation('mongodb');
  const { formatCount, formatCompactCount } = useFormatters();
  const { hasSidebar, objectName } = useWorkspace();
  const { data: estimates } = useQuery(getEstimatesQuery(useMongodbScope()));
  const { pullProps } = useRefresh();

  function renderRow(collection: Collection): ReactElement {
    const estimate = estimates?.get(collection.name);
    return (
      <ListRow
        {...getCollectionIcon(collection)}
        title={collection.name}
        value={estimate === undefined ? undefined : `~${formatCompactCount(estimate)}`}
        valueVariant="caption"
        numberOfLines={2}
        hasChevron
        isSelected={hasSidebar && collection.name === objectName}
        onPress={() => onSelect(collection.name)}
      />
    );
  }

  function createSection(label: string, members: Collection[]): ListSection {
    return { label, detail: formatCount(members.length), rows: members.map(renderRow) };
  }

  const storedCollections = collections.filter(({ kind }) => kind !== 'view');
  const views = collections.filter(({ kind }) => kind === 'view');
  const sections = [
    createSection(t('collections.collections'), storedCollections),
    createSection(t('collections.views'), views),
  ];
  return <SectionedList sections={sections} separatorInset={SEPARATOR_INSET.icon} {...pullProps} />;
}
