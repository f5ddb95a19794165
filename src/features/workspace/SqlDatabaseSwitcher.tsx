import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../ui/ErrorState';
import { PickerSheet } from '../../ui/PickerSheet';
import { SkeletonList } from '../../ui/Skeleton';
import { useCatalog } from '../data-grid/catalogQuery';
import { useWorkspace } from './WorkspaceContext';

export function SqlDatabaseSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workspace');
  const { switchDatabase } = useWorkspace();
  const { data: catalog, error, isPending, isLoadingError, refetch } = useCatalog();
  return (
    <PickerSheet
      title={t('database')}
      options={catalog?.databaseNames.map((name) => ({ value: name, label: name, icon: Database })) ?? []}
      value={catalog?.databaseName}
      onSelect={(name) => {
        if (name !== catalog?.databaseName) void switchDatabase(name);
      }}
      onClose={onClose}
    >
      {isPending && <SkeletonList rowCount={3} />}
      {isLoadingError && <ErrorState title={t('databaseListFailed')} error={error} onRetry={refetch} />}
    </PickerSheet>
  );
}
