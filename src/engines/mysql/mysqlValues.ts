import type { Column } from '../sql/catalog/Catalog';
import { isNumericCategory } from '../sql/catalog/catalogLookup';
import { isNumberText } from '../sql/values/decimals';
import type { ValueDialect } from '../sql/values/ValueDialect';
import { formatExactFloat } from './formatExactFloat';
import { quoteMysqlIdentifier } from './mysqlQuoting';

/** ENUM and SET sort by position but compare as text, and a TIMESTAMP's text is ambiguous when daylight saving ends. */
const UNSEEKABLE_TYPE_NAMES = ['enum', 'set', 'timestamp', 'float', 'double', 'bit'];

function formatAsText(column: Column): string {
  const name = quoteMysqlIdentifier(column.name);
  if (column.category === 'text') return name;
  return column.shortTypeName === 'bit' ? `CAST(${name} + 0 AS CHAR)` : `CAST(${name} AS CHAR)`;
}

/** The server compares a number with a string as two doubles, and stores a string in BIT as its bytes. */
const formatValue: ValueDialect['formatValue'] = (column, cell, bind) => {
  const isNumericColumn = isNumericCategory(column.category) || column.category === 'boolean';
  return isNumericColumn && typeof cell === 'string' && isNumberText(cell) ? cell : bind(cell);
};

export const mysqlValues: ValueDialect = {
  booleanTexts: { true: '1', false: '0' },
  enforcesColumnTypes: true,
  containsOperator: 'LIKE',
  canSeekByRowValue: false,
  parseText: (_column, text) => text,
  formatValue,
  formatOperand(column, cell, bind) {
    // A FLOAT is widened to DOUBLE for a comparison, so a stored 0.1 does not equal 0.1.
    const storedFloat = column.floatBitCount === 32 && typeof cell === 'string' ? Math.fround(Number(cell)) : NaN;
    return Number.isFinite(storedFloat) ? storedFloat.toExponential() : formatValue(column, cell, bind);
  },
  formatSelected(column) {
    const name = quoteMysqlIdentifier(column.name);
    return column.floatBitCount === 32 && column.scale === undefined ? formatExactFloat(name) : name;
  },
  formatComparable: (column) => (column.isComparable ? quoteMysqlIdentifier(column.name) : formatAsText(column)),
  formatAsText,
  formatNullTest(column, operator) {
    const name = quoteMysqlIdentifier(column.name);
    // On a NOT NULL column, IS NULL matches the zero date.
    return operator === 'IS NULL' && !column.isNullable ? `${name} <=> NULL` : `${name} ${operator}`;
  },
  canSeek: (column) => !UNSEEKABLE_TYPE_NAMES.includes(column.shortTypeName),
};
