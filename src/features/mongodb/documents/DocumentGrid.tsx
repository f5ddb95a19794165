import { type ReactNode, useCallback, useMemo } from 'react';
import { escapeFieldName, isQueryablePath } from '../../../engines/mongodb/json/fieldNames';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import type { SortSpec } from '../../../engines/sql/page/Filter';
import type { PullToRefreshProps } from '../../../ui/useRefreshControl';
import { DataGrid } from '../../data-grid/grid/DataGrid';
import type { CellListener } from '../../data-grid/grid/GridRow';
import { getNextSort } from '../../data-grid/table/getNextSort';
import type { Field } from './listFieldLines';
import { tabulateDocuments } from './tabulateDocuments';

export interface SortProps {
  sort?: SortSpec | null;
  onSortChange?: (sort: SortSpec | null) => void;
}

/** `documents`, `onOpen` and `onOpenFieldMenu` must keep their identity between renders. */
interface DocumentGridProps extends SortProps, Partial<PullToRefreshProps> {
  documents: readonly JsonObject[];
  pageKey?: string;
  onOpen: (document: JsonObject) => void;
  onOpenFieldMenu: (document: JsonObject, field: Field) => void;
}

export function DocumentGrid(props: DocumentGridProps): ReactNode {
  const { documents, sort = null, onSortChange, onOpen, onOpenFieldMenu, ...gridProps } = props;
  const { columns, rows } = useMemo(() => tabulateDocuments(documents), [documents]);

  const openDocument = useCallback<CellListener>(
    (rowIndex) => {
      const document = documents[rowIndex];
      if (document) onOpen(document);
    },
    [documents, onOpen],
  );

  const openFieldMenu = useCallback<CellListener>(
    (rowIndex, columnIndex) => {
      const document = documents[rowIndex];
      const name = escapeFieldName(columns[columnIndex]?.name ?? '');
      const value = document?.get(name);
      if (document && value !== undefined) onOpenFieldMenu(document, { path: [name], value });
    },
    [columns, documents, onOpenFieldMenu],
  );

  function sortByColumn(columnIndex: number): void {
    const name = columns[columnIndex]?.name ?? '';
    if (isQueryablePath([name])) onSortChange?.(getNextSort(sort, name));
  }

  const sortedColumnIndex = columns.findIndex(({ name }) => name === sort?.columnName);
  return (
    <DataGrid
      columns={columns}
      rows={rows}
      sort={sort && { columnIndex: sortedColumnIndex, direction: sort.direction }}
      onCellPress={openDocument}
      onCellLongPress={openFieldMenu}
      onHeaderPress={onSortChange && sortByColumn}
      {...gridProps}
    />
  );
}
