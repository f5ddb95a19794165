import type { Cell } from '../../../../modules/database-driver/src';
import { areCellsEqual } from '../../../encoding/cells';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { findColumnValue, type ColumnValue, type RowEdit } from '../../../engines/sql/edit/RowEdit';
import type { PendingEdit, PendingEditStore } from '../../../storage/createPendingEditStore';
import { getEditKey, omitColumn } from './editList';
import { getColumnValues } from './getColumnValues';

type EditScope = Pick<PendingEdit, 'profileId' | 'databaseName'>;

/** The pending edits of one database, in the order in which they were made. Every change is persisted at once. */
export class EditQueue {
  private readonly store: PendingEditStore;
  private readonly scope: EditScope;
  private readonly createUuid: () => string;

  constructor(store: PendingEditStore, scope: EditScope, createUuid: () => string) {
    this.store = store;
    this.scope = scope;
    this.createUuid = createUuid;
  }

  listEdits(): PendingEdit[] {
    const { profileId, databaseName } = this.scope;
    return this.store.getState().filter((edit) => edit.profileId === profileId && edit.databaseName === databaseName);
  }

  /** Setting a cell to its stored value removes its edit. */
  setCell(table: Table, storedCells: Cell[], columnName: string, value: Cell): void {
    const edit = this.findOrCreateEdit('update', table, storedCells);
    const storedValues = getColumnValues(table, storedCells, [columnName]);
    if (storedValues.every((stored) => areCellsEqual(stored.value, value))) {
      this.undoCell(edit.id, columnName);
      return;
    }
    this.store.save({
      ...edit,
      // The first old value is kept, so that a change which a refresh brought in is still a conflict.
      oldValues: findColumnValue(edit.oldValues, columnName) ? edit.oldValues : [...edit.oldValues, ...storedValues],
      newValues: [...omitColumn(edit.newValues, columnName), { columnName, value }],
    });
  }

  undoCell(editId: string, columnName: string): void {
    const edit = this.store.find(editId);
    if (!edit) return;
    const newValues = omitColumn(edit.newValues, columnName);
    if (newValues.length === 0) this.store.remove(editId);
    else this.store.save({ ...edit, newValues, oldValues: omitColumn(edit.oldValues, columnName) });
  }

  /** Adds the new row `editId`, or replaces its values. The caller creates the id, so a repeated call adds no row. */
  saveNewRow(table: Table, editId: string, newValues: ColumnValue[]): void {
    const edit = this.store.find(editId) ?? this.createEdit('insert', table, []);
    this.store.save({ ...edit, id: editId, newValues });
  }

  deleteRow(table: Table, storedCells: Cell[]): void {
    // A generated column can differ on each read, and changes only with the others.
    const columnNames = table.columns.filter((column) => !column.isGenerated).map((column) => column.name);
    const oldValues = getColumnValues(table, storedCells, columnNames);
    this.store.save({ ...this.findOrCreateEdit('delete', table, storedCells), oldValues });
  }

  /** Resolves a conflict in favor of the edit: `currentValues` become the values that it expects to replace. */
  rebaseEdit(editId: string, currentValues: ColumnValue[]): void {
    const edit = this.store.find(editId);
    if (!edit) return;
    const oldValues = edit.oldValues.map((oldValue) => findColumnValue(currentValues, oldValue.columnName) ?? oldValue);
    this.store.save({ ...edit, oldValues });
  }

  setOutcomeUnknown(edits: RowEdit[], isOutcomeUnknown: boolean): void {
    const storedEdits = edits.flatMap(({ id }) => this.store.find(id) ?? []);
    this.store.saveAll(storedEdits.map((edit) => ({ ...edit, isOutcomeUnknown })));
  }

  removeEdits(edits: RowEdit[]): void {
    const editIds = new Set(edits.map((edit) => edit.id));
    this.store.removeWhere((edit) => editIds.has(edit.id));
  }

  /** Also removes the updates of the rows that `edits` deleted. */
  removeWrittenEdits(edits: RowEdit[]): void {
    const editKeys = new Set(edits.map(getEditKey));
    const obsoleteEdits = this.listEdits().filter((edit) => editKeys.has(getEditKey({ ...edit, operation: 'delete' })));
    this.removeEdits([...edits, ...obsoleteEdits]);
  }

  restoreEdits(edits: PendingEdit[]): void {
    this.store.saveAll(edits);
  }

  private createEdit(operation: RowEdit['operation'], { schemaName, name }: Table, key: ColumnValue[]): PendingEdit {
    const edit = { id: this.createUuid(), operation, table: { schemaName, name }, key, oldValues: [], newValues: [] };
    return { ...edit, ...this.scope, isOutcomeUnknown: false };
  }

  private findOrCreateEdit(operation: 'update' | 'delete', table: Table, storedCells: Cell[]): PendingEdit {
    const newEdit = this.createEdit(operation, table, getColumnValues(table, storedCells, table.primaryKey));
    const editKey = getEditKey(newEdit);
    return this.listEdits().find((edit) => getEditKey(edit) === editKey) ?? newEdit;
  }
}
