import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../../ui/PickerSheet';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { getCollectionsQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';
import { getCollectionIcon } from './getCollectionIcon';
import { useCollectionSelection } from './useCollectionSelection';

export function CollectionPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('mongodb');
  const { objectName } = useWorkspace();
  const { selectCollection } = useCollectionSelection();
  const { data: collections = [] } = useQuery(getCollectionsQuery(useMongodbScope()));
  return (
    <PickerSheet
      title={t('collections.switchTitle')}
      options={collections.map((option) => ({ value: option.name, label: option.name, ...getCollectionIcon(option) }))}
      value={objectName}
      onSelect={selectCollection}
      onClose={onClose}
    />
  );
}
