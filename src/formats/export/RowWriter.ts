import type { Cell } from '../../../modules/database-driver/src';
import type { Column, TypeCategory } from '../../engines/sql/catalog/Catalog';
import type { SqlDialect } from '../../engines/sql/SqlDialect';

export type ExportRow = readonly Cell[];

export interface ExportColumn extends Partial<Pick<Column, 'isGenerated' | 'identity'>> {
  name: string;
  category: TypeCategory;
}

export interface ExportLayout {
  /** The table of SQL output and the title of HTML output. */
  name: string;
  columns: readonly ExportColumn[];
  /** Null when the rows do not come from a SQL engine. */
  dialect: SqlDialect | null;
  /** Each row is one cell that holds a JSON document. */
  isDocument?: boolean;
}

/** A file is `header`, then the formatted rows joined by `rowSeparator`, then `footer`. */
export interface RowWriter {
  header: string;
  formatRow(row: ExportRow): string;
  rowSeparator?: string;
  footer?: string;
}
