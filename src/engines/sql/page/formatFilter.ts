import { isNumberCell, type NonNullCell } from '../../../encoding/cells';
import type { BindValue } from '../buildStatement';
import type { Column, Table } from '../catalog/Catalog';
import { getColumn } from '../catalog/catalogLookup';
import type { SqlDialect } from '../SqlDialect';
import { parseColumnText } from '../values/parseColumnText';
import { isNullOperator, parseValueList, type Filter, type FilterCondition } from './Filter';

/** In a SQLite column without a type, the number 1 and the text `1` look the same and do not equal each other. */
function listEqualCells(dialect: SqlDialect, column: Column, text: string): NonNullCell[] {
  const cell = parseColumnText(dialect.values, column, text);
  return isNumberCell(cell) && column.category === 'other' ? [cell, text] : [cell];
}

function formatCondition(dialect: SqlDialect, column: Column, condition: FilterCondition, bind: BindValue): string {
  const { operator, value, cell } = condition;
  const { values } = dialect;
  if (isNullOperator(operator)) return values.formatNullTest(column, operator);
  if (operator === 'LIKE') return `${values.formatAsText(column)} LIKE ${bind(value)}`;
  if (operator === 'CONTAINS') {
    const pattern = `%${value.replace(/[!%_]/g, '!$&')}%`;
    return `${values.formatAsText(column)} ${values.containsOperator} ${bind(pattern)} ESCAPE '!'`;
  }

  const comparable = values.formatComparable(column);
  if (operator !== '=' && operator !== '!=' && operator !== 'IN') {
    return `${comparable} ${operator} ${values.formatOperand(column, cell ?? parseColumnText(values, column, value), bind)}`;
  }

  const texts = operator === 'IN' ? parseValueList(value) : [value];
  const cells = cell === undefined ? texts.flatMap((text) => listEqualCells(dialect, column, text)) : [cell];
  const operands = cells.map((operand) => values.formatOperand(column, operand, bind)).join(', ');
  if (cells.length === 0) return '1 = 0';
  if (cells.length === 1 && operator !== 'IN') return `${comparable} ${operator} ${operands}`;
  return `${comparable} ${operator === '!=' ? 'NOT IN' : 'IN'} (${operands})`;
}

/** Returns the condition of a WHERE clause, or the empty string for a filter without conditions. */
export function formatFilter(dialect: SqlDialect, table: Table, filter: Filter, bind: BindValue): string {
  return filter.conditions
    .map((condition) => formatCondition(dialect, getColumn(table, condition.columnName), condition, bind))
    .join(` ${filter.combinator} `);
}
