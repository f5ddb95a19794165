import type { Cell } from '../../../../modules/database-driver/src';
import { getCellText, isBytesCell } from '../../../encoding/cells';
import type { Column, TypeCategory } from '../../../engines/sql/catalog/Catalog';
import { isRequiredColumn } from '../../../engines/sql/catalog/catalogLookup';
import { isExactAsFloat, parseDecimal } from '../../../engines/sql/values/decimals';
import { findValueProblem, type ValueProblem } from '../../../engines/sql/values/findValueProblem';
import { parseColumnText } from '../../../engines/sql/values/parseColumnText';
import type { ValueDialect } from '../../../engines/sql/values/ValueDialect';

/** A native text input stalls on longer text. */
const MAX_EDITABLE_LENGTH = 200_000;

/** In the other categories, surrounding whitespace has no meaning and usually comes from the keyboard. */
const VERBATIM_CATEGORIES: TypeCategory[] = ['text', 'enum', 'json', 'other'];

/** An exact cell, undefined for the column's default, or text that the user typed. */
export type ValueDraft = { cell: Cell | undefined } | { text: string };

export type DraftProblem = ValueProblem | { code: 'required' };

interface ResolvedDraft {
  cell: Cell | undefined;
  problem: DraftProblem | null;
}

export function getDraftText(draft: ValueDraft): string {
  return 'text' in draft ? draft.text : getCellText(draft.cell ?? '');
}

export function isTooLargeToEdit(cell: Cell | undefined): boolean {
  if (cell === null || cell === undefined) return false;
  return (isBytesCell(cell) ? cell.bytes : getCellText(cell)).length > MAX_EDITABLE_LENGTH;
}

/** Returns why a text input cannot hold `cell`, or null. On iOS it would drop everything after a NUL character. */
export function findInputRestriction(cell: Cell | undefined): 'tooLarge' | 'hasNul' | null {
  if (isTooLargeToEdit(cell)) return 'tooLarge';
  return typeof cell === 'string' && cell.includes('\0') ? 'hasNul' : null;
}

/** A cell can be bytes in a text column or text in a binary column. It is edited as what it is. */
export function adaptColumnToCell(column: Column, cell: Cell | undefined): Column {
  if (cell === null || cell === undefined || isBytesCell(cell) === (column.category === 'binary')) return column;
  return { ...column, category: isBytesCell(cell) ? 'binary' : 'other' };
}

export function resolveDraft(
  values: ValueDialect,
  column: Column,
  draft: ValueDraft,
  initialCell: Cell | undefined,
): ResolvedDraft {
  if ('cell' in draft) {
    return {
      cell: draft.cell,
      problem: draft.cell === undefined && isRequiredColumn(column) ? { code: 'required' } : null,
    };
  }
  const text = VERBATIM_CATEGORIES.includes(column.category) ? draft.text : draft.text.trim();
  if (initialCell !== null && initialCell !== undefined && text === getCellText(initialCell)) {
    return { cell: initialCell, problem: null };
  }
  // In a SQLite column without a type, text stays text also when it looks like a number.
  const cell = typeof initialCell === 'string' ? text : parseColumnText(values, column, text);
  return { cell, problem: findValueProblem(column, text) };
}

/** True when the engine would store the value unchanged although it does not fit the declared type. */
export function canIgnoreProblem(values: ValueDialect, { cell, problem }: ResolvedDraft): boolean {
  if (!problem) return true;
  if (values.enforcesColumnTypes || problem.code === 'required') return false;
  // A numeric column converts any number to a double.
  const decimal = parseDecimal(getCellText(cell ?? ''));
  return decimal === null || isExactAsFloat(decimal, 64);
}
