import type { NewColumnCategory, NewColumnType } from '../../../engines/sql/import/NewTable';
import type { ColumnNotation } from '../../../formats/values/createFieldConverter';
import type { Readings } from '../../../formats/values/Readings';
import type { OffsetHandling } from '../../../formats/values/utcOffsets';

/** What the user chose for one file column. An absent field keeps the suggestion. */
export interface ColumnChoice {
  /** Null skips the column. */
  columnName?: string | null;
  category?: NewColumnCategory;
  numberNotationIndex?: number;
  dateNotationIndex?: number;
  offsetHandling?: OffsetHandling;
}

/** Keyed by field index. */
export type ColumnChoices = Record<number, ColumnChoice>;

export interface ColumnAnswer {
  choice: ColumnChoice;
  /** What the question's examples become with this answer. */
  readings: Readings;
  isChosen: boolean;
}

export interface ColumnQuestion {
  kind: 'number' | 'date' | 'offset';
  examples: string[];
  answers: ColumnAnswer[];
}

/** What the import will do with one file column. */
export interface ColumnPlan {
  fieldIndex: number;
  header: string | null;
  example: string | null;
  /** Null when the column is skipped. */
  columnName: string | null;
  /** Null when the table exists. */
  newType: NewColumnType | null;
  notation: ColumnNotation;
  questions: ColumnQuestion[];
}

export function countOpenQuestions(plans: ColumnPlan[]): number {
  return plans.flatMap((plan) => plan.questions).filter(({ answers }) => !answers.some((answer) => answer.isChosen))
    .length;
}

export function listMappedColumnNames(plans: ColumnPlan[]): string[] {
  return plans.map((plan) => plan.columnName).filter((columnName) => columnName !== null);
}
