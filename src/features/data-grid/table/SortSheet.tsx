import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SortSpec } from '../../../engines/sql/page/Filter';
import { PickerSheet } from '../../../ui/PickerSheet';
import { getNextSort } from './getNextSort';

interface SortSheetProps {
  columns: readonly { name: string }[];
  sort: SortSpec | null;
  onSortChange: (sort: SortSpec | null) => void;
  onClose: () => void;
}

export function SortSheet({ columns, sort, onSortChange, onClose }: SortSheetProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  return (
    <PickerSheet
      title={t('table.sortBy')}
      options={columns.map(({ name }) => ({
        value: name,
        label: name,
        subtitle: sort?.columnName === name ? t(`grid.sorted.${sort.direction}`) : undefined,
      }))}
      value={sort?.columnName}
      isMono
      onSelect={(columnName) => onSortChange(getNextSort(sort, columnName))}
      onClose={onClose}
    />
  );
}
