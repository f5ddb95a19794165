import type { Catalog } from '../../../engines/sql/catalog/Catalog';
import { findTable } from '../../../engines/sql/catalog/catalogLookup';
import type { TableEdit } from '../../../engines/sql/edit/editTemplates';
import type { RowEdit } from '../../../engines/sql/edit/RowEdit';

/** Pairs each edit with its table. It omits an edit whose table or one of whose columns is not in `catalogs`. */
export function resolveTableEdits(edits: RowEdit[], catalogs: Catalog[]): TableEdit[] {
  return edits.flatMap((edit) => {
    const catalog = catalogs.find(({ schemaName }) => schemaName === edit.table.schemaName);
    const table = catalog && findTable(catalog, edit.table.name);
    const columnNames = new Set(table?.columns.map(({ name }) => name));
    const hasAllColumns = [...edit.key, ...edit.oldValues, ...edit.newValues].every(({ columnName }) =>
      columnNames.has(columnName),
    );
    return table && hasAllColumns ? { table, edit } : [];
  });
}
