import type { Cell } from '../../../../modules/database-driver/src';
import { type BsonType, getBsonType, isNumberType } from '../../../engines/mongodb/json/BsonType';
import { unescapeFieldName } from '../../../engines/mongodb/json/fieldNames';
import type { JsonObject } from '../../../engines/mongodb/json/JsonValue';
import type { GridColumn } from '../../data-grid/grid/GridColumn';
import type { GridRow } from '../../data-grid/grid/GridRow';
import { convertToCell } from './valueDisplay';

interface FieldColumn {
  index: number;
  /** Without Null. */
  types: Set<BsonType>;
}

function collectColumns(documents: readonly JsonObject[]): Map<string, FieldColumn> {
  const columnsByName = new Map<string, FieldColumn>();
  for (const document of documents) {
    for (const [name, value] of document) {
      const column = columnsByName.get(name) ?? { index: columnsByName.size, types: new Set() };
      if (value !== null) column.types.add(getBsonType(value));
      columnsByName.set(name, column);
    }
  }
  return columnsByName;
}

function getCategory(types: BsonType[]): GridColumn['category'] {
  if (types.length === 0) return 'other';
  if (types.every(isNumberType)) return 'decimal';
  return types.every((type) => type === 'ObjectId' || type === 'UUID') ? 'uuid' : 'other';
}

function createGridColumn(name: string, types: BsonType[]): GridColumn {
  return { name, typeName: types.join(' | ') || 'Null', category: getCategory(types), isPrimaryKey: name === '_id' };
}

/** A missing field leaves its cell undefined. Strings are quoted in a column that also holds other types. */
export function tabulateDocuments(documents: readonly JsonObject[]): { columns: GridColumn[]; rows: GridRow[] } {
  const columnsByName = collectColumns(documents);
  const rows = documents.map((document) => {
    const cells: Cell[] = [];
    for (const [name, value] of document) {
      const column = columnsByName.get(name);
      if (!column) continue;
      cells[column.index] = typeof value === 'string' && column.types.size > 1 ? `"${value}"` : convertToCell(value);
    }
    return { cells };
  });
  return {
    columns: Array.from(columnsByName, ([name, { types }]) => createGridColumn(unescapeFieldName(name), [...types])),
    rows,
  };
}
