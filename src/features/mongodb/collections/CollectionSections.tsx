import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Collection, isSystemCollection } from '../../../engines/mongodb/catalog/listCollections';
import { useFormatters } from '../../../i18n/useFormatters';
import { ListRow } from '../../../ui/ListRow';
import { type ListSection, SectionedList } from '../../../ui/SectionedList';
import { SEPARATOR_INSET } from '../../../ui/Separator';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getEstimatesQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';
import { getCollectionIcon } from './getCollectionIcon';

const SECTION_NAMES = ['collections', 'views', 'system'] as const;

function getSectionName(collection: Collection): (typeof SECTION_NAMES)[number] {
  if (isSystemCollection(collection)) return 'system';
  return collection.kind === 'view' ? 'views' : 'collections';
}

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
        value={estimate ? `~${formatCompactCount(estimate)}` : undefined}
        valueVariant="caption"
        numberOfLines={2}
        hasChevron
        isSelected={hasSidebar && collection.name === objectName}
        onPress={() => onSelect(collection.name)}
      />
    );
  }

  const sections = SECTION_NAMES.map((name): ListSection => {
    const members = collections.filter((collection) => getSectionName(collection) === name);
    return { label: t(`collections.${name}`), detail: formatCount(members.length), rows: members.map(renderRow) };
  });
  return <SectionedList sections={sections} separatorInset={SEPARATOR_INSET.icon} {...pullProps} />;
}
