import type { ReactNode } from 'react';
import type { Table } from '../../engines/sql/catalog/Catalog';
import { PickerSheet } from '../../ui/PickerSheet';
import { getTableIcon } from '../data-grid/ObjectRow';
import { useWorkspace } from '../workspace/WorkspaceContext';

interface TablePickerProps {
  title: string;
  tables: Table[];
  onClose: () => void;
}

/** Changes the selected object without leaving the current tab. */
export function TablePicker({ tables, ...sheetProps }: TablePickerProps): ReactNode {
  const { objectName, selectObject } = useWorkspace();
  return (
    <PickerSheet
      options={tables.map((table) => ({
        value: table,
        label: table.name,
        ...getTableIcon(table),
      }))}
      value={tables.find((table) => table.name === objectName)}
      onSelect={selectObject}
      {...sheetProps}
    />
  );
}
