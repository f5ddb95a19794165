import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { Card } from '../../../ui/Card';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Sheet } from '../../../ui/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useColumnPreference } from './useColumnPreference';

interface ColumnsSheetProps {
  table: Table;
  onClose: () => void;
}

export function ColumnsSheet({ table, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const { hiddenColumnNames, setHiddenColumnNames } = useColumnPreference(table);
  const visibleColumns = new Set(table.columns.filter(({ name }) => !hiddenColumnNames.includes(name)));

  function setColumnVisible(columnName: string, isVisible: boolean): void {
    setHiddenColumnNames(
      isVisible ? hiddenColumnNames.filter((name) => name !== columnName) : [...hiddenColumnNames, columnName],
    );
  }

  return (
    <Sheet
      title={t('table.columns')}
      closeButton="done"
      leading={
        <HeaderButton
          label={t('table.showAllColumns')}
          isDisabled={hiddenColumnNames.length === 0}
          onPress={() => setHiddenColumnNames([])}
        />
      }
      onClose={onClose}
    >
      <Card>
        {table.columns.map((column) => (
          <SwitchRow
            key={column.name}
            label={column.name}
            value={visibleColumns.has(column)}
            isDisabled={visibleColumns.size === 1 && visibleColumns.has(column)}
            onValueChange={(isVisible) => setColumnVisible(column.name, isVisible)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
