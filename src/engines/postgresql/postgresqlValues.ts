import type { Column } from '../sql/catalog/Catalog';
import { quoteStandardIdentifier } from '../sql/quoteText';
import type { ValueDialect } from '../sql/values/ValueDialect';

function formatAsText(column: Column): string {
  return quoteStandardIdentifier(column.name) + (column.category === 'text' ? '' : '::text');
}

function formatComparable(column: Column): string {
  return column.isComparable ? quoteStandardIdentifier(column.name) : formatAsText(column);
}

export const postgresqlValues: ValueDialect = {
  booleanTexts: { true: 't', false: 'f' },
  enforcesColumnTypes: true,
  containsOperator: 'ILIKE',
  canSeekByRowValue: true,
  parseText: (_column, text) => text,
  formatValue: (_column, cell, bind) => bind(cell),
  formatOperand: (_column, cell, bind) => bind(cell),
  formatSelected: (column) => quoteStandardIdentifier(column.name),
  formatComparable,
  formatAsText,
  // A composite value IS NULL when all its fields are, so it is tested as text.
  formatNullTest: (column, operator) => `${formatComparable(column)} ${operator}`,
  canSeek: (column) => column.isComparable && column.category !== 'float',
};
