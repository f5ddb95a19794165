import { useMemo, useState } from 'react';
import type { Table } from '../../engines/sql/catalog/Catalog';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import type { CsvSummary } from '../../formats/csv/summarizeCsv';
import { DEFAULT_ROW_RULES, type RowRules } from './job/ImportRequest';
import { applyColumnChoice } from './plan/applyColumnChoice';
import type { ColumnChoice, ColumnChoices, ColumnPlan } from './plan/ColumnPlan';
import { suggestIdentifier } from './plan/identifiers';
import { planColumns } from './plan/planColumns';

export interface ImportPlan {
  columns: ColumnPlan[];
  chooseColumn: (fieldIndex: number, choice: ColumnChoice) => void;
  /** For when the file's or the table's columns are no longer the ones that the choices were made for. */
  resetColumnChoices: () => void;
  /** True once the user has changed a column or typed a table name. */
  hasChoices: boolean;
  rules: RowRules;
  changeRules: (rules: Partial<RowRules>) => void;
  newTableName: string;
  setNewTableName: (name: string) => void;
  /** The rows that the import will try to insert. */
  rowCount: number;
}

/** Holds what the user decides in the Columns step. `table` is null for a new table. */
export function useImportPlan(
  fileName: string,
  summary: CsvSummary | undefined,
  table: Table | null,
  dialect: SqlDialect,
): ImportPlan {
  const [choices, setChoices] = useState<ColumnChoices>({});
  const [rules, setRules] = useState(DEFAULT_ROW_RULES);
  const suggestedTableName = suggestIdentifier(fileName.replace(/\.\w+$/, ''));
  const [newTableName, setNewTableName] = useState(suggestedTableName);
  const columns = useMemo(
    () => (summary ? planColumns(summary, table, dialect, choices) : []),
    [summary, table, dialect, choices],
  );

  return {
    columns,
    chooseColumn: (fieldIndex, choice) => setChoices(applyColumnChoice(choices, columns, fieldIndex, choice)),
    resetColumnChoices: () => setChoices({}),
    hasChoices: Object.keys(choices).length > 0 || newTableName !== suggestedTableName,
    rules,
    changeRules: (changes) => setRules({ ...rules, ...changes }),
    newTableName,
    setNewTableName,
    rowCount: summary ? summary.rowCount + (rules.shouldSkipEmptyRows ? 0 : summary.emptyRowCount) : 0,
  };
}
