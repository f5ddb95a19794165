import type { UseQueryResult } from '@tanstack/react-query';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../ui/ErrorState';
import { PickerSheet } from '../../ui/PickerSheet';
import { SkeletonList } from '../../ui/Skeleton';
import { useWorkspace } from './WorkspaceContext';

interface DatabasePickerProps {
  names: readonly string[] | undefined;
  selectedName: string | null | undefined;
  /** The query that loads `names`. */
  query: UseQueryResult;
  describeDatabase?: (name: string) => { label: string; subtitle?: string };
  onClose: () => void;
}

export function DatabasePicker({
  names = [],
  selectedName,
  query,
  describeDatabase,
  onClose,
}: DatabasePickerProps): ReactNode {
  const { t } = useTranslation('workspace');
  const { switchDatabase } = useWorkspace();
  const { error, isPending, isLoadingError, refetch } = query;
  return (
    <PickerSheet
      title={t('database')}
      options={names.map((name) => ({ value: name, label: name, icon: Database, ...describeDatabase?.(name) }))}
      value={selectedName}
      onSelect={(name) => {
        if (name !== selectedName) void switchDatabase(name);
      }}
      onClose={onClose}
    >
      {isPending && <SkeletonList rowCount={3} />}
      {isLoadingError && <ErrorState title={t('databaseListFailed')} error={error} onRetry={refetch} />}
    </PickerSheet>
  );
}
