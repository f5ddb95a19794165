import type { Table } from '../../../engines/sql/catalog/Catalog';
import type { Page } from '../../../engines/sql/page/fetchPage';
import { buildTableSelect, type RowSelection } from '../../../engines/sql/page/tableStatements';
import { createQueryRowStream } from '../../export/createQueryRowStream';
import type { ExportSources } from '../../export/ExportSource';
import type { DatabaseScope } from '../DatabaseScope';

/** An export has the stored values, without pending edits and with hidden columns. */
export function getExportSources(
  { session, dialect }: DatabaseScope,
  table: Table,
  selection: RowSelection,
  page: Page,
): ExportSources {
  const isFiltered = selection.filter.conditions.length > 0;
  const pageSource = { columns: table.columns, rows: page.rows, isFiltered };
  return {
    page: pageSource,
    table: {
      ...pageSource,
      estimatedRowCount: isFiltered ? null : table.estimatedRowCount,
      streamRows: createQueryRowStream(session.browse, buildTableSelect(dialect, table, selection)),
    },
  };
}
