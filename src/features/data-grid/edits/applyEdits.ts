import type { Cell } from '../../../../modules/database-driver/src';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { isSameTable } from '../../../engines/sql/catalog/catalogLookup';
import { findColumnValue, type RowEdit } from '../../../engines/sql/edit/RowEdit';
import type { GridRow } from '../grid/GridRow';
import { getEditKey } from './editList';
import { getColumnValues } from './getColumnValues';

export interface TableRow extends GridRow {
  /** The row as it was read. Null for a new row. */
  storedCells: Cell[] | null;
  /** The pending edit that the row shows. */
  edit: RowEdit | null;
}

function applyEdit(table: Table, storedCells: Cell[] | null, edit: RowEdit): TableRow {
  const newCells = table.columns.map((column) => findColumnValue(edit.newValues, column.name)?.value);
  if (!storedCells) return { cells: newCells, status: 'inserted', storedCells, edit };
  if (edit.operation === 'delete') return { cells: storedCells, status: 'deleted', storedCells, edit };
  return {
    cells: newCells.map((newCell, index) => (newCell === undefined ? storedCells[index] : newCell)),
    replacedCells: newCells.map((newCell, index) => (newCell === undefined ? undefined : storedCells[index])),
    storedCells,
    edit,
  };
}

/** Returns the rows of a page as they will be after a commit, with the table's new rows first. */
export function applyEdits(table: Table, storedRows: Cell[][], edits: RowEdit[]): TableRow[] {
  const tableEdits = edits.filter((edit) => isSameTable(edit.table, table));
  const editsByKey = new Map(tableEdits.map((edit) => [getEditKey(edit), edit]));
  const newRows = tableEdits.filter((edit) => edit.operation === 'insert').map((edit) => applyEdit(table, null, edit));

  function findEdit(storedCells: Cell[]): RowEdit | undefined {
    const key = getColumnValues(table, storedCells, table.primaryKey);
    return (
      editsByKey.get(getEditKey({ operation: 'delete', table, key })) ??
      editsByKey.get(getEditKey({ operation: 'update', table, key }))
    );
  }

  const pageRows = storedRows.map((storedCells) => {
    const edit = editsByKey.size > 0 ? findEdit(storedCells) : undefined;
    return edit ? applyEdit(table, storedCells, edit) : { cells: storedCells, storedCells, edit: null };
  });
  return [...newRows, ...pageRows];
}
