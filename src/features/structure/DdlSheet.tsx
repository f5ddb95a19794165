import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../engines/sql/catalog/Catalog';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonList } from '../../ui/Skeleton';
import { useDdl } from './definitionQuery';
import { DefinitionSheet } from './DefinitionSheet';

export function DdlSheet({ table, onClose }: { table: Table; onClose: () => void }): ReactNode {
  const { t } = useTranslation('structure');
  const { data: sql, error, refetch } = useDdl(table);
  return (
    <DefinitionSheet title={table.name} sql={sql} shouldWrap={table.kind !== 'table'} onClose={onClose}>
      {error ? <ErrorState title={t('ddlFailed')} error={error} onRetry={refetch} /> : <SkeletonList rowCount={5} />}
    </DefinitionSheet>
  );
}
