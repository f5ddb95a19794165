import type { Cell, Statement } from '../../../../modules/database-driver/src';
import { buildStatement, type BindValue } from '../buildStatement';
import type { Table } from '../catalog/Catalog';
import { quoteTableName } from '../quoteTableName';
import type { SqlDialect } from '../SqlDialect';
import type { Filter, SortSpec } from './Filter';
import { formatFilter } from './formatFilter';
import { getRowOrder, type RowOrder } from './getRowOrder';

export interface RowSelection {
  filter: Filter;
  sort: SortSpec | null;
}

export interface PageCursor {
  /** The number of rows before the page. */
  offset: number;
  /** The key of the row before the page, or null when the page is found by `offset`. */
  previousKey: Cell[] | null;
}

export interface PageRequest extends RowSelection {
  pageSize: number;
  cursor: PageCursor;
}

export const FIRST_PAGE_CURSOR: PageCursor = { offset: 0, previousKey: null };

function formatSeekCondition(dialect: SqlDialect, order: RowOrder, previousKey: Cell[], bind: BindValue): string {
  const operator = order.isDescending ? '<' : '>';
  const terms = (order.seekColumns ?? []).map((column, index) => ({
    name: dialect.quoteIdentifier(column.name),
    operand: dialect.values.formatOperand(column, previousKey[index] ?? null, bind),
  }));
  if (dialect.values.canSeekByRowValue) {
    return `(${terms.map(({ name }) => name).join(', ')}) ${operator} (${terms.map(({ operand }) => operand).join(', ')})`;
  }
  const equalities = terms.map(({ name, operand }) => `${name} = ${operand}`);
  return terms
    .map(({ name, operand }, index) => [...equalities.slice(0, index), `${name} ${operator} ${operand}`].join(' AND '))
    .join(' OR ');
}

function formatWhereClause(conditions: string[]): string {
  const terms = conditions.filter((condition) => condition !== '').map((condition) => `(${condition})`);
  return terms.length === 0 ? '' : ` WHERE ${terms.join(' AND ')}`;
}

function formatSelect(
  dialect: SqlDialect,
  table: Table,
  filter: Filter,
  order: RowOrder,
  previousKey: Cell[] | null,
  bind: BindValue,
): string {
  // A broken view has no known columns. Selecting from it gives the engine's own explanation.
  const columnList = table.columns.map(dialect.values.formatSelected).join(', ') || '*';
  const whereClause = formatWhereClause([
    formatFilter(dialect, table, filter, bind),
    previousKey ? formatSeekCondition(dialect, order, previousKey, bind) : '',
  ]);
  const orderList = order.expressions.map((expression) => expression + (order.isDescending ? ' DESC' : '')).join(', ');
  const sortHint = orderList && dialect.pageHints?.sort;
  const selectParts = ['SELECT', sortHint, columnList, 'FROM', quoteTableName(dialect, table), order.tableHint];
  return `${selectParts.filter(Boolean).join(' ')}${whereClause}${orderList && ` ORDER BY ${orderList}`}`;
}

/** Selects every matching row, with the columns of the pages. A bulk read takes no parameters, so values are literals. */
export function buildTableSelect(dialect: SqlDialect, table: Table, { filter, sort }: RowSelection): Statement {
  const order = getRowOrder(dialect.values, table, sort);
  return { sql: formatSelect(dialect, table, filter, order, null, dialect.formatLiteral) };
}

/** Selects one row more than `pageSize`, which tells whether a next page exists. */
export function buildPageSelect(dialect: SqlDialect, table: Table, request: PageRequest, order: RowOrder): Statement {
  const { offset, previousKey } = request.cursor;
  const limitClause = `LIMIT ${request.pageSize + 1} OFFSET ${previousKey ? 0 : offset}`;
  return buildStatement(
    dialect,
    (bind) => `${formatSelect(dialect, table, request.filter, order, previousKey, bind)} ${limitClause}`,
  );
}

export function buildCountSelect(dialect: SqlDialect, table: Table, filter: Filter): Statement {
  return buildStatement(dialect, (bind) => {
    const whereClause = formatWhereClause([formatFilter(dialect, table, filter, bind)]);
    return `SELECT count(*) FROM ${quoteTableName(dialect, table)}${whereClause}`;
  });
}
