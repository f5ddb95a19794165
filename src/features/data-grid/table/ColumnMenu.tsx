import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useColumnPreference } from './useColumnPreference';
import type { TableView } from './useTableView';

interface ColumnMenuProps {
  table: Table;
  columnName: string;
  view: TableView;
  onClose: () => void;
}

export function ColumnMenu({ table, columnName, view, onClose }: ColumnMenuProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { sort, setSort } = view;
  const { hiddenColumnNames, setHiddenColumnNames } = useColumnPreference(table);
  const canHide = table.columns.length - hiddenColumnNames.length > 1;
  return (
    <MenuSheet
      title={columnName}
      items={[
        { label: t('table.sortAscending'), icon: ArrowUp, onPress: () => setSort({ columnName, direction: 'asc' }) },
        {
          label: t('table.sortDescending'),
          icon: ArrowDown,
          onPress: () => setSort({ columnName, direction: 'desc' }),
        },
        sort && { label: t('table.clearSort'), icon: X, onPress: () => setSort(null) },
        canHide && {
          label: t('table.hideColumn'),
          icon: EyeOff,
          onPress: () => setHiddenColumnNames([...hiddenColumnNames, columnName]),
        },
      ]}
      onClose={onClose}
    />
  );
}
