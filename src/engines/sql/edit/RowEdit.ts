import { z } from 'zod';

const cellSchema = z.union([
  z.null(),
  z.string(),
  z.object({ bytes: z.string() }),
  z.object({ integer: z.string() }),
  z.object({ real: z.string() }),
]);

const columnValueSchema = z.object({ columnName: z.string(), value: cellSchema });

export const rowEditSchema = z.object({
  id: z.string(),
  operation: z.enum(['insert', 'update', 'delete']),
  table: z.object({ schemaName: z.string(), name: z.string() }),
  /** The primary key as it was read, also when `newValues` changes it. Empty for an insert. */
  key: z.array(columnValueSchema),
  /** The values as they were read: those of the edited columns, or the whole row of a delete. */
  oldValues: z.array(columnValueSchema),
  /** An insert omits the columns that take their default. */
  newValues: z.array(columnValueSchema),
});

export type ColumnValue = z.infer<typeof columnValueSchema>;

/** All changes to one row, which are written by one statement. */
export type RowEdit = z.infer<typeof rowEditSchema>;

export function findColumnValue(values: ColumnValue[], columnName: string): ColumnValue | undefined {
  return values.find((columnValue) => columnValue.columnName === columnName);
}
