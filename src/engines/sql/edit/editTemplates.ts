import type { BindValue, SqlTemplate } from '../buildStatement';
import type { Table } from '../catalog/Catalog';
import { getColumn } from '../catalog/catalogLookup';
import { quoteTableName } from '../quoteTableName';
import type { SqlDialect } from '../SqlDialect';
import type { ColumnValue, RowEdit } from './RowEdit';

/** An edit with the current definition of its table. */
export interface TableEdit {
  table: Table;
  edit: RowEdit;
}

function formatKeyCondition(dialect: SqlDialect, { table, edit }: TableEdit, bind: BindValue): string {
  const { values } = dialect;
  const conditions = edit.key.map(({ columnName, value }) => {
    const column = getColumn(table, columnName);
    if (value === null) return values.formatNullTest(column, 'IS NULL');
    return `${values.formatComparable(column)} = ${values.formatOperand(column, value, bind)}`;
  });
  return conditions.join(' AND ');
}

function formatColumnList(dialect: SqlDialect, columnValues: ColumnValue[]): string {
  return columnValues.map(({ columnName }) => dialect.quoteIdentifier(columnName)).join(', ');
}

export function createWriteTemplate(dialect: SqlDialect, tableEdit: TableEdit): SqlTemplate {
  const { table, edit } = tableEdit;
  const tableName = quoteTableName(dialect, table);
  return (bind) => {
    const operands = edit.newValues.map(({ columnName, value }) =>
      dialect.values.formatValue(getColumn(table, columnName), value, bind),
    );
    switch (edit.operation) {
      case 'insert':
        return operands.length === 0
          ? `INSERT INTO ${tableName} ${dialect.edit.defaultValuesClause}`
          : `INSERT INTO ${tableName} (${formatColumnList(dialect, edit.newValues)})\nVALUES (${operands.join(', ')})`;
      case 'update': {
        const assignments = edit.newValues.map(
          ({ columnName }, index) => `${dialect.quoteIdentifier(columnName)} = ${operands[index]}`,
        );
        return `UPDATE ${tableName}\nSET ${assignments.join(', ')}\nWHERE ${formatKeyCondition(dialect, tableEdit, bind)}`;
      }
      case 'delete':
        return `DELETE FROM ${tableName}\nWHERE ${formatKeyCondition(dialect, tableEdit, bind)}`;
    }
  };
}

/** Locks the row of an update or delete, and reads the columns of its `oldValues`. */
export function createLockTemplate(dialect: SqlDialect, tableEdit: TableEdit): SqlTemplate {
  const columnList = tableEdit.edit.oldValues
    .map(({ columnName }) => dialect.values.formatSelected(getColumn(tableEdit.table, columnName)))
    .join(', ');
  const tableName = quoteTableName(dialect, tableEdit.table);
  return (bind) =>
    `SELECT ${columnList} FROM ${tableName} WHERE ${formatKeyCondition(dialect, tableEdit, bind)} ${dialect.edit.rowLockClause}`;
}

/** Returns the writes as a script with literals, for the review sheet and the history. */
export function formatEditScript(dialect: SqlDialect, tableEdits: TableEdit[]): string {
  return tableEdits.map((tableEdit) => `${createWriteTemplate(dialect, tableEdit)(dialect.formatLiteral)};`).join('\n');
}
