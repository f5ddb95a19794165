import type { ColumnValue, RowEdit } from '../../../engines/sql/edit/RowEdit';

/** Identifies the edit of one operation on one stored row. */
export function getEditKey({ operation, table, key }: Pick<RowEdit, 'operation' | 'table' | 'key'>): string {
  return JSON.stringify([operation, table.schemaName, table.name, key.map(({ value }) => value)]);
}

/** Omits the update of a row that is also deleted. It stays stored, so undoing the delete brings it back. */
export function listEffectiveEdits<Edit extends RowEdit>(edits: Edit[]): Edit[] {
  const editKeys = new Set(edits.map(getEditKey));
  return edits.filter(
    (edit) => edit.operation !== 'update' || !editKeys.has(getEditKey({ ...edit, operation: 'delete' })),
  );
}

/** Counts each edited cell, each new row and each deleted row. */
export function countChanges(edits: RowEdit[]): number {
  return listEffectiveEdits(edits).reduce(
    (changeCount, edit) => changeCount + (edit.operation === 'update' ? edit.newValues.length : 1),
    0,
  );
}

export function omitColumn(values: ColumnValue[], columnName: string): ColumnValue[] {
  return values.filter((columnValue) => columnValue.columnName !== columnName);
}
