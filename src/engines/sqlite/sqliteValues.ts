import type { Column } from '../sql/catalog/Catalog';
import { quoteStandardIdentifier, quoteText } from '../sql/quoteText';
import { isExactAsFloat, isIntegerInRange, parseDecimal } from '../sql/values/decimals';
import type { ValueDialect } from '../sql/values/ValueDialect';
import { SQLITE_INTEGER_RANGE } from './sqliteTypes';

/** Excludes `007` and `+1`, which are more often codes than numbers. */
const CANONICAL_NUMBER_PATTERN = /^-?(0|[1-9]\d*)(\.\d+)?(e[+-]?\d+)?$/i;

function quoteColumnName(column: Column): string {
  return quoteStandardIdentifier(column.name);
}

export const sqliteValues: ValueDialect = {
  booleanTexts: { true: '1', false: '0' },
  enforcesColumnTypes: false,
  containsOperator: 'LIKE',
  canSeekByRowValue: true,
  // A column without affinity, such as an expression in a view, never converts text to a number.
  parseText(column, text) {
    const decimal = column.category !== 'text' && CANONICAL_NUMBER_PATTERN.test(text) ? parseDecimal(text) : null;
    if (!decimal) return text;
    if (isIntegerInRange(text, SQLITE_INTEGER_RANGE)) return { integer: text };
    return isExactAsFloat(decimal, 64) ? { real: text } : text;
  },
  formatValue: (_column, cell, bind) => bind(cell),
  formatOperand: (_column, cell, bind) => bind(cell),
  // SQLite reads an unknown name in double quotes as a string, so a renamed column would show its name in every row.
  formatSelected: (column) => quoteText(column.name, '`'),
  formatComparable: quoteColumnName,
  formatAsText: quoteColumnName,
  formatNullTest: (column, operator) => `${quoteColumnName(column)} ${operator}`,
  canSeek: () => true,
};
