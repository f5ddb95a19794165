import type { NonNullCell } from '../../../encoding/cells';

export const FILTER_OPERATORS = [
  '=',
  '!=',
  '<',
  '<=',
  '>',
  '>=',
  'CONTAINS',
  'LIKE',
  'IN',
  'IS NULL',
  'IS NOT NULL',
] as const;

export type FilterOperator = (typeof FILTER_OPERATORS)[number];

export interface FilterCondition {
  columnName: string;
  operator: FilterOperator;
  /** The text as typed. For IN it is a list that `parseValueList` reads. The NULL operators ignore it. */
  value: string;
  /** The exact value, when the condition was created from a row and not typed. */
  cell?: NonNullCell;
}

export interface Filter {
  conditions: FilterCondition[];
  combinator: 'AND' | 'OR';
}

export interface SortSpec {
  columnName: string;
  direction: 'asc' | 'desc';
}

export const EMPTY_FILTER: Filter = { conditions: [], combinator: 'AND' };

export function isNullOperator(operator: FilterOperator): operator is 'IS NULL' | 'IS NOT NULL' {
  return operator === 'IS NULL' || operator === 'IS NOT NULL';
}

const LIST_ITEM_PATTERN = /\s*(?:"((?:[^"]|"")*)"|'((?:[^']|'')*)'|([^,]*))\s*(?:,|$)/g;

/** Splits at commas. An item in single or double quotes keeps its commas and spaces, and may be empty. */
export function parseValueList(text: string): string[] {
  return Array.from(text.matchAll(LIST_ITEM_PATTERN)).flatMap(
    ([, doubleQuoted, singleQuoted, unquoted]) =>
      doubleQuoted?.replaceAll('""', '"') ?? singleQuoted?.replaceAll("''", "'") ?? (unquoted?.trimEnd() || []),
  );
}
