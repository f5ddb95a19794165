import type { Column } from '../sql/catalog/Catalog';
import { quoteStandardIdentifier } from '../sql/quoteText';
import type { ValueDialect } from '../sql/values/ValueDialect';

function formatAsText(column: Column): string {
  return quoteStandardIdentifier(column.name) + (column.category === 'text' ? '' : '::text');
}

export const postgresqlValues: ValueDialect = {
  booleanTexts: { true: 't', false: 'f' },
  enforcesColumnTypes: true,
  parseText: (_column, text) => text,
  formatValue: (_column, cell, bind) => bind(cell),
  formatComparable: (column) => (column.isComparable ? quoteStandardIdentifier(column.name) : formatAsText(column)),
  formatAsText,
  canSeek: (column) => column.isComparable && column.category !== 'float',
};
