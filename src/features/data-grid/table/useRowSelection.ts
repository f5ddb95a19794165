import { useState } from 'react';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { TableRow } from '../edits/applyEdits';
import { getColumnValues } from '../edits/getColumnValues';
import { type CellSelection, useCellSelection } from '../grid/useCellSelection';

function getRowId(table: Table, { storedCells, edit }: TableRow): string | undefined {
  return storedCells ? JSON.stringify(getColumnValues(table, storedCells, table.primaryKey)) : edit?.id;
}

/** A selection that follows its row when a refresh moves it, so that Edit and Delete never reach another row. */
export function useRowSelection(table: Table, rows: TableRow[]): CellSelection {
  const selection = useCellSelection(rows.length);
  const [previousRows, setPreviousRows] = useState(rows);
  if (rows === previousRows) return selection;

  setPreviousRows(rows);
  const { position } = selection;
  const selectedRow = position && previousRows[position.rowIndex];
  if (selectedRow && rows.length === previousRows.length && table.primaryKey.length > 0) {
    const selectedId = getRowId(table, selectedRow);
    const rowIndex = rows.findIndex((row) => getRowId(table, row) === selectedId);
    if (rowIndex === -1) selection.clearSelection();
    else selection.selectCell(rowIndex, position.columnIndex);
  }
  return selection;
}
