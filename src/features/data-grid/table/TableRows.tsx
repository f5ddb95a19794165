import Table2 from 'lucide-react-native/icons/table-2';
import { useMemo, useState, type ReactNode } from 'react';
import type { Catalog, Table } from '../../../engines/sql/catalog/Catalog';
import { EMPTY_FILTER } from '../../../engines/sql/page/Filter';
import { useRefreshDatabase } from '../catalogQuery';
import { applyEdits } from '../edits/applyEdits';
import { usePendingEdits } from '../edits/usePendingEdits';
import { DataGrid } from '../grid/DataGrid';
import type { GridColumn } from '../grid/GridColumn';
import { RowCards } from '../grid/RowCards';
import { useCellSelection } from '../grid/useCellSelection';
import { usePullToRefresh } from '../usePullToRefresh';
import { CellMenu } from './CellMenu';
import { ColumnMenu } from './ColumnMenu';
import { EmptyPage } from './EmptyPage';
import { findColumnForeignKey } from './foreignKeyLinks';
import { TableRowSheet } from './TableRowSheet';
import { getNextSort } from './getNextSort';
import { useColumnPreference } from './useColumnPreference';
import type { RowEditing } from './useRowEditing';
import { useRowSelection } from './useRowSelection';
import type { TablePage } from './useTablePage';
import type { TableView } from './useTableView';

function listGridColumns(catalog: Catalog, table: Table): GridColumn[] {
  return table.columns.map((column) => ({
    ...column,
    isPrimaryKey: table.primaryKey.includes(column.name),
    isForeignKey: findColumnForeignKey(catalog, table, column.name) !== undefined,
  }));
}

interface TableRowsProps {
  catalog: Catalog;
  table: Table;
  view: TableView;
  tablePage: TablePage;
  editing: RowEditing;
}

/** The rows of a page with their pending edits, and the sheets that a cell or a header opens. */
export function TableRows({ catalog, table, view, tablePage, editing }: TableRowsProps): ReactNode {
  const { filter, sort, cursors } = view;
  const { hiddenColumnNames, columnWidths, setColumnWidth } = useColumnPreference(table);
  const storedRows = tablePage.page?.rows;
  const edits = usePendingEdits();
  const columns = useMemo(() => listGridColumns(catalog, table), [catalog, table]);
  const rows = useMemo(() => (storedRows ? applyEdits(table, storedRows, edits) : []), [edits, storedRows, table]);
  const hiddenColumnIndexes = useMemo(
    () => hiddenColumnNames.map((hiddenName) => columns.findIndex(({ name }) => name === hiddenName)),
    [columns, hiddenColumnNames],
  );
  const refreshDatabase = useRefreshDatabase();
  const refreshProps = usePullToRefresh();
  const sheet = useRowSelection(table, rows);
  const menu = useCellSelection(rows.length);
  const [menuColumnIndex, setMenuColumnIndex] = useState<number | null>(null);
  const sheetRow = rows[sheet.position?.rowIndex ?? -1];
  const menuRow = rows[menu.position?.rowIndex ?? -1];
  const menuColumn = columns[menuColumnIndex ?? -1];
  const Rows = view.layout === 'grid' ? DataGrid : RowCards;

  return (
    <>
      <Rows
        columns={columns}
        rows={rows}
        hiddenColumnIndexes={hiddenColumnIndexes}
        initialColumnWidths={columnWidths}
        sort={
          sort && { columnIndex: columns.findIndex(({ name }) => name === sort.columnName), direction: sort.direction }
        }
        isLoading={tablePage.isLoading}
        emptyState={
          <EmptyPage
            name={table.name}
            icon={Table2}
            namespace="dataGrid"
            view={view}
            pagedQuery={tablePage}
            onRetry={refreshDatabase}
            onClearFilter={filter.conditions.length > 0 ? () => view.setFilter(EMPTY_FILTER) : undefined}
            onAddRow={editing.onAddRow}
          />
        }
        pageKey={JSON.stringify([filter, sort, cursors.length])}
        onCellPress={sheet.selectCell}
        onCellLongPress={menu.selectCell}
        onHeaderPress={(columnIndex) => view.setSort(getNextSort(sort, columns[columnIndex]?.name ?? ''))}
        onHeaderLongPress={setMenuColumnIndex}
        onColumnResizeEnd={setColumnWidth}
        {...refreshProps}
      />
      {sheet.position && sheetRow && (
        <TableRowSheet
          catalog={catalog}
          table={table}
          columns={columns}
          rows={rows}
          row={sheetRow}
          position={sheet.position}
          editing={editing}
          onNavigate={sheet.selectCell}
          onFieldLongPress={menu.selectCell}
          onClose={sheet.clearSelection}
        />
      )}
      {menu.position && menuRow && (
        <CellMenu
          table={table}
          initialRow={menuRow}
          columnIndex={menu.position.columnIndex}
          view={view}
          editing={editing}
          onClose={menu.clearSelection}
        />
      )}
      {menuColumn && (
        <ColumnMenu table={table} columnName={menuColumn.name} view={view} onClose={() => setMenuColumnIndex(null)} />
      )}
    </>
  );
}
