import { useState } from 'react';
import { useStore } from 'zustand';
import { EMPTY_FILTER, type Filter, type SortSpec } from '../../../engines/sql/page/Filter';
import type { PageCursor, RowSelection } from '../../../engines/sql/page/tableStatements';
import type { Settings } from '../../../storage/createSettingsStore';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { RowLayout } from '../filter/FilterBar';

interface TableViewState<Cursor> extends RowSelection {
  pageSize: Settings['pageSize'];
  /** The cursors of the pages after the first, up to the current one. */
  cursors: Cursor[];
}

export interface TableView<Cursor = PageCursor> extends TableViewState<Cursor> {
  layout: RowLayout;
  setFilter(filter: Filter): void;
  setSort(sort: SortSpec | null): void;
  setCursors(cursors: Cursor[]): void;
  setLayout(layout: RowLayout): void;
}

/**
 * How the selected table is shown. Filter, sort and page belong to one visit, so going back along a foreign key restores
 * them.
 */
export function useTableView<Cursor = PageCursor>(initialLayout: RowLayout = 'grid'): TableView<Cursor> {
  const { objectFilter, objectVisitId } = useWorkspace();
  const [statesByVisit, setStatesByVisit] = useState<Record<number, TableViewState<Cursor>>>({});
  const [layout, setLayout] = useState(initialLayout);
  const pageSize = useStore(useStores().settings, (settings) => settings.pageSize);
  const storedState = statesByVisit[objectVisitId] ?? {
    filter: objectFilter ?? EMPTY_FILTER,
    sort: null,
    pageSize,
    cursors: [],
  };
  const state = storedState.pageSize === pageSize ? storedState : { ...storedState, pageSize, cursors: [] };

  function setState(nextState: TableViewState<Cursor>): void {
    setStatesByVisit({ ...statesByVisit, [objectVisitId]: nextState });
  }

  return {
    ...state,
    layout,
    setFilter: (filter) => setState({ ...state, filter, cursors: [] }),
    setSort: (sort) => setState({ ...state, sort, cursors: [] }),
    setCursors: (cursors) => setState({ ...state, cursors }),
    setLayout,
  };
}
