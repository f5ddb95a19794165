import type { TypeCategory } from '../../engines/sql/catalog/Catalog';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import type { ExportFormat } from '../../formats/export/exportFormats';
import type { ExportColumn, ExportLayout, ExportRow } from '../../formats/export/RowWriter';

export const EXPORT_SCOPES = ['result', 'page', 'table'] as const;
export type ExportScope = (typeof EXPORT_SCOPES)[number];

export type ExportRows = readonly ExportRow[];

/** A column of a driver result or of the catalog. Without `category`, the dialect classifies `typeName`. */
export interface ExportSourceColumn extends Partial<ExportColumn> {
  name: string;
  typeName: string;
}

/** Delivers every row in chunks. It awaits `onRows` before the next chunk, and rejects when `onRows` does. */
export type RowStream = (onRows: (rows: ExportRows) => Promise<void>, signal: AbortSignal) => Promise<void>;

export interface ExportSource {
  columns: readonly ExportSourceColumn[];
  /** Every row, or with `streamRows` only the rows that the preview shows. */
  rows: ExportRows;
  streamRows?: RowStream;
  /** The number of rows that `streamRows` is expected to deliver. It only drives the progress bar. */
  estimatedRowCount?: number | null;
  /** The query returned more rows than `rows` holds. */
  isTruncated?: boolean;
  isFiltered?: boolean;
  /** Each row is one cell that holds a JSON document. */
  isDocument?: boolean;
  /** Replaces the scope's default label. */
  label?: string;
  /** Replaces this source in the JSON format. */
  jsonSource?: ExportSource;
  /** For columns that only the server can list. Its result is exported, and this source is only previewed. */
  loadCompleteSource?: (signal: AbortSignal) => Promise<ExportSource>;
}

export type ExportSources = Partial<Record<ExportScope, ExportSource>>;

export function getFormatSource(source: ExportSource, format: ExportFormat): ExportSource {
  return format === 'json' ? (source.jsonSource ?? source) : source;
}

export function getExportLayout(name: string, source: ExportSource, dialect: SqlDialect | null): ExportLayout {
  const getCategory = (column: ExportSourceColumn): TypeCategory =>
    column.category ?? dialect?.getTypeCategory(column.typeName) ?? 'text';
  const columns = source.columns.map((column) => ({ ...column, category: getCategory(column) }));
  return { name, columns, dialect, isDocument: source.isDocument };
}
