import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { ColumnPreference } from '../../../storage/createColumnPreferenceStore';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import type { ColumnResizeListener, ColumnWidths } from '../grid/useColumnLayouts';
import { useDatabaseScope } from '../useDatabaseScope';

interface ColumnPreferenceControls {
  hiddenColumnNames: string[];
  columnWidths: ColumnWidths;
  setHiddenColumnNames: (columnNames: string[]) => void;
  setColumnWidth: ColumnResizeListener;
}

/** A preference outlives the table's definition: it can name a dropped column, or every column that is left. */
function listHiddenColumnNames(table: Table, storedNames: string[] = []): string[] {
  const columnNames = table.columns.map(({ name }) => name).filter((name) => storedNames.includes(name));
  return columnNames.length < table.columns.length ? columnNames : [];
}

function getColumnWidths(table: Table, resizedColumns: ColumnPreference['resizedColumns']): ColumnWidths {
  return Object.fromEntries(
    resizedColumns.map(({ name, width }) => [table.columns.findIndex((column) => column.name === name), width]),
  );
}

/** The hidden and resized columns of `table`, which are stored on the device. */
export function useColumnPreference(table: Table): ColumnPreferenceControls {
  const { columnPreferences } = useStores();
  const { session, databaseName } = useDatabaseScope();
  const { showError } = useToast();
  const profileId = session.profile.id;
  const id = JSON.stringify([profileId, databaseName, table.schemaName, table.name]);
  const preference = useStore(columnPreferences, () => columnPreferences.find(id));
  const storedNames = preference?.hiddenColumnNames;
  const resizedColumns = preference?.resizedColumns ?? [];
  const hiddenColumnNames = useMemo(() => listHiddenColumnNames(table, storedNames), [storedNames, table]);

  function savePreference(changes: Partial<ColumnPreference>): void {
    try {
      columnPreferences.save({ id, profileId, hiddenColumnNames, resizedColumns, ...changes });
    } catch (error) {
      showError(error);
    }
  }

  return {
    hiddenColumnNames,
    columnWidths: getColumnWidths(table, resizedColumns),
    setHiddenColumnNames: (columnNames) => savePreference({ hiddenColumnNames: columnNames }),
    setColumnWidth(columnIndex, width) {
      const name = table.columns[columnIndex]?.name ?? '';
      savePreference({ resizedColumns: [...resizedColumns.filter((column) => column.name !== name), { name, width }] });
    },
  };
}
