import type { Cell } from '../../../../modules/database-driver/src';
import { truncateText } from '../../../encoding/truncateText';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { getColumn } from '../../../engines/sql/catalog/catalogLookup';
import { getImportColumn } from '../../../engines/sql/import/getImportColumn';
import { type CsvRecord, getFilledWidth, isEmptyRecord } from '../../../formats/csv/CsvRecord';
import { readCsvTable } from '../../../formats/csv/readCsvTable';
import { createFieldConverter, isCell } from '../../../formats/values/createFieldConverter';
import type { RowFailure } from './ImportReport';
import type { ImportRequest } from './ImportRequest';

export interface ImportRow {
  lineNumber: number;
  cells: Cell[];
}

const MAX_REPORTED_VALUE_LENGTH = 200;

function createRecordConverter(
  request: ImportRequest,
  table: Table,
): (record: CsvRecord, columnCount: number) => ImportRow | RowFailure {
  const converters = request.mappings.map((mapping) => {
    const column = getImportColumn(request.dialect, getColumn(table, mapping.columnName));
    return { ...mapping, convertField: createFieldConverter(column, mapping, request.dialect.values) };
  });

  return ({ lineNumber, fields }, columnCount) => {
    const isTooShort = fields.length < columnCount && !request.shouldPadShortRows;
    if (isTooShort || (fields.length > columnCount && getFilledWidth(fields) > columnCount)) {
      const problem = { code: 'fieldCount', fieldCount: fields.length, columnCount } as const;
      return { lineNumber, columnName: null, value: null, problem };
    }

    let failure: RowFailure | undefined;
    const cells = converters.map(({ fieldIndex, columnName, convertField }) => {
      const field = fields[fieldIndex] ?? null;
      const converted = convertField(field);
      if (isCell(converted)) return converted;
      const value = field && truncateText(field, MAX_REPORTED_VALUE_LENGTH);
      failure ??= { lineNumber, columnName, value, problem: converted };
      return null;
    });
    return failure ?? { lineNumber, cells };
  };
}

/** Yields, in chunks, the rows whose values fit the table's columns, and passes every other row to `onFailure`. */
export async function* readImportRows(
  request: ImportRequest,
  table: Table,
  onFailure: (failure: RowFailure) => void,
  knownFailuresByLine?: ReadonlyMap<number, RowFailure>,
): AsyncGenerator<ImportRow[], void> {
  const convertRecord = createRecordConverter(request, table);

  for await (const { headers, records } of readCsvTable(request.openReader, request.csvOptions, request.signal)) {
    const columnCount = headers.length;
    const rows: ImportRow[] = [];
    for (const record of records) {
      if (isEmptyRecord(record) && (request.shouldSkipEmptyRows || record.fields.length !== columnCount)) continue;
      const converted = knownFailuresByLine?.get(record.lineNumber) ?? convertRecord(record, columnCount);
      if ('problem' in converted) onFailure(converted);
      else rows.push(converted);
    }
    yield rows;
  }
}
