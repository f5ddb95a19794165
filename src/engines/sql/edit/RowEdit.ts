import * as v from 'valibot';

const cellSchema = v.union([
  v.null(),
  v.string(),
  v.object({ bytes: v.string() }),
  v.object({ integer: v.string() }),
  v.object({ real: v.string() }),
]);

const columnValueSchema = v.object({ columnName: v.string(), value: cellSchema });

export const rowEditSchema = v.object({
  id: v.string(),
  operation: v.picklist(['insert', 'update', 'delete']),
  table: v.object({ schemaName: v.string(), name: v.string() }),
  /** The primary key as it was read, also when `newValues` changes it. Empty for an insert. */
  key: v.array(columnValueSchema),
  /** The values as they were read: those of the edited columns, or the whole row of a delete. */
  oldValues: v.array(columnValueSchema),
  /** An insert omits the columns that take their default. */
  newValues: v.array(columnValueSchema),
});

export type ColumnValue = v.InferOutput<typeof columnValueSchema>;

/** All changes to one row, which are written by one statement. */
export type RowEdit = v.InferOutput<typeof rowEditSchema>;

export function findColumnValue(values: ColumnValue[], columnName: string): ColumnValue | undefined {
  return values.find((columnValue) => columnValue.columnName === columnName);
}
