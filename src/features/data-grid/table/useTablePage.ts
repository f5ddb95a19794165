import type { Cell } from '../../../../modules/database-driver/src';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { FIRST_PAGE_CURSOR, type PageCursor } from '../../../engines/sql/page/tableStatements';
import { getCountQuery, getPageQuery, getPagesKey } from '../rowQueries';
import { useDatabaseScope } from '../useDatabaseScope';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import type { TableView } from './useTableView';

export type TablePage = PagedQuery<Cell[], PageCursor>;

export function useTablePage(table: Table, view: TableView): TablePage {
  const scope = useDatabaseScope();
  const { filter, sort, pageSize } = view;
  const rowCount = filter.conditions.length === 0 ? table.estimatedRowCount : null;
  return usePagedQuery<Cell[], PageCursor>(
    {
      pagesKey: getPagesKey(scope, table),
      getPageQuery: (cursor = FIRST_PAGE_CURSOR) => getPageQuery(scope, table, { filter, sort, pageSize, cursor }),
      countQuery: getCountQuery(scope, [{ table, filter }]),
      estimate: rowCount === null ? null : { rowCount, isExact: table.isRowCountExact },
    },
    view,
  );
}
