import { useState } from 'react';
import { formatExactJson } from '../../../engines/mongodb/json/formatExactJson';
import { formatScalar } from '../../../engines/mongodb/json/formatScalar';
import type { DocumentCursor } from '../../../engines/mongodb/page/buildReadCommand';
import { EMPTY_FILTER, type Filter, type FilterCondition } from '../../../engines/sql/page/Filter';
import { narrowFilter } from '../../data-grid/filter/narrowFilter';
import type { TableView } from '../../data-grid/table/useTableView';
import type { Field } from '../documents/listFieldLines';

export interface CollectionView extends TableView<DocumentCursor> {
  jsonFilter: string;
  isFiltered: boolean;
  setFilters(filter: Filter, jsonFilter: string): void;
  clearFilters(): void;
  filterByField(field: Field): void;
}

/** Adds the JSON filter to the state that a table also has. */
export function useCollectionView(tableView: TableView<DocumentCursor>): CollectionView {
  const [jsonFilter, setJsonFilter] = useState('');
  const { filter, setFilter } = tableView;

  function setFilters(nextFilter: Filter, nextJsonFilter: string): void {
    setFilter(nextFilter);
    setJsonFilter(nextJsonFilter);
  }

  function filterByField({ path, value }: Field): void {
    const condition: FilterCondition = {
      // Without its array indexes, the path matches the value at any position.
      columnName: path.filter((key) => typeof key === 'string').join('.'),
      operator: '=',
      value: formatScalar(value),
      cell: formatExactJson(value),
    };
    setFilter(narrowFilter(filter, condition));
  }

  return {
    ...tableView,
    jsonFilter,
    isFiltered: filter.conditions.length > 0 || jsonFilter !== '',
    setFilters,
    clearFilters: () => setFilters(EMPTY_FILTER, ''),
    filterByField,
  };
}
