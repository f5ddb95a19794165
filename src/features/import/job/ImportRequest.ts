import type { Catalog } from '../../../engines/sql/catalog/Catalog';
import type { NewTable } from '../../../engines/sql/import/NewTable';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import type { CsvOptions } from '../../../formats/csv/CsvOptions';
import type { OpenByteReader } from '../../../formats/csv/readCsvRecords';
import type { ColumnNotation } from '../../../formats/values/createFieldConverter';

export interface ColumnMapping extends ColumnNotation {
  fieldIndex: number;
  columnName: string;
}

/** A new table has one column for each mapping, in the same order. */
export type ImportDestination = { catalog: Catalog; tableName: string } | { newTable: NewTable };

export interface RowRules {
  /** When false, one bad row rolls the whole import back. */
  shouldSkipBadRows: boolean;
  /** When false, a row with every column present and empty is inserted as NULLs. */
  shouldSkipEmptyRows: boolean;
  /** When false, a row with fewer fields than the header is a bad row. */
  shouldPadShortRows: boolean;
}

export const DEFAULT_ROW_RULES: RowRules = {
  shouldSkipBadRows: false,
  shouldSkipEmptyRows: true,
  shouldPadShortRows: false,
};

export interface ImportRequest extends RowRules {
  dialect: SqlDialect;
  openReader: OpenByteReader;
  csvOptions: CsvOptions;
  destination: ImportDestination;
  mappings: ColumnMapping[];
  signal?: AbortSignal;
  /** Reports how many rows have been inserted or have failed. */
  onProgress?: (rowCount: number) => void;
}
