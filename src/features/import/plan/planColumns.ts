import type { Column, Table } from '../../../engines/sql/catalog/Catalog';
import { getImportColumn } from '../../../engines/sql/import/getImportColumn';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { getUniqueNames } from '../../../formats/columns/getUniqueNames';
import { matchColumns } from '../../../formats/columns/matchColumns';
import { suggestColumnType } from '../../../formats/columns/suggestColumnType';
import type { CsvSummary } from '../../../formats/csv/summarizeCsv';
import type { ColumnChoice, ColumnChoices, ColumnPlan } from './ColumnPlan';
import { suggestIdentifier } from './identifiers';
import { planNotation, resolveNotationIndex } from './planNotation';

type FileColumn = CsvSummary['columns'][number] & { fieldIndex: number };

export function listInsertableColumns(table: Table): Column[] {
  return table.columns.filter((column) => !column.isGenerated);
}

/** Leaves out the nameless, empty columns that a trailing delimiter or a spreadsheet's margin makes. */
function listFileColumns({ columns }: CsvSummary): FileColumn[] {
  const hasHeaders = columns.some(({ header }) => header !== null);
  return columns
    .map((column, fieldIndex) => ({ ...column, fieldIndex }))
    .filter(({ header, profile }) => !hasHeaders || header !== null || profile.example !== null);
}

/** A file without headers is matched by position when it has all the table's columns, or all but its identity. */
function suggestTargets(fileColumns: FileColumn[], table: Table): (string | null)[] {
  const columns = listInsertableColumns(table);
  const listNames = (list: Column[]): string[] => list.map(({ name }) => name);
  if (fileColumns.some(({ header }) => header !== null)) {
    return matchColumns(
      fileColumns.map(({ header }) => header ?? ''),
      listNames(columns),
    );
  }
  const candidates = [columns, columns.filter((column) => column.identity === null)];
  return listNames(candidates.find((list) => list.length === fileColumns.length) ?? []);
}

function getColumnName(choice: ColumnChoice, suggestedName: string | null = null): string | null {
  return choice.columnName === undefined ? suggestedName : choice.columnName;
}

function planExistingColumns(
  fileColumns: FileColumn[],
  table: Table,
  dialect: SqlDialect,
  choices: ColumnChoices,
): ColumnPlan[] {
  const suggestedNames = suggestTargets(fileColumns, table);
  const columnsByName = new Map<string | null, Column>(table.columns.map((column) => [column.name, column]));
  return fileColumns.map(({ fieldIndex, header, profile }, index) => {
    const choice = choices[fieldIndex] ?? {};
    const column = columnsByName.get(getColumnName(choice, suggestedNames[index]));
    return {
      fieldIndex,
      header,
      example: profile.example,
      columnName: column?.name ?? null,
      newType: null,
      ...planNotation(profile, column && getImportColumn(dialect, column), choice),
    };
  });
}

function planNewColumns(fileColumns: FileColumn[], dialect: SqlDialect, choices: ColumnChoices): ColumnPlan[] {
  const suggestedNames = getUniqueNames(
    fileColumns.map(({ header, fieldIndex }) => suggestIdentifier(header ?? '') || `column_${fieldIndex + 1}`),
  );
  return fileColumns.map(({ fieldIndex, header, profile }, index) => {
    const choice = choices[fieldIndex] ?? {};
    const columnName = getColumnName(choice, suggestedNames[index]);
    const suggestedType = suggestColumnType(
      profile,
      resolveNotationIndex(profile.numberNotations, choice.numberNotationIndex),
    );
    const newType = {
      category: choice.category ?? suggestedType.category,
      scale: suggestedType.scale,
      hasTimeZone: suggestedType.hasTimeZone && dialect.import.hasTimeZoneType,
    };
    const notationPlan = planNotation(profile, columnName === null ? undefined : newType, choice);
    return { fieldIndex, header, example: profile.example, columnName, newType, ...notationPlan };
  });
}

/** Combines the suggestions for a file with the user's choices. `table` is null for a new table. */
export function planColumns(
  summary: CsvSummary,
  table: Table | null,
  dialect: SqlDialect,
  choices: ColumnChoices,
): ColumnPlan[] {
  const fileColumns = listFileColumns(summary);
  return table
    ? planExistingColumns(fileColumns, table, dialect, choices)
    : planNewColumns(fileColumns, dialect, choices);
}
