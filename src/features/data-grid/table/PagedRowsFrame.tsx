import type { ReactNode } from 'react';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { FilterBar } from '../filter/FilterBar';
import { Pager } from '../Pager';
import { RefreshFailure } from '../RefreshFailure';
import { EditRestrictionNote } from './EditRestrictionNote';
import type { PagedQuery } from './usePagedQuery';
import type { TableView } from './useTableView';

interface PagedRowsFrameProps<Cursor> {
  view: TableView<Cursor>;
  pagedQuery: PagedQuery<unknown, Cursor>;
  /** They follow the chips of the filter's conditions. */
  chips: ReactNode;
  /** Says why editing is off. */
  editRestriction: string | null;
  children: ReactNode;
  onEditFilter: () => void;
  onRetry: () => void;
}

/** The bars around a page of rows or documents. In a short window the pager shares the line of the filter bar. */
export function PagedRowsFrame<Cursor>({
  view,
  pagedQuery: { page, error, pagerProps },
  chips,
  editRestriction,
  children,
  onEditFilter,
  onRetry,
}: PagedRowsFrameProps<Cursor>): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <FilterBar
        filter={view.filter}
        layout={view.layout}
        pager={isShortWindow && <Pager isInline {...pagerProps} />}
        onEditFilter={onEditFilter}
        onFilterChange={view.setFilter}
        onLayoutChange={view.setLayout}
      >
        {chips}
      </FilterBar>
      {editRestriction !== null && <EditRestrictionNote text={editRestriction} />}
      {page && error && <RefreshFailure error={error} onRetry={onRetry} />}
      {children}
      {!isShortWindow && <Pager {...pagerProps} />}
    </>
  );
}
